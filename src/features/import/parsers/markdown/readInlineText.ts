import MarkdownIt, { type Env, type Token } from 'markdown-it'
import { cleanText } from '../cleanText'
import { removeHtmlTags } from '../removeHtmlTags'
import { removeExtendedSyntax } from './removeExtendedSyntax'

const MARKUP_PATTERN = /[\\`*_~[<&=^#]|:\/\//
const BARE_URL_PATTERN = / ?\(https?:\/\/\S+\)| ?\bhttps?:\/\/\S*[^\s.,;)]/g
// A line with this much markup is not prose, and its tokens could exhaust memory.
const MAX_PART_COUNT = 10_000

const inlineParser = new MarkdownIt({ html: true })
// Links are never opened, and a refused one would stay in the text as markup.
inlineParser.validateLink = () => true

function readToken(token: Token, previousToken: Token | undefined): string {
  switch (token.type) {
    case 'text': {
      const isUrl =
        previousToken?.type === 'link_open' &&
        previousToken.markup === 'autolink'
      return isUrl ? '' : token.content.replace(BARE_URL_PATTERN, '')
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

  const commonMark = removeExtendedSyntax(line)
  const tokens = inlineParser.parseInline(commonMark, env)[0].children ?? []
  return cleanText(
    tokens.map((token, index) => readToken(token, tokens[index - 1])).join('')
  )
}
