const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const MAX_RECENT_DOCUMENT_COUNT = 50;

/** Documents are prefetched for this many open tasks, soonest due first. */
export const MAX_PREFETCHED_TASK_COUNT = 50;

export const RECENT_FILES_BUDGET_BYTES = 500 * MEGABYTE;
export const PREFETCHED_FILES_BUDGET_BYTES = 100 * MEGABYTE;

/** Files are downloaded in advance only while this much stays free for scans. */
export const MIN_FREE_BYTES = 200 * MEGABYTE;

// Android's AsyncStorage holds about 2 MB a row and 6 MB in all, and encryption adds a third to each size below.
export const MAX_STORED_RESPONSE_BYTES = 300 * KILOBYTE;
export const MAX_DOCUMENT_ROW_BYTES = MEGABYTE;
export const DOCUMENT_ROWS_BUDGET_BYTES = 2 * MEGABYTE;
