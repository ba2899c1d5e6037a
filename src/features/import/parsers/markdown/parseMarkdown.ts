import MarkdownIt, { type Token } from 'markdown-it'

import { cleanText } from '../cleanText'
import { joinTableCells } from '../joinTableCells'
import { type DocumentBlock, nestUnderHeadings } from '../nestUnderHeadings'
import type { ParsedRow } from '../ParsedOutline'

const FRONT_MATTER_PATTERN = /^---\n[\w-]+:[^]*?\n---\n/

function readInlineText({ children }: Token): string {
  const parts = (children ?? []).map(({ type, content }) => {
    if (type === 'text' || type === 'code_inline') return content
    return type.endsWith('break') ? ' ' : ''
  })
  return cleanText(parts.join(''))
}

export function parseMarkdown(markdown: string): ParsedRow[] {
  const source = markdown.replace(FRONT_MATTER_PATTERN, '')
  const blocks: DocumentBlock[] = []
  let texts: string[] = []
  for (const token of new MarkdownIt().parse(source, {})) {
    if (token.type === 'inline') texts.push(readInlineText(token))
    if (!/^(heading|paragraph|tr)_close$/.test(token.type)) continue

    const text = joinTableCells(texts)
    const headingRank =
      token.type === 'heading_close' ? Number(token.tag[1]) : undefined
    if (text)
      blocks.push({ text, headingRank, indent: Math.max(token.level, 2) })
    texts = []
  }
  return nestUnderHeadings(blocks, 0)
}
