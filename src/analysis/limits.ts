const MEBIBYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 500 * MEBIBYTE;
/** One metadata block or manifest store, before and after decompression. */
export const MAX_METADATA_BLOCK_BYTES = 32 * MEBIBYTE;
/** All decompressed metadata of one file. */
export const MAX_METADATA_TOTAL_BYTES = 3 * MAX_METADATA_BLOCK_BYTES;
/** The field text and the embedded manifest stores that are kept from one file. */
export const MAX_RETAINED_METADATA_LENGTH = 2 * MAX_METADATA_BLOCK_BYTES;
/** Boxes, IFDs, XML elements, CBOR values, ingredients and PDF objects. */
export const MAX_NESTING_DEPTH = 64;
/** Entries of one table, list or directory. */
export const MAX_ENTRY_COUNT = 100_000;
export const MAX_PIXEL_COUNT = 210_000_000;
/** Characters of `Evidence.value`. */
export const MAX_STORED_VALUE_LENGTH = 4000;
export const MAX_PDF_PAGE_COUNT = 20;
export const MAX_VIDEO_FRAME_COUNT = 8;
