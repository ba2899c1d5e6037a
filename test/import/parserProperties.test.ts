import fc from 'fast-check'
import { OutlineParseError } from '@/features/import/OutlineParseError'
import {
  type ParsedRow,
  parseOutlineFile,
} from '@/features/import/parseOutlineFile'
import {
  buildOutlineFile,
  formatIndentedText,
  OUTLINE_FORMATS,
} from './buildOutlineFile'
import { parseFileContent } from './parseFileContent'
import { rowsArbitrary } from './rowsArbitrary'

const PARAMETERS = { seed: 1, numRuns: 100 }
const SYNTAX_FRAGMENTS = [
  ...'\n\t #-*>|`[]\\&"<•\u200b\uf0b7📚',
  '\n\n',
  '- ',
  '1. ',
  'a) ',
  'Duty',
  '&#1;',
  '&#xD800;',
  '<b>',
  '```',
  '|-|',
]

function expectValidTree(rows: ParsedRow[]) {
  rows.forEach(({ text, level }, index) => {
    expect(text).toMatch(/^\S(.*\S)?$/)
    expect(text).not.toMatch(/[\p{Cc}\p{Cs}]/u)
    expect(level).toBeLessThanOrEqual(
      Math.min((rows[index - 1]?.level ?? -1) + 1, 10)
    )
  })
}

function expectOutlineOrParseError(
  fileName: string,
  content: string | Uint8Array
) {
  return parseFileContent(fileName, content).then(
    ({ rows }) => expectValidTree(rows),
    (error) => expect(error).toBeInstanceOf(OutlineParseError)
  )
}

it('a tree survives any indent and marker in plain text', async () => {
  const indentArbitrary = fc.constantFrom(
    '\t',
    '  ',
    '   ',
    '    ',
    '\u00a0\u00a0'
  )
  const markerArbitrary = fc.constantFrom(
    '',
    '- ',
    '•\t',
    '1. ',
    '(a) ',
    'IV. '
  )

  await fc.assert(
    fc.asyncProperty(
      rowsArbitrary,
      indentArbitrary,
      markerArbitrary,
      async (rows, indent, marker) => {
        const outline = await parseFileContent(
          'Torts.txt',
          formatIndentedText(rows, indent, marker)
        )

        expect(outline.rows).toEqual(rows)
      }
    ),
    PARAMETERS
  )
})

describe.each(OUTLINE_FORMATS)('%s', (format) => {
  it('a tree survives a round trip', async () => {
    await fc.assert(
      fc.asyncProperty(rowsArbitrary, async (rows) => {
        const outline = await parseOutlineFile(buildOutlineFile(rows, format))

        expect(outline.rows).toEqual(rows)
      }),
      PARAMETERS
    )
  })

  it('arbitrary bytes give a valid tree or an OutlineParseError', async () => {
    const contentArbitrary = fc.oneof(
      fc.uint8Array({ size: 'medium' }),
      fc.string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS), size: 'medium' })
    )

    await fc.assert(
      fc.asyncProperty(contentArbitrary, (content) =>
        expectOutlineOrParseError(`Torts.${format}`, content)
      ),
      PARAMETERS
    )
  })

  it('a corrupted file gives a valid tree or an OutlineParseError', async () => {
    await fc.assert(
      fc.asyncProperty(
        rowsArbitrary,
        fc.nat(),
        fc.nat(255),
        (rows, offset, byte) => {
          const { fileName, bytes } = buildOutlineFile(rows, format)
          bytes[offset % bytes.length] = byte

          return expectOutlineOrParseError(fileName, bytes)
        }
      ),
      PARAMETERS
    )
  })
})
