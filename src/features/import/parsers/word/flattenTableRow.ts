import { BOLD_HEADING_RANK } from '../boldHeadings'
import { joinTableCells } from '../joinTableCells'
import { type DocumentBlock, isHeading } from '../nestDocumentBlocks'
import { TAB_WIDTH_TWIPS } from './wordIndents'

export function indentBlocks(
  blocks: DocumentBlock[],
  offsetTwips: number
): DocumentBlock[] {
  return blocks.map((block) =>
    isHeading(block) ? block : { ...block, depth: block.depth + offsetTwips }
  )
}

/** Moves a cell's content to `indentTwips`. Its headings own no other cell. */
export function alignCell(
  cell: DocumentBlock[],
  indentTwips: number
): DocumentBlock[] {
  const blocks = cell.map((block): DocumentBlock =>
    isHeading(block) ? { ...block, type: 'paragraph', depth: 0 } : block
  )
  const minIndentTwips = blocks.reduce(
    (min, { depth }) => Math.min(min, depth),
    Infinity
  )
  return indentBlocks(blocks, indentTwips - minIndentTwips)
}

/** Converts a table row, given as the blocks of each cell, to blocks. */
export function flattenTableRow(cells: DocumentBlock[][]): DocumentBlock[] {
  // A full-width cell is a banner or a frame around ordinary paragraphs.
  // Centering a banner does not rank it above the headings outside the table.
  if (cells.length === 1) {
    return cells[0].map((block) =>
      block.type === 'boldHeading'
        ? { ...block, depth: BOLD_HEADING_RANK }
        : block
    )
  }

  if (cells.every((cell) => cell.length <= 1)) {
    const text = joinTableCells(cells.flat().map((block) => block.text))
    return text ? [{ type: 'listItem', text, depth: 0 }] : []
  }

  const [[rowHeader, ...firstCellBody], ...otherCells] = cells
  // Lists side by side are page columns, and neither owns the other.
  if (rowHeader?.type === 'listItem' && firstCellBody.length > 0) {
    return cells.flatMap((cell) => alignCell(cell, 0))
  }
  return [
    ...(rowHeader ? alignCell([rowHeader], 0) : []),
    ...[firstCellBody, ...otherCells].flatMap((cell) =>
      alignCell(cell, TAB_WIDTH_TWIPS)
    ),
  ]
}
