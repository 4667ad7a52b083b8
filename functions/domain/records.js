/** What an app keeps a whole copy of, by following each record's `updatedAt`. */
export const RECORD_KINDS = ['missions', 'alerts', 'implements', 'readMarks'];
