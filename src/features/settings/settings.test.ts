import {
  createFakeServices,
  restartServices,
} from '../../../test/fakes/createFakeServices'
import { describeLibrary } from '../../../test/support/libraryContent'
import { startFeatures } from '../../../test/support/startFeatures'

async function restartWithStoredSettings(storedText: string) {
  const services = await createFakeServices()
  await startFeatures(services, { Torts: ['Duty'] })
  await services.keyValueStorage.setItem('settings.v1', storedText)
  return startFeatures(await restartServices(services))
}

it.each(['{"speed":1.', 'null', '[]', '{}'])(
  'uses the defaults when %s is stored',
  async (storedText) => {
    const { settings } = await restartWithStoredSettings(storedText)

    expect(settings.store.getState()).toEqual({
      speed: 1,
      delaySec: 0.8,
      voiceId: null,
      expandAbbreviations: true,
      isQuizEnabled: false,
      thinkingSec: 4,
    })
  }
)

it('keeps the valid fields beside an invalid one', async () => {
  const { settings } = await restartWithStoredSettings(
    '{"speed":9,"delaySec":2}'
  )

  expect(settings.store.getState()).toMatchObject({ speed: 1, delaySec: 2 })
})

it('leaves the outlines untouched when the settings are corrupt', async () => {
  const { library } = await restartWithStoredSettings('{"speed":1.')

  expect(await describeLibrary(library)).toEqual(['Torts: Duty'])
})
