import { QuotaExceededError } from '@/features/subscription/quota'
import type { FakeDatabase } from '../../../test/fakes/FakeDatabase'
import { flushPromises } from '../../../test/support/flushPromises'
import { readDocuments } from '../../../test/support/libraryContent'
import { openMigratedDatabase } from '../../../test/support/openMigratedDatabase'
import {
  createNumberedLines,
  createRevision,
  TORTS_LINES,
} from '../../../test/support/outlines'
import {
  setLastRow,
  setLoopSection,
  setRowsCollapsed,
  setRowsExcluded,
} from './documentEdits'
import { type DocumentEdit, OutlineLibrary } from './OutlineLibrary'

const OUTLINE_LIMIT = 2

let database: FakeDatabase
let library: OutlineLibrary
let outlineId: string

const excludeSecondRow: DocumentEdit = (document) =>
  setRowsExcluded(document, [document.rows[1]], true)

const OPERATIONS: Record<string, () => Promise<unknown>> = {
  'an import': () => library.addOutline(createRevision(['Offer'], 'Contracts')),
  'a merge': () =>
    library.applyRevision(outlineId, createRevision(['Battery'])),
  'an exclusion': () => library.editDocument(outlineId, excludeSecondRow),
  'a collapse': () =>
    library.editDocument(outlineId, (document) =>
      setRowsCollapsed(document, [document.rows[1]], true)
    ),
  'a loop': () =>
    library.editDocument(outlineId, (document) =>
      setLoopSection(document, document.rows[1])
    ),
  'a position': () =>
    library.editDocument(outlineId, (document) =>
      setLastRow(document, document.rows[1], {
        isFinished: true,
        lastPlayedAt: 1,
      })
    ),
  'a rename': () => library.updateOutline(outlineId, { title: 'Torts II' }),
  'a deletion': () => library.deleteOutline(outlineId),
}

async function loadLibrary(): Promise<OutlineLibrary> {
  const loadedLibrary = new OutlineLibrary(database, () => OUTLINE_LIMIT)
  await loadedLibrary.loadOutlines()
  return loadedLibrary
}

function selectNumber(sql: string): number {
  return Number(database.connection.exec(sql)[0].values[0][0])
}

beforeEach(async () => {
  database = await openMigratedDatabase()
  library = await loadLibrary()
  outlineId = (await library.addOutline(createRevision(TORTS_LINES))).id
  await library.openDocument(outlineId)
})

describe.each(Object.entries(OPERATIONS))('%s', (_, runOperation) => {
  it('is there after a restart', async () => {
    await runOperation()

    expect(await readDocuments(await loadLibrary())).toEqual(
      await readDocuments(library)
    )
  })

  it('that fails leaves the old data whole, in memory and on disk', async () => {
    const expectedDocuments = await readDocuments(library)
    database.isDiskFull = true

    await expect(runOperation()).rejects.toThrow('simulated_full_disk')

    expect(await readDocuments(library)).toEqual(expectedDocuments)
    expect(await readDocuments(await loadLibrary())).toEqual(expectedDocuments)
  })
})

it('stores text that looks like SQL, JSON or a number unchanged', async () => {
  const lines = [
    "'); DROP TABLE outlines; --",
    '{"a": [1]}',
    '007',
    'null',
    'a\\b ⚖️',
  ]

  const { id } = await library.addOutline(createRevision(lines))

  const { rows } = await library.getDocument(id)
  expect(rows.map(({ text }) => text)).toEqual(lines)
})

it('gives the last free slot to only one of two simultaneous imports', async () => {
  void library.addOutline(createRevision(['Offer']))

  await expect(library.addOutline(createRevision(['Hearsay']))).rejects.toThrow(
    QuotaExceededError
  )
})

it('deletes the rows with their outline', async () => {
  await library.deleteOutline(outlineId)

  expect(selectNumber('SELECT count(*) FROM outlineRows')).toBe(0)
})

it('does not restore a deleted outline through a queued edit', async () => {
  void library.deleteOutline(outlineId)

  await library.editDocument(outlineId, excludeSecondRow)

  expect(selectNumber('SELECT count(*) FROM outlines')).toBe(0)
})

it('writes one row and the totals to exclude a section of 20,000 rows', async () => {
  const childLines = createNumberedLines(19_998).map((line) => `\t${line}`)
  await library.applyRevision(
    outlineId,
    createRevision(['Preface', 'Rules', ...childLines])
  )
  const previousChangeCount = selectNumber('SELECT total_changes()')

  await library.editDocument(outlineId, excludeSecondRow)

  expect(selectNumber('SELECT total_changes()') - previousChangeCount).toBe(2)
})

describe('an open document', () => {
  it('leaves memory with its last reference', async () => {
    library.closeDocument(outlineId)
    await flushPromises()

    expect(library.findOpenDocument(outlineId)).toBeUndefined()
  })

  it('stays in memory when it is reopened before a queued close runs', async () => {
    const expectedDocument = library.findOpenDocument(outlineId)

    library.closeDocument(outlineId)
    await library.openDocument(outlineId)

    expect(library.findOpenDocument(outlineId)).toBe(expectedDocument)
  })
})
