import MarkdownIt, { type Env, type Token } from 'markdown-it'
import { cleanText } from '../cleanText'
import { removeHtmlTags } from '../removeHtmlTags'

const MARKUP_PATTERN = /[\\`*_~[<&=^]/
// A line with this much markup is not prose, and its tokens could exhaust memory.
const MAX_PART_COUNT = 10_000

/** Syntax that Obsidian, Notion and GitHub add to CommonMark. */
const EXTENSION_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/^\[(?:[ xX]|![\w-]+)\][+-]?(?: |$)/, ''], // [x] task, [!note] callout
  [/!\[\[[^[\]]*\]\]/g, ''], // ![[embedded file]]
  [/\[\[(?:[^[\]|]*\|)?([^[\]|]*)\]\]/g, '$1'], // [[page|alias]]
  [/^\[\^[\w-]+\]:|\[\^[\w-]+\]/g, ''], // [^1] footnote
  [/==([^\s=][^=]*)==/g, '$1'], // ==highlight==
  [/ \^[a-z\d]{6}$/, ''], // ^block identifier
]

const inlineParser = new MarkdownIt({ html: true })
// Links are never opened, and a refused one would stay in the text as markup.
inlineParser.validateLink = () => true

function readToken(token: Token, previousToken: Token | undefined): string {
  switch (token.type) {
    case 'text': {
      const isUrl =
        previousToken?.type === 'link_open' &&
        previousToken.markup === 'autolink'
      return isUrl ? '' : token.content
    }
    case 'code_inline':
      return token.content
    case 'html_inline':
      return removeHtmlTags(token.content)
    default:
      return ''
  }
}

/** Removes markup from one clean line. `env` holds the link definitions. */
export function readInlineText(line: string, env: Env): string {
  const partCount = line.split(MARKUP_PATTERN, MAX_PART_COUNT).length
  if (partCount <= 1 || partCount === MAX_PART_COUNT) return line

  const commonMark = EXTENSION_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    line
  )
  const tokens = inlineParser.parseInline(commonMark, env)[0].children ?? []
  return cleanText(
    tokens.map((token, index) => readToken(token, tokens[index - 1])).join('')
  )
}
