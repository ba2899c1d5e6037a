// Word measures indents in twips, 1,440 to an inch.
export const TAB_WIDTH_TWIPS = 720
/** Dragging the ruler leaves differences of 1/16 inch between siblings. */
export const INDENT_TOLERANCE_TWIPS = 90
