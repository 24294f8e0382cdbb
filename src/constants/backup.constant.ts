/** Increase it when the file format changes. Every earlier version must stay readable. */
export const BACKUP_SCHEMA_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 100;

export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export const RESTORE_MODES = ['merge', 'replace'] as const;
