import {
  AudioManager,
  type PlaybackNotificationEventName,
  PlaybackNotificationManager,
} from 'react-native-audio-api'
import type { AudioSessionEvent, RemoteCommand } from '@/services/AudioSession'
import type { Unsubscribe } from '@/utils/Unsubscribe'

const REMOTE_COMMANDS: [PlaybackNotificationEventName, RemoteCommand][] = [
  ['playbackNotificationPlay', 'play'],
  ['playbackNotificationPause', 'pause'],
  ['playbackNotificationStop', 'pause'],
  ['playbackNotificationDismissed', 'pause'],
  ['playbackNotificationNextTrack', 'next'],
  ['playbackNotificationPreviousTrack', 'previous'],
]

export function subscribeToAudioEvents(
  listener: (event: AudioSessionEvent) => void
): Unsubscribe {
  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', (event) =>
      listener(
        event.type === 'began'
          ? { type: 'interruptionBegan' }
          : { type: 'interruptionEnded', shouldResume: event.shouldResume }
      )
    ),
    // Speech under a navigation prompt is lost, so it pauses instead of ducking.
    AudioManager.addSystemEventListener('duck', () =>
      listener({ type: 'interruptionBegan' })
    ),
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') {
        listener({ type: 'outputDisconnected' })
      }
    }),
    ...REMOTE_COMMANDS.map(([eventName, command]) =>
      PlaybackNotificationManager.addEventListener(eventName, () =>
        listener({ type: 'remoteCommand', command })
      )
    ),
  ]
  return () => subscriptions.forEach((subscription) => subscription.remove())
}
