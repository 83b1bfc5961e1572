export const BACKUP_FORMAT = 'platenote-backup';
export const BACKUP_VERSION = 1;

/** What a decoder substitutes for bytes that are not UTF-8. A backup holds it only as an escape. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

export const MAX_BACKUP_MEGABYTES = 100;
/** Decimal megabytes, as the phones' file browsers show them. */
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;
