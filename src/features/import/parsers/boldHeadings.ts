// Many students make a heading with bold type instead of a heading style. Such
// headings rank below all heading styles, whose ranks are at most 8.
export const CENTERED_HEADING_RANK = 9
export const BOLD_HEADING_RANK = 10

const MAX_BOLD_HEADING_LENGTH = 120

/** Tells an emphasized statement from a bold heading. */
export function isSentence(text: string): boolean {
  return text.length > MAX_BOLD_HEADING_LENGTH || text.endsWith('.')
}
