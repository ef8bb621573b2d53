const MEGABYTE = 1024 * 1024;

export const MAX_SCAN_PAGE_COUNT = 30;
export const MAX_PAGE_BYTES = 2 * MEGABYTE;
export const MAX_FILE_BYTES = 100 * MEGABYTE;
export const MAX_JSON_BODY_BYTES = MEGABYTE;
export const MAX_IMAGE_PIXEL_COUNT = 100_000_000;
export const MAX_UNPACKED_FILE_BYTES = 500 * MEGABYTE;
export const MAX_EXTRACTED_TEXT_LENGTH = 20_000_000;

export const MAX_TITLE_LENGTH = 300;
export const MAX_FIELD_VALUE_LENGTH = 2000;
export const MIN_REJECT_REASON_LENGTH = 5;
export const MAX_NOTE_LENGTH = 2000;

/** The limit of a comment and of a discussion message. */
export const MAX_POST_LENGTH = 4000;
export const MAX_INVITED_PARTICIPANT_COUNT = 100;
export const MAX_READER_QUERY_LENGTH = 100;

export const MAX_BULK_ITEM_COUNT = 50;

export const MAX_SEARCH_QUERY_LENGTH = 500;
/** The app requests a short page, because it searches while the user types. */
export const SEARCH_PAGE_SIZE = 20;
export const MAX_FILTER_NAME_LENGTH = 60;
export const MAX_SAVED_FILTER_COUNT = 50;

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export const SIGN_IN_CODE_LENGTH = 6;
