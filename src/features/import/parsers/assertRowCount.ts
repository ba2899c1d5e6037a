import { MAX_ROW_COUNT } from '../importLimits'
import { OutlineParseError } from '../OutlineParseError'

// Allows for wrapped lines and table cells, which are joined into one row.
const MAX_FRAGMENTS_PER_ROW = 6

export const NON_BLANK_LINE_PATTERN = /\S.*/g

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw new OutlineParseError('tooManyRows')
}

/**
 * Refuses a source that is far over the row limit before a parser builds its
 * syntax tree. `fragmentPattern` is global and matches one line or element.
 */
export function assertEstimatedRowCount(
  source: string,
  fragmentPattern: RegExp
): void {
  const fragments = source.matchAll(fragmentPattern)
  for (let count = 1; !fragments.next().done; count += 1) {
    assertRowCount(count / MAX_FRAGMENTS_PER_ROW)
  }
}
