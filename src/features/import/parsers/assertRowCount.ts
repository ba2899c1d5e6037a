import { MAX_ROW_COUNT } from '../importLimits'
import { OutlineParseError } from '../OutlineParseError'

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw new OutlineParseError('tooManyRows')
}
