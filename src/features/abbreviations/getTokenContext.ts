/** A token with the text directly before and after it. */
export type TokenContext = { before: string; token: string; after: string }

// The limit makes each rule's cost independent of the text's length.
const MAX_CONTEXT_LENGTH = 48

export function getTokenContext(
  text: string,
  start: number,
  end: number
): TokenContext {
  return {
    before: text.slice(Math.max(0, start - MAX_CONTEXT_LENGTH), start),
    token: text.slice(start, end),
    after: text.slice(end, end + MAX_CONTEXT_LENGTH),
  }
}
