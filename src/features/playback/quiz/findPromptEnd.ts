/** Returns the offset just after the prompt's separator, or null without one. */
export function findPromptEnd(text: string): number | null {
  const match = /\w(?:[:?]| [-–—])(?=\s+\w)/.exec(text)
  return match ? match.index + match[0].length : null
}
