import { strToU8 } from 'fflate'
import type {
  OutlineFormat,
  ParsedRow,
} from '@/features/import/parseOutlineFile'
import { buildListItem, buildWordFile } from './buildWordFile'
import { escapeXml } from './escapeXml'

export const OUTLINE_FORMATS: OutlineFormat[] = ['txt', 'opml', 'md', 'docx']

export function formatIndentedText(
  rows: ParsedRow[],
  indent = '\t',
  marker = ''
): string {
  return rows
    .map(({ text, level }) => indent.repeat(level) + marker + text)
    .join('\n')
}

export function formatOpml(rows: ParsedRow[]): string {
  const elements = rows.map(({ text, level }, index) => {
    const closedCount = level - (rows[index + 1]?.level ?? 0)
    const end = closedCount < 0 ? '>' : `/>${'</outline>'.repeat(closedCount)}`
    return `${'  '.repeat(level)}<outline text="${escapeXml(text)}"${end}`
  })
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<opml version="2.0"><head></head><body>',
    ...elements,
    '</body></opml>',
  ].join('\n')
}

function encodeRows(rows: ParsedRow[], format: OutlineFormat): Uint8Array {
  switch (format) {
    case 'txt':
      return strToU8(formatIndentedText(rows))
    case 'md':
      return strToU8(formatIndentedText(rows, '  ', '- '))
    case 'opml':
      return strToU8(formatOpml(rows))
    case 'docx':
      return buildWordFile(
        rows.map(({ text, level }) => buildListItem(text, level))
      )
  }
}

export function buildOutlineFile(
  rows: ParsedRow[],
  format: OutlineFormat
): { fileName: string; bytes: Uint8Array } {
  return { fileName: `Torts.${format}`, bytes: encodeRows(rows, format) }
}
