import { Platform } from 'react-native'
import { tts, type TtsEvent, type TtsEventName } from './tts'

export function subscribeToTtsEvents(
  listener: (event: TtsEvent) => void
): void {
  const eventNames: TtsEventName[] = [
    'tts-start',
    'tts-progress',
    'tts-finish',
    'tts-cancel',
  ]
  // iOS logs an error for a subscription to an event that it does not emit.
  if (Platform.OS === 'android') eventNames.push('tts-error')

  for (const name of eventNames) {
    tts.addListener(name, (payload) => listener({ ...payload, name }))
  }
}
