export const BACKUP_FORMAT = 'platenote-backup';
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;
/** Decimal megabytes, as the phones' file browsers show them. */
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;
