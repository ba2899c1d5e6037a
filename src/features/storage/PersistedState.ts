import { Mutex } from 'async-mutex'
import type { ZodType } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import type { KeyValueStorage } from '@/services/KeyValueStorage'
import { parseJson } from '@/utils/parseJson'

type PersistedStateOptions<State> = {
  storage: KeyValueStorage
  /** Ends with the format version. */
  key: string
  schema: ZodType<State>
  defaultState: State
}

/** A store that is validated on load and rolled back when a write fails. */
export class PersistedState<State extends object> {
  readonly store: StoreApi<State>
  private readonly mutex = new Mutex()

  constructor(private readonly options: PersistedStateOptions<State>) {
    this.store = createStore(() => options.defaultState)
  }

  async loadState(): Promise<void> {
    const { storage, key, schema, defaultState } = this.options
    const storedText = await storage.getItem(key)
    const { data: storedState } = schema.safeParse(parseJson(storedText ?? ''))
    this.store.setState(storedState ?? defaultState)
  }

  updateState(changes: Partial<State>): Promise<void> {
    const { storage, key } = this.options
    return this.mutex.runExclusive(async () => {
      const previousState = this.store.getState()
      this.store.setState(changes)
      try {
        await storage.setItem(key, JSON.stringify(this.store.getState()))
      } catch (error) {
        this.store.setState(previousState)
        throw error
      }
    })
  }
}
