import { calculateLevels } from './calculateLevels'
import type { ParsedRow } from './ParsedOutline'

export type DocumentBlock = {
  text: string
  /** Set on headings only. A heading owns the headings of greater rank. */
  headingRank?: number
  indent: number
}

type Section = { heading: string; rank: number; body: DocumentBlock[] }

/** Nests blocks under the preceding heading, and among themselves by indent. */
export function nestUnderHeadings(
  blocks: DocumentBlock[],
  indentTolerance: number
): ParsedRow[] {
  const preamble: DocumentBlock[] = []
  const sections: Section[] = []
  for (const block of blocks) {
    if (block.headingRank === undefined) {
      const body = sections.at(-1)?.body ?? preamble
      body.push(block)
    } else {
      sections.push({ heading: block.text, rank: block.headingRank, body: [] })
    }
  }

  function nestBody(body: DocumentBlock[], baseLevel: number): ParsedRow[] {
    const indents = body.map(({ indent }) => indent)
    return calculateLevels(indents, indentTolerance).map((level, index) => ({
      text: body[index].text,
      level: baseLevel + level,
    }))
  }

  const ranks = sections.map(({ rank }) => rank)
  const sectionRows = calculateLevels(ranks, 0).flatMap((level, index) => [
    { text: sections[index].heading, level },
    ...nestBody(sections[index].body, level + 1),
  ])
  return [...nestBody(preamble, 0), ...sectionRows]
}
