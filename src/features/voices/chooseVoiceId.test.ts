import { SpeechError } from '@/services/SpeechEngine'
import { createVoice } from '../../../test/support/createVoice'
import { chooseVoiceId } from './chooseVoiceId'

const NETWORK_VOICE = createVoice('network', { requiresNetwork: true })
const OFFLINE_VOICE = createVoice('offline')

it('uses a network voice that the user chose', () => {
  expect(chooseVoiceId([NETWORK_VOICE, OFFLINE_VOICE], 'network')).toBe(
    'network'
  )
})

it('falls back to the system default when the chosen voice is missing', () => {
  expect(chooseVoiceId([OFFLINE_VOICE], 'uninstalled')).toBeNull()
})

it.each([null, 'uninstalled'])(
  'names an offline voice for the choice %s if network voices exist',
  (chosenVoiceId) => {
    expect(chooseVoiceId([NETWORK_VOICE, OFFLINE_VOICE], chosenVoiceId)).toBe(
      'offline'
    )
  }
)

it('has no default when every voice needs the network', () => {
  expect(() => chooseVoiceId([NETWORK_VOICE], null)).toThrow(SpeechError)
})
