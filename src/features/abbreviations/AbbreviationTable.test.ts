import {
  createFakeServices,
  restartServices,
} from '../../../test/fakes/createFakeServices'
import { startFeatures } from '../../../test/support/startFeatures'

const OWN_PAIR = { short: 'ZOD', spoken: 'zone of danger' }

async function createTableFixture() {
  const services = await createFakeServices()
  const { abbreviations: table } = await startFeatures(services)
  return {
    services,
    table,
    getSpokenText: (text: string) =>
      table.store.getState().expandText(text).spokenText,
    getPairs: (short: string) =>
      table.store
        .getState()
        .abbreviations.filter((pair) => pair.short === short),
  }
}

it('stops expanding the old short of an edited built-in pair', async () => {
  const { getPairs, getSpokenText, table } = await createTableFixture()

  await table.savePair(
    { short: 'Dx', spoken: 'defendant' },
    getPairs('D')[0].id
  )

  expect(getSpokenText('Dx sued D')).toBe('defendant sued D')
})

it('keeps an addition, an edit and a deletion after a restart', async () => {
  const { getPairs, services, table } = await createTableFixture()
  await table.savePair(OWN_PAIR)
  await table.savePair(
    { short: 'P', spoken: 'the petitioner' },
    getPairs('P')[0].id
  )
  await table.deletePair(getPairs('D')[0])

  const { abbreviations } = await startFeatures(await restartServices(services))

  const { expandText } = abbreviations.store.getState()
  expect(expandText('D put P in the ZOD').spokenText).toBe(
    'D put the petitioner in the zone of danger'
  )
})

it('restores the built-in pairs and keeps the added ones', async () => {
  const { getPairs, getSpokenText, table } = await createTableFixture()
  await table.savePair(OWN_PAIR)
  await table.savePair(
    { short: 'P', spoken: 'the petitioner' },
    getPairs('P')[0].id
  )
  await table.deletePair(getPairs('D')[0])

  await table.restoreBuiltInPairs()

  expect(getSpokenText('D put P in the ZOD')).toBe(
    'defendant put plaintiff in the zone of danger'
  )
})

it('holds one pair after a double tap on Save', async () => {
  const { getPairs, table } = await createTableFixture()

  await Promise.all([table.savePair(OWN_PAIR), table.savePair(OWN_PAIR)])

  expect(getPairs('ZOD')).toHaveLength(1)
})

it('holds one pair when an undone deletion meets a new pair of its short', async () => {
  const { getPairs, table } = await createTableFixture()
  const [deletedPair] = getPairs('D')
  await table.deletePair(deletedPair)
  await table.savePair({ short: 'D', spoken: 'debtor' })

  await table.savePair(deletedPair, deletedPair.id)

  expect(getPairs('D')).toMatchObject([{ spoken: 'defendant' }])
})

it('stores quotation marks and SQL as text', async () => {
  const { getPairs, table } = await createTableFixture()

  await table.savePair({ short: "');--", spoken: 'DROP TABLE "outlines"' })

  expect(getPairs("');--")).toMatchObject([{ spoken: 'DROP TABLE "outlines"' }])
})
