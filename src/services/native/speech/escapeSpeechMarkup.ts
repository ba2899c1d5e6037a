const TAG_OPENING = /<(?=[A-Za-z/?!])/g
const EMBEDDED_COMMAND_OPENING = /\[(?=\[)/g
const FULLWIDTH_LESS_THAN = '\uFF1C'

/**
 * Keeps an engine from interpreting SSML tags or Apple's `[[command]]` syntax.
 * The result has the length of `text`, so progress offsets stay valid.
 */
export function escapeSpeechMarkup(text: string): string {
  return text
    .replace(TAG_OPENING, FULLWIDTH_LESS_THAN)
    .replace(EMBEDDED_COMMAND_OPENING, ' ')
}
