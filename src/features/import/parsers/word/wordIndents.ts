import {
  INDENT_TOLERANCE_COLUMNS,
  TAB_WIDTH_COLUMNS,
} from '../text/parseIndentedLine'

// Word measures indents in twips, 1,440 to an inch.
export const TAB_WIDTH_TWIPS = 720
/** Dragging the ruler leaves differences of 1/16 inch between siblings. */
export const INDENT_TOLERANCE_TWIPS = 90
export const MIN_CHILD_OFFSET_TWIPS = 2 * INDENT_TOLERANCE_TWIPS

/** Converts an indent that was typed with tabs or spaces. */
export function convertColumnsToTwips(indentColumns: number): number {
  if (indentColumns <= INDENT_TOLERANCE_COLUMNS) return 0
  return (indentColumns / TAB_WIDTH_COLUMNS) * TAB_WIDTH_TWIPS
}
