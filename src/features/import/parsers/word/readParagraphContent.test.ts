import {
  buildParagraph,
  buildParagraphFromRuns,
  buildRun,
  buildStyledParagraph,
  buildWordFile,
} from '../../../../../test/import/buildWordFile'
import { parseToLines } from '../../../../../test/import/parseFileContent'

it.each([
  ['keeps inserted text', `<w:ins>${buildRun('owed')}</w:ins>`, 'Duty owed'],
  [
    'keeps link text',
    `<w:hyperlink>${buildRun('007')}</w:hyperlink>`,
    'Duty 007',
  ],
  [
    'converts an arrow',
    '<w:r><w:sym w:font="Wingdings" w:char="F0E0"/></w:r>',
    'Duty →',
  ],
  [
    'converts a Greek letter',
    '<w:r><w:sym w:font="Symbol" w:char="F070"/></w:r>',
    'Duty π',
  ],
  [
    'skips a pictogram',
    '<w:r><w:sym w:font="Wingdings 2" w:char="F050"/></w:r>',
    'Duty',
  ],
  [
    'skips deleted text',
    '<w:del><w:r><w:delText>owed</w:delText></w:r></w:del>',
    'Duty',
  ],
  ['skips moved text', `<w:moveFrom>${buildRun('owed')}</w:moveFrom>`, 'Duty'],
  ['skips hidden text', buildRun('owed', '<w:vanish/>'), 'Duty'],
  ['skips field codes', '<w:r><w:instrText>PAGE</w:instrText></w:r>', 'Duty'],
  [
    'skips images',
    '<w:r><w:drawing><wp:posOffset>12</wp:posOffset></w:drawing></w:r>',
    'Duty',
  ],
])('%s', async (_, run, expectedText) => {
  const bytes = buildWordFile([
    buildParagraphFromRuns([buildRun('Duty '), run]),
  ])

  expect(await parseToLines('Torts.docx', bytes)).toEqual([expectedText])
})

it('reads a text box once', async () => {
  const textBox = `<w:txbxContent>${buildParagraph('Exam tip')}</w:txbxContent>`
  const shape = `<w:r><mc:Choice>${textBox}</mc:Choice><mc:Fallback>${textBox}</mc:Fallback></w:r>`
  const bytes = buildWordFile([
    buildParagraphFromRuns([buildRun('Duty'), shape]),
  ])

  expect(await parseToLines('Torts.docx', bytes)).toEqual(['Duty', 'Exam tip'])
})

it.each([
  ['style', buildStyledParagraph('Duty 1', 'TOC1')],
  [
    'content control',
    `<w:sdt><w:sdtPr><w:docPartObj><w:docPartGallery w:val="Table of Contents"/></w:docPartObj></w:sdtPr>
      <w:sdtContent>${buildParagraph('Duty 1')}</w:sdtContent></w:sdt>`,
  ],
])('skips a table of contents marked by its %s', async (_, contents) => {
  const bytes = buildWordFile([contents, buildParagraph('Duty')])

  expect(await parseToLines('Torts.docx', bytes)).toEqual(['Duty'])
})
