import { strToU8, zipSync } from 'fflate'
import {
  buildOutlineFile,
  OUTLINE_FORMATS,
} from '../../../test/import/buildOutlineFile'
import {
  parseFileContent,
  parseToLines,
} from '../../../test/import/parseFileContent'
import { hasOutlineExtension, parseOutlineFile } from './parseOutlineFile'

const FIVE_MB = 5 * 1024 * 1024
const COMPOUND_FILE_HEADER = '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1'

function createRows(rowCount: number) {
  return Array.from({ length: rowCount }, () => ({ text: 'Duty', level: 0 }))
}

describe('title', () => {
  it.each([
    ['Torts.final.TXT', 'Torts.final'],
    ['Smith v. Jones', 'Smith v. Jones'],
    ['Chapter 2.1', 'Chapter 2.1'],
    ['.txt', 'Outline'],
  ])('of the file %s is %s', async (fileName, expectedTitle) => {
    const { title } = await parseFileContent(fileName, 'Duty')

    expect(title).toBe(expectedTitle)
  })

  it('is cut to 120 characters without splitting an emoji', async () => {
    const { title } = await parseFileContent(`${'a'.repeat(119)}📚.txt`, 'Duty')

    expect(title).toBe('a'.repeat(119))
  })
})

describe('format', () => {
  it.each([
    ['txt', 'Duty\n\tBreach'],
    ['md', '# Duty\n\n- Breach'],
    ['opml', buildOutlineFile(createRows(1), 'opml').bytes],
    ['docx', buildOutlineFile(createRows(1), 'docx').bytes],
  ])(
    '%s is recognized without an extension',
    async (expectedFormat, content) => {
      const { format } = await parseFileContent('shared', content)

      expect(format).toBe(expectedFormat)
    }
  )

  it('is OPML when an editor saved OPML as .txt', async () => {
    const { bytes } = buildOutlineFile(createRows(1), 'opml')

    expect(await parseToLines('Torts.txt', bytes)).toEqual(['Duty'])
  })

  it.each([
    ['Torts.OPML', true],
    ['Torts.docx', true],
    ['Torts.markdown', true],
    ['Torts.pdf', false],
    ['txt', false],
  ])('hasOutlineExtension(%s) is %s', (fileName, expected) => {
    expect(hasOutlineExtension(fileName)).toBe(expected)
  })
})

describe('encoding', () => {
  const TEXT = 'D’s duty under § 7'

  it.each([
    ['UTF-16 BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
    ['UTF-16 LE without a BOM', Buffer.from(TEXT, 'utf16le')],
    ['Windows-1252', Buffer.from('D\x92s duty under \xa7 7', 'latin1')],
  ])('%s is decoded', async (_, bytes) => {
    expect(await parseToLines('Torts.txt', bytes)).toEqual([TEXT])
  })

  it.each(['utf8', 'latin1'] as const)(
    '%s is recognized after 1 MB of ASCII',
    async (encoding) => {
      const bytes = Buffer.from(`${'duty '.repeat(200_000)}\n§ 90`, encoding)

      const lines = await parseToLines('Torts.txt', bytes)

      expect(lines[1]).toBe('§ 90')
    }
  )

  it.each(['utf8', 'latin1', 'utf16le'] as const)(
    '%s that starts with BM is not mistaken for a bitmap',
    async (encoding) => {
      const bytes = Buffer.from('BMW v. Gore § 1', encoding)

      expect(await parseToLines('Torts.txt', bytes)).toEqual([
        'BMW v. Gore § 1',
      ])
    }
  )
})

describe('refusals', () => {
  it.each([
    ['Torts.docx', 'empty', ''],
    ['Torts.opml', 'empty', ' \n'],
    ['Torts.txt', 'pdf', '%PDF-1.7\n'],
    ['Torts.txt', 'richText', '{\\rtf1\\ansi Duty}'],
    ['shared', 'image', '\xff\xd8\xff\xe0'],
    ['shared', 'image', '\0\0\0\x18ftypheic'],
    ['Torts.docx', 'legacyWord', COMPOUND_FILE_HEADER],
    ['Torts.doc', 'legacyWord', '<html></html>'],
    [
      'Torts.docx',
      'passwordProtected',
      COMPOUND_FILE_HEADER + [...'EncryptedPackage'].join('\0'),
    ],
    ['Torts.docx', 'damagedWord', 'Duty'],
    ['Torts.pages', 'unsupportedType', 'PK\x03\x04'],
    ['shared', 'unsupportedType', '<!DOCTYPE html><p>Sign in</p>'],
    ['Torts.txt', 'unsupportedType', 'ID3\x04\0\0\0\0\x01\x02'],
  ])('%s is refused as %s', async (fileName, code, content) => {
    const result = parseFileContent(fileName, Buffer.from(content, 'latin1'))

    await expect(result).rejects.toMatchObject({ code })
  })

  it('a ZIP archive without a Word document is unsupported', async () => {
    const bytes = zipSync({ 'Torts.md': strToU8('Duty') })

    await expect(parseFileContent('Export.zip', bytes)).rejects.toMatchObject({
      code: 'unsupportedType',
    })
  })
})

describe('limits', () => {
  it('accepts a file of exactly 5 MB', async () => {
    expect(await parseToLines('Torts.txt', 'Duty'.padEnd(FIVE_MB))).toEqual([
      'Duty',
    ])
  })

  it.each([
    ['Torts.txt', 'fileTooLarge', 'Duty'],
    ['Torts.docx', 'wordFileTooLarge', 'PK\x03\x04'],
    ['Torts.pdf', 'pdf', '%PDF-1.7'],
  ])('refuses %s over 5 MB as %s', async (fileName, code, header) => {
    const result = parseFileContent(fileName, header.padEnd(FIVE_MB + 1))

    await expect(result).rejects.toMatchObject({ code })
  })

  it.each(OUTLINE_FORMATS)('accepts 20,000 rows of %s', async (format) => {
    const { rows } = await parseOutlineFile(
      buildOutlineFile(createRows(20_000), format)
    )

    expect(rows).toHaveLength(20_000)
  })

  it.each(OUTLINE_FORMATS)('refuses 20,001 rows of %s', async (format) => {
    const result = parseOutlineFile(
      buildOutlineFile(createRows(20_001), format)
    )

    await expect(result).rejects.toMatchObject({ code: 'tooManyRows' })
  })

  it.each(OUTLINE_FORMATS)(
    'clamps %s to level 10 and keeps every row',
    async (format) => {
      const deepRows = createRows(120).map((row, level) => ({ ...row, level }))

      const { rows } = await parseOutlineFile(
        buildOutlineFile(deepRows, format)
      )

      expect(rows.map(({ level }) => level)).toEqual([
        ...Array(10).keys(),
        ...Array(110).fill(10),
      ])
    }
  )
})

describe('onPhase', () => {
  it('reports decoding and then parsing', async () => {
    const onPhase = jest.fn().mockResolvedValue(undefined)

    await parseOutlineFile(buildOutlineFile(createRows(1), 'txt'), { onPhase })

    expect(onPhase.mock.calls).toEqual([['decoding'], ['parsing']])
  })

  it.each(OUTLINE_FORMATS)(
    'passes a cancellation through for %s',
    async (format) => {
      const cancellation = new Error('Cancelled')

      const result = parseOutlineFile(buildOutlineFile(createRows(1), format), {
        onPhase: () => Promise.reject(cancellation),
      })

      await expect(result).rejects.toBe(cancellation)
    }
  )
})
