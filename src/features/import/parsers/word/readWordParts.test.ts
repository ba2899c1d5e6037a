import { strToU8, zipSync } from 'fflate'
import {
  buildParagraph,
  buildWordFile,
} from '../../../../../test/import/buildWordFile'
import {
  parseFileContent,
  parseToLines,
} from '../../../../../test/import/parseFileContent'

const DOCUMENT_XML = `<w:document><w:body>${buildParagraph('Duty')}</w:body></w:document>`

it('finds the document part that Word for the web writes', async () => {
  const bytes = zipSync({ 'word/document2.xml': strToU8(DOCUMENT_XML) })

  expect(await parseToLines('Torts.docx', bytes)).toEqual(['Duty'])
})

it.each([
  ['archive', buildWordFile([buildParagraph('Duty')]).slice(0, 100)],
  [
    'document part',
    zipSync({
      'word/document.xml': strToU8(
        DOCUMENT_XML.replace('</w:body></w:document>', '')
      ),
    }),
  ],
])('reports a truncated %s as damaged', async (_, bytes) => {
  await expect(parseFileContent('Torts.docx', bytes)).rejects.toMatchObject({
    code: 'damagedWord',
  })
})

it('refuses XML that expands past 30 MB', async () => {
  const bytes = zipSync(
    { 'word/document.xml': new Uint8Array(30 * 1024 * 1024 + 1) },
    { level: 1 }
  )

  await expect(parseFileContent('Torts.docx', bytes)).rejects.toMatchObject({
    code: 'wordFileTooLarge',
  })
})
