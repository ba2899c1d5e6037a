import type { ParsedRow } from '@/features/import/parseOutlineFile'

/** Tree navigation over rows in document order, with no object per row. */
export class RevisionTree {
  private readonly rows: ParsedRow[]
  /** For each row, the index after its last descendant. */
  private readonly endIndexes: Int32Array

  constructor(rows: ParsedRow[]) {
    this.rows = rows
    this.endIndexes = new Int32Array(rows.length)
    for (let index = rows.length - 1; index >= 0; index -= 1) {
      let endIndex = index + 1
      while (
        endIndex < rows.length &&
        rows[endIndex].level > rows[index].level
      ) {
        endIndex = this.endIndexes[endIndex]
      }
      this.endIndexes[index] = endIndex
    }
  }

  getText(index: number): string {
    return this.rows[index].text
  }

  isSection(index: number): boolean {
    return this.endIndexes[index] > index + 1
  }

  getRootIndexes(): number[] {
    return this.getSiblingIndexes(0, this.rows.length)
  }

  getChildIndexes(index: number): number[] {
    return this.getSiblingIndexes(index + 1, this.endIndexes[index])
  }

  getChildTexts(index: number): Set<string> {
    return new Set(
      this.getChildIndexes(index).map((child) => this.getText(child))
    )
  }

  getLeafTexts(sectionIndex: number): Set<string> {
    const texts = new Set<string>()
    for (
      let index = sectionIndex + 1;
      index < this.endIndexes[sectionIndex];
      index += 1
    ) {
      if (!this.isSection(index)) texts.add(this.getText(index))
    }
    return texts
  }

  private getSiblingIndexes(startIndex: number, endIndex: number): number[] {
    const indexes: number[] = []
    for (
      let index = startIndex;
      index < endIndex;
      index = this.endIndexes[index]
    ) {
      indexes.push(index)
    }
    return indexes
  }
}
