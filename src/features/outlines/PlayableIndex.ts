import type { Row } from './Row'

export type PlayableTotals = { rowCount: number; characterCount: number }

/** Prefix sums over the rows that are not excluded, for constant-time totals. */
export class PlayableIndex {
  private readonly rowCounts: Uint32Array
  private readonly characterCounts: Uint32Array

  constructor(rows: Row[]) {
    const rowCounts = new Uint32Array(rows.length + 1)
    const characterCounts = new Uint32Array(rows.length + 1)
    let excludedEndIndex = 0
    for (let index = 0; index < rows.length; index += 1) {
      const row = rows[index]
      if (row.isExcluded && index >= excludedEndIndex) {
        excludedEndIndex = row.endIndex
      }
      const isPlayable = index >= excludedEndIndex
      rowCounts[index + 1] = rowCounts[index] + (isPlayable ? 1 : 0)
      characterCounts[index + 1] =
        characterCounts[index] + (isPlayable ? row.text.length : 0)
    }
    this.rowCounts = rowCounts
    this.characterCounts = characterCounts
  }

  isPlayable(rowIndex: number): boolean {
    return this.rowCounts[rowIndex + 1] > this.rowCounts[rowIndex]
  }

  /** Sums the playable rows from `startIndex` up to, not including, `endIndex`. */
  getTotals(startIndex: number, endIndex: number): PlayableTotals {
    return {
      rowCount: this.rowCounts[endIndex] - this.rowCounts[startIndex],
      characterCount:
        this.characterCounts[endIndex] - this.characterCounts[startIndex],
    }
  }
}
