import { MAX_ROW_COUNT } from '../importLimits'
import { OutlineParseError } from '../OutlineParseError'

// Allows for wrapped lines and table cells, which are joined into one row.
const MAX_FRAGMENT_COUNT = 6 * MAX_ROW_COUNT

export const NON_BLANK_LINE_PATTERN = /\S.*/g

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw new OutlineParseError('tooManyRows')
}

/** Refuses `source` as too many rows when the global `pattern` matches too often. */
export function assertMatchCount(
  source: string,
  pattern: RegExp,
  maxCount: number
): void {
  const matches = source.matchAll(pattern)
  for (let count = 1; !matches.next().done; count += 1) {
    if (count > maxCount) throw new OutlineParseError('tooManyRows')
  }
}

/**
 * Refuses a source that is far over the row limit before a parser builds its
 * syntax tree. `fragmentPattern` is global and matches one line or element.
 */
export function assertEstimatedRowCount(
  source: string,
  fragmentPattern: RegExp
): void {
  assertMatchCount(source, fragmentPattern, MAX_FRAGMENT_COUNT)
}
