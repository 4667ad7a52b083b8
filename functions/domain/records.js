/** What an app keeps a whole copy of, by following each record's `updatedAt`. */
export const RECORD_KINDS = ['missions', 'alerts', 'implements', 'readMarks'];

/** A record is stamped before it is committed, so each look for changes starts this much earlier. */
export const SYNC_OVERLAP_MS = 30_000;
