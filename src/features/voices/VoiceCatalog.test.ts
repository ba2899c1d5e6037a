import { createFakeServices } from '../../../test/fakes/createFakeServices'
import { createVoice } from '../../../test/support/createVoice'
import { startFeatures } from '../../../test/support/startFeatures'

it('notices on returning to the app that a voice was uninstalled', async () => {
  const services = await createFakeServices()
  services.speechEngine.voices = [createVoice('ava')]
  const { voices } = await startFeatures(services)
  await voices.resolveVoiceId('ava')

  services.speechEngine.voices = []
  services.device.foregroundEvents.emitEvent(true)

  expect(await voices.resolveVoiceId('ava')).toBeNull()
})

it('uses the system default when the engine cannot list its voices', async () => {
  const services = await createFakeServices()
  jest
    .spyOn(services.speechEngine, 'getVoices')
    .mockRejectedValue(new Error('Simulated failure'))
  const { voices } = await startFeatures(services)

  expect(await voices.resolveVoiceId('ava')).toBeNull()
})
