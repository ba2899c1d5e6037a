import {
  MAX_FILE_SIZE_BYTES,
  MAX_ROW_LEVEL,
  MAX_TITLE_LENGTH,
} from './importLimits'
import { OutlineParseError } from './OutlineParseError'
import { cleanText, truncateText } from './parsers/cleanText'
import { detectContainer } from './parsers/detectContainer'
import { detectTextFormat } from './parsers/detectTextFormat'
import { removeExtension } from './parsers/fileExtensions'
import type { ParsedOutline } from './parsers/ParsedOutline'
import { parsePlainText } from './parsers/text/parsePlainText'

export { hasOutlineExtension } from './parsers/fileExtensions'
export type {
  OutlineFormat,
  ParsedOutline,
  ParsedRow,
} from './parsers/ParsedOutline'

export type ParsePhase = 'decoding' | 'parsing'

type OutlineFile = { fileName: string; bytes: Uint8Array }

type ParseOptions = {
  /** Awaited before each blocking phase. Its rejection cancels the parse. */
  onPhase?: (phase: ParsePhase) => Promise<void>
}

type FileContent = Omit<ParsedOutline, 'title'> & { title?: string }

const FALLBACK_TITLE = 'Outline'

// Modules with large dependencies load on first use, not at launch.
async function readWordFile(
  { bytes }: OutlineFile,
  { onPhase }: ParseOptions
): Promise<FileContent> {
  await onPhase?.('parsing')
  const { parseWord } = await import('./parsers/word/parseWord')
  return { format: 'docx', rows: parseWord(bytes) }
}

async function readTextFile(
  { fileName, bytes }: OutlineFile,
  { onPhase }: ParseOptions
): Promise<FileContent> {
  await onPhase?.('decoding')
  const { decodeText } = await import('./parsers/decodeText')
  const text = decodeText(bytes)
  const format = detectTextFormat(fileName, text)

  await onPhase?.('parsing')
  switch (format) {
    case 'opml': {
      const { parseOpml } = await import('./parsers/opml/parseOpml')
      return { format, ...parseOpml(text) }
    }
    case 'md': {
      const { parseMarkdown } = await import('./parsers/markdown/parseMarkdown')
      return { format, rows: parseMarkdown(text) }
    }
    case 'txt':
      return { format, rows: parsePlainText(text) }
  }
}

/** Rejects with an `OutlineParseError`, or with the rejection of `onPhase`. */
export async function parseOutlineFile(
  file: OutlineFile,
  options: ParseOptions = {}
): Promise<ParsedOutline> {
  const isWordFile = detectContainer(file.fileName, file.bytes) === 'zip'
  if (file.bytes.length > MAX_FILE_SIZE_BYTES) {
    throw new OutlineParseError(
      isWordFile ? 'wordFileTooLarge' : 'fileTooLarge'
    )
  }

  const readFile = isWordFile ? readWordFile : readTextFile
  const { title, format, rows } = await readFile(file, options)
  if (rows.length === 0) throw new OutlineParseError('empty')

  const baseName = cleanText(removeExtension(file.fileName))
  return {
    title: truncateText(title || baseName || FALLBACK_TITLE, MAX_TITLE_LENGTH),
    format,
    rows: rows.map(({ text, level }) => ({
      text,
      level: Math.min(level, MAX_ROW_LEVEL),
    })),
  }
}
