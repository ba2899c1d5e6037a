const DELIMITER_OR_SEPARATOR_PATTERN = /[()[\]"':?–—-]/g
const CLOSING_DELIMITERS = new Map([
  ['(', ')'],
  ['[', ']'],
  ['"', '"'],
  ["'", "'"],
])

/** An apostrophe or an inch mark has a quote's character but opens nothing. */
function canOpen(text: string, index: number): boolean {
  if (text[index] === '(' || text[index] === '[') return true
  const startsWord = !/[\w.,?!)]/.test(text.charAt(index - 1))
  const isElision = /^'(\d|s\b)/.test(text.slice(index, index + 3))
  return startsWord && !isElision
}

function canClose(text: string, index: number): boolean {
  return text[index] !== "'" || !/\w/.test(text.charAt(index + 1))
}

/**
 * Replaces each colon, dash and question mark inside brackets or quotes with
 * "_". `normalizedText` has straight apostrophes. No offset changes.
 */
export function maskEnclosedSeparators(normalizedText: string): string {
  const text = normalizedText.replace(/[“”]/g, '"')
  const expectedDelimiters: string[] = []
  return text.replace(
    DELIMITER_OR_SEPARATOR_PATTERN,
    (character, index: number) => {
      const closingDelimiter = CLOSING_DELIMITERS.get(character)
      if (character === expectedDelimiters.at(-1) && canClose(text, index)) {
        expectedDelimiters.pop()
      } else if (closingDelimiter && canOpen(text, index)) {
        expectedDelimiters.push(closingDelimiter)
      } else if (expectedDelimiters.length > 0) {
        return '_'
      }
      return character
    }
  )
}
