import { z } from 'zod'
import { FakeKeyValueStorage } from '../../../test/fakes/FakeKeyValueStorage'
import { PersistedState } from './PersistedState'

let storage: FakeKeyValueStorage

async function loadPace() {
  const pace = new PersistedState({
    storage,
    key: 'pace.v1',
    schema: z.object({ speed: z.number(), delaySec: z.number() }),
    defaultState: { speed: 1, delaySec: 0 },
  })
  await pace.loadState()
  return pace
}

beforeEach(() => {
  storage = new FakeKeyValueStorage()
})

it('stores both of two simultaneous updates', async () => {
  const pace = await loadPace()

  await Promise.all([
    pace.updateState({ speed: 2 }),
    pace.updateState({ delaySec: 3 }),
  ])

  expect((await loadPace()).store.getState()).toEqual({ speed: 2, delaySec: 3 })
})

it.each(['{"speed":', '{"speed":"fast"}', 'null'])(
  'falls back to the default for the stored text %s',
  async (storedText) => {
    await storage.setItem('pace.v1', storedText)

    const pace = await loadPace()

    expect(pace.store.getState()).toEqual({ speed: 1, delaySec: 0 })
  }
)

it('rejects and rolls back an update that cannot be written', async () => {
  const pace = await loadPace()
  storage.isDiskFull = true

  await expect(pace.updateState({ speed: 2 })).rejects.toThrow('write failure')

  expect(pace.store.getState().speed).toBe(1)
})
