export const MAX_FILE_SIZE_BYTES = 5 * 1024 * 1024
/** The uncompressed size of the XML parts that are read from a .docx file. */
export const MAX_WORD_XML_SIZE_BYTES = 30 * 1024 * 1024
export const MAX_ROW_COUNT = 20_000
export const MAX_ROW_LEVEL = 10
export const MAX_TITLE_LENGTH = 120
