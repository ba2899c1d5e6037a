import { assertRowCount } from './assertRowCount'
import { calculateLevels } from './calculateLevels'
import type { ParsedRow } from './ParsedOutline'
import { isBlankLine } from './text/bullets'
import { type ListItem, removeListMarkers } from './text/removeListMarkers'

/** A paragraph of a Markdown or Word document. */
export type DocumentBlock = {
  /** A `boldHeading` is a heading by appearance only, with no heading style. */
  type: 'heading' | 'boldHeading' | 'listItem' | 'paragraph'
  text: string
  /** The rank of a heading, or the indent of any other block. */
  depth: number
}

type Section = { heading: DocumentBlock; body: DocumentBlock[] }

// Greater than any tie-breaker, so that it only orders equal levels.
const LEVEL_WEIGHT = 1000

export function isHeading({ type }: DocumentBlock): boolean {
  return type === 'heading' || type === 'boldHeading'
}

function getTieBreaker(
  { type }: DocumentBlock,
  { hasLabel, labelDepth }: ListItem
): number {
  // A bold "Part One" owns the bold "I." and "II." that follow it.
  const isPartHeading = type === 'boldHeading' && !hasLabel && labelDepth === 0
  return type === 'heading' || isPartHeading ? 0 : 1 + labelDepth
}

/** Nests by depth and, at equal depth, by typed labels such as I. and A. */
function nestByDepth(blocks: DocumentBlock[], tolerance: number): ParsedRow[] {
  const depths = blocks.map(({ depth }) => depth)
  const levels = calculateLevels(depths, tolerance)
  const items = removeListMarkers(
    blocks.map(({ type, text }, index) => ({
      // A list item's automatic bullet is its one marker, so its text stays.
      text: type === 'listItem' ? `• ${text}` : text,
      level: levels[index],
    }))
  )
  const weights = items.map(
    (item, index) =>
      levels[index] * LEVEL_WEIGHT + getTieBreaker(blocks[index], item)
  )
  return calculateLevels(weights, 0).map((level, index) => ({
    text: items[index].text,
    level,
  }))
}

/** Builds a tree in which each heading owns the blocks that follow it. */
export function nestDocumentBlocks(
  blocks: DocumentBlock[],
  indentTolerance: number
): ParsedRow[] {
  const textBlocks = blocks.filter(({ text }) => !isBlankLine(text))
  assertRowCount(textBlocks.length)

  const preamble: DocumentBlock[] = []
  const sections: Section[] = []
  for (const block of textBlocks) {
    const body = sections.at(-1)?.body ?? preamble
    if (isHeading(block)) sections.push({ heading: block, body: [] })
    else body.push(block)
  }

  const headings = sections.map(({ heading }) => heading)
  const sectionRows = nestByDepth(headings, 0).flatMap((heading, index) => [
    heading,
    ...nestByDepth(sections[index].body, indentTolerance).map(
      ({ text, level }) => ({ text, level: heading.level + 1 + level })
    ),
  ])
  return [...nestByDepth(preamble, indentTolerance), ...sectionRows]
}
