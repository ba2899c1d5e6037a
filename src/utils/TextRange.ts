/** UTF-16 offsets into a string; `end` is exclusive. */
export type TextRange = { start: number; end: number }
