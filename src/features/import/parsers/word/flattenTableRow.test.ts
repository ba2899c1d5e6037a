import {
  buildBoldParagraph,
  buildListItem,
  buildParagraph,
  buildTable,
  buildWordFile,
} from '../../../../../test/import/buildWordFile'
import { parseToLines } from '../../../../../test/import/parseFileContent'

it('joins cells of one paragraph into one row', async () => {
  const cells = ['Battery', '', 'Intent', 'Contact'].map((text) =>
    buildParagraph(text)
  )
  const bytes = buildWordFile([buildTable([cells])])

  expect(await parseToLines('Torts.docx', bytes)).toEqual([
    'Battery: Intent; Contact',
  ])
})

it('nests longer cells under the first cell and the banner', async () => {
  const table = buildTable([
    [buildBoldParagraph('Torts')],
    [
      buildBoldParagraph('Duty'),
      buildListItem('Rescuers', 0) + buildListItem('Peril', 1),
    ],
  ])

  expect(await parseToLines('Torts.docx', buildWordFile([table]))).toEqual([
    'Torts',
    '  Duty',
    '    Rescuers',
    '      Peril',
  ])
})

it('reads lists in adjacent cells one after the other', async () => {
  const table = buildTable([
    [
      buildListItem('Duty', 0) + buildListItem('Breach', 0),
      buildListItem('Harm', 0),
    ],
  ])

  expect(await parseToLines('Torts.docx', buildWordFile([table]))).toEqual([
    'Duty',
    'Breach',
    'Harm',
  ])
})

it('does not make a table the parent of the list around it', async () => {
  const bytes = buildWordFile([
    buildListItem('Torts', 0),
    buildTable([[buildParagraph('Duty'), buildParagraph('Owed')]]),
    buildListItem('Breach', 1),
  ])

  expect(await parseToLines('Torts.docx', bytes)).toEqual([
    'Torts',
    '  Duty: Owed',
    '  Breach',
  ])
})
