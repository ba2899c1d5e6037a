import { strToU8 } from 'fflate'
import {
  type ParsedOutline,
  parseOutlineFile,
} from '@/features/import/parseOutlineFile'
import { formatIndentedText } from './buildOutlineFile'

export function parseFileContent(
  fileName: string,
  content: string | Uint8Array
): Promise<ParsedOutline> {
  const bytes = typeof content === 'string' ? strToU8(content) : content
  return parseOutlineFile({ fileName, bytes: new Uint8Array(bytes) })
}

/** Returns the parsed rows, each indented by two spaces per level. */
export async function parseToLines(
  fileName: string,
  content: string | Uint8Array
): Promise<string[]> {
  const { rows } = await parseFileContent(fileName, content)
  return formatIndentedText(rows, '  ').split('\n')
}
