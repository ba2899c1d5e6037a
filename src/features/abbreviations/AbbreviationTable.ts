import { Mutex } from 'async-mutex'
import uuid from 'react-native-uuid'
import { createStore } from 'zustand'
import type { DatabaseRecord } from '@/features/storage/buildUpsertStatement'
import type { Database, SqlStatement } from '@/services/Database'
import {
  buildAbbreviationDelete,
  buildEditDelete,
  buildEditsWrite,
} from './abbreviationStatements'
import {
  type Abbreviation,
  type AbbreviationEdit,
  applyAbbreviationEdits,
  isBuiltInId,
} from './applyAbbreviationEdits'
import { BUILT_IN_ABBREVIATIONS } from './builtInAbbreviations'
import {
  type AbbreviationExpander,
  type AbbreviationPair,
  createAbbreviationExpander,
} from './createAbbreviationExpander'

type AbbreviationState = {
  edits: AbbreviationEdit[]
  abbreviations: Abbreviation[]
  expandText: AbbreviationExpander
}

function buildState(edits: AbbreviationEdit[]): AbbreviationState {
  const abbreviations = applyAbbreviationEdits(BUILT_IN_ABBREVIATIONS, edits)
  const expandText = createAbbreviationExpander(abbreviations)
  return { edits, abbreviations, expandText }
}

/** The built-in pairs together with the user's stored edits. */
export class AbbreviationTable {
  readonly store = createStore(() => buildState([]))
  private readonly mutex = new Mutex()

  constructor(private readonly database: Database) {}

  async loadEdits(): Promise<void> {
    const records = await this.database.selectRecords<
      DatabaseRecord<AbbreviationEdit>
    >({ sql: 'SELECT * FROM abbreviationEdits' })
    const edits = records.map((record) => ({
      ...record,
      isDeleted: record.isDeleted === 1,
    }))
    this.store.setState(buildState(edits))
  }

  /** Changes the pair with this `id`, or adds one when `id` is omitted. */
  savePair({ short, spoken }: AbbreviationPair, id = uuid.v4()): Promise<void> {
    const edit = { id, short, spoken, isDeleted: false }
    return this.commitEdits((edits) => buildEditsWrite([edit], edits))
  }

  deletePair(abbreviation: Abbreviation): Promise<void> {
    return this.commitEdits(() => [buildAbbreviationDelete(abbreviation)])
  }

  restoreBuiltInPairs(): Promise<void> {
    return this.commitEdits((edits) =>
      edits
        .map(({ id }) => id)
        .filter(isBuiltInId)
        .map(buildEditDelete)
    )
  }

  private commitEdits(
    buildStatements: (currentEdits: AbbreviationEdit[]) => SqlStatement[]
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { edits } = this.store.getState()
      await this.database.executeTransaction(buildStatements(edits))
      await this.loadEdits()
    })
  }
}
