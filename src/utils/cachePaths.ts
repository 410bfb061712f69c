// Paths are relative to the cache directory. Stale entries of these directories are removed.

/** Files handed to the share sheet. The receiving app may read them after the sheet has closed. */
export const EXPORTS_DIRECTORY = 'exports';

export const TEMPORARY_DIRECTORY = 'temporary';
