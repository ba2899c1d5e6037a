const MAX_UTTERANCE_LENGTH = 400

/** Returns the end of the sentence at `startOffset`, with trailing whitespace. */
export function findUtteranceEnd(text: string, startOffset: number): number {
  const excerpt = text.slice(startOffset, startOffset + MAX_UTTERANCE_LENGTH)
  const match = /\b[a-z]{4,}[.?!]\s+(?=[A-Z])/.exec(excerpt)
  if (match) return startOffset + match.index + match[0].length
  if (startOffset + excerpt.length === text.length) return text.length
  return startOffset + (excerpt.lastIndexOf(' ') + 1 || excerpt.length)
}
