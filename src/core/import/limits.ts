export const MAX_IMPORT_MEGABYTES = 10;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** Counts the non-empty rows below the header. */
export const MAX_IMPORT_ROW_COUNT = 5000;

export const IMPORT_LIMITS = { rowCount: MAX_IMPORT_ROW_COUNT, byteCount: MAX_IMPORT_BYTES };
