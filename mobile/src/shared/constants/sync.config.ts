export const REQUEST_TIMEOUT_MS = 20_000;
export const INITIAL_BACKOFF_MS = 500;
export const MAX_BACKOFF_MS = 30_000;

export const BOARD_PAGE_SIZE = 50;
export const BOARD_POLL_INTERVAL_MS = 30_000;
/** This many of the most recently active boards are kept current for reading offline. */
export const PREFETCHED_BOARD_COUNT = 10;

/** A queue entry fails after this many 500s, or interrupted uploads while the API is reachable. */
export const MAX_ENTRY_ERROR_COUNT = 5;

export const MAX_CACHED_ITEM_COUNT = 200;
export const MAX_CACHED_PAGE_COUNT = 4;
export const MAX_CACHED_QUERY_COUNT = 500;
export const MEDIA_RETENTION_MS = 90 * 24 * 60 * 60 * 1000;
/** In UTF-16 code units. As UTF-8 it stays below the 2 MB that Android can read back. */
export const MAX_CACHED_VALUE_LENGTH = 600_000;
