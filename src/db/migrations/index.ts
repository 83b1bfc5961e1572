import { CREATE_LOG } from './001_create_log';

/**
 * The statements at index N upgrade schema version N to N + 1. A released
 * migration never changes, and each has a fixture in test/fixtures/databases.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [CREATE_LOG];

export const SCHEMA_VERSION = MIGRATIONS.length;
