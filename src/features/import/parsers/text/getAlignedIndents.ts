import type { IndentedLine } from './parseIndentedLine'
import { parseLabel } from './parseLabel'

type ListPosition = { ordinal: number; indentColumns: number }

/**
 * Returns the indent of each line. The items of a list with right-aligned
 * labels, such as "  I." above "III.", all get the indent of the first.
 */
export function getAlignedIndents(lines: IndentedLine[]): number[] {
  const positionsByList = new Map<string, ListPosition>()

  return lines.map((line) => {
    const label = parseLabel(line.text)
    if (!label) return line.indentColumns

    const [{ style, ordinal }] = label.numerals
    const labelEndColumn = line.indentColumns + label.text.length
    const listKey = `${style} ${labelEndColumn}`
    const previous = positionsByList.get(listKey)
    const { indentColumns } =
      previous?.ordinal === ordinal - 1 ? previous : line
    positionsByList.set(listKey, { ordinal, indentColumns })
    return indentColumns
  })
}
