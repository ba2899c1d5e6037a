// Editors wrap text at a column in this range.
const MIN_WRAP_COLUMN = 60
const MAX_WRAP_COLUMN = 120

const SENTENCE_START_PATTERN = /^[*_=["“]*[A-Z§πΔ∆]/
const OPEN_CLAUSE_PATTERN = /(,|\b(a|an|and|by|for|in|of|or|see|the|to|v\.))$/
// As in the "Facts:" and "**Holding**:" lines of a case brief.
const CAPTION_PATTERN = /^(\*\*[^*]+(:\*\*|\*\*:)|[A-Z][a-z]+: )/

/**
 * Whether `line` continues `previousLine`. CommonMark joins all lines of a
 * paragraph, but Obsidian and Notion show each typed line separately.
 */
export function isWrappedLine(line: string, previousLine: string): boolean {
  if (OPEN_CLAUSE_PATTERN.test(previousLine)) return true
  if (CAPTION_PATTERN.test(line)) return false
  if (!SENTENCE_START_PATTERN.test(line)) return true

  const [firstWord] = line.split(' ', 1)
  return (
    previousLine.length + firstWord.length >= MIN_WRAP_COLUMN &&
    previousLine.length <= MAX_WRAP_COLUMN
  )
}
