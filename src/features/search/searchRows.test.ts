import { OutlineLibrary } from '@/features/outlines/OutlineLibrary'
import type { FakeDatabase } from '../../../test/fakes/FakeDatabase'
import { openMigratedDatabase } from '../../../test/support/openMigratedDatabase'
import {
  createNumberedLines,
  createRevision,
  TORTS_LINES,
} from '../../../test/support/outlines'
import { searchRows } from './searchRows'

let database: FakeDatabase
let library: OutlineLibrary

function addOutline(lines: string[], title?: string) {
  return library.addOutline(createRevision(lines, title))
}

async function searchTexts(query: string, offset = 0) {
  const results = await searchRows(database, { query, offset })
  return results.map(({ text }) => text)
}

beforeEach(async () => {
  database = await openMigratedDatabase()
  library = new OutlineLibrary(database, () => Infinity)
})

it('returns the matches of one outline with breadcrumb and range', async () => {
  const { id: outlineId } = await addOutline(TORTS_LINES)
  await addOutline(['Damages formula'], 'Contracts')

  const results = await searchRows(database, {
    query: 'formula',
    outlineId,
    offset: 0,
  })

  expect(results).toEqual([
    {
      outlineId,
      rowIndex: 6,
      text: 'Hand formula',
      breadcrumb: 'Negligence › Breach',
      matchRange: { start: 5, end: 12 },
    },
  ])
})

it('lists the outlines in the order of the Library', async () => {
  const titles = ['Torts', 'Contracts', 'Evidence', 'Property', 'Tax', 'Wills']
  for (const title of titles) await addOutline(['Remedies'], title)

  const results = await searchRows(database, { query: 'remedies', offset: 0 })

  expect(results.map(({ breadcrumb }) => breadcrumb)).toEqual(titles)
})

it.each([
  ['%', '50% at fault'],
  ['_', 'Fill in ___'],
  ["'", "P's burden"],
  ['"', 'The "but for" test'],
  ['\\', 'and\\or'],
])('treats %s as text', async (query, expectedText) => {
  await addOutline(['Duty', expectedText])

  expect(await searchTexts(query)).toEqual([expectedText])
})

it.each([
  ['RES IPSA', 'Res ipsa loquitur'],
  ["p's", 'P’s burden'],
  ['2-207', '§ 2–207'],
  ['Δ', '∆ must answer'],
  ['pena', 'Adarand v. Peña'],
  ['PEÑA', 'Adarand v. Peña'],
])('finds %s in "%s"', async (query, text) => {
  await addOutline(['Duty', text])

  expect(await searchTexts(query)).toEqual([text])
})

it('keeps the match range after a letter whose lowercase form is longer', async () => {
  await addOutline(['İzmir treaty'])

  const [result] = await searchRows(database, { query: 'treaty', offset: 0 })

  expect(result.matchRange).toEqual({ start: 6, end: 12 })
})

it('splits the results into pages of 100', async () => {
  await addOutline(createNumberedLines(102))

  expect(await searchTexts('rule')).toHaveLength(100)
  expect(await searchTexts('rule', 100)).toEqual(['Rule 101', 'Rule 102'])
})
