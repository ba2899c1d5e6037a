import { Platform } from 'react-native'
import {
  type PlaybackControlName,
  PlaybackNotificationManager,
} from 'react-native-audio-api'
import type { NowPlayingInfo } from '@/services/AudioSession'

const USED_CONTROLS: PlaybackControlName[] = [
  'play',
  'pause',
  'previousTrack',
  'nextTrack',
]
const UNUSED_CONTROLS: PlaybackControlName[] = [
  'skipBackward',
  'skipForward',
  'seekTo',
]

/** iOS starts with all controls. Android starts each notification with none. */
async function configureControls(): Promise<void> {
  if (Platform.OS === 'ios') {
    for (const control of UNUSED_CONTROLS) {
      await PlaybackNotificationManager.enableControl(control, false)
    }
  } else {
    for (const control of USED_CONTROLS) {
      await PlaybackNotificationManager.enableControl(control, true)
    }
  }
}

/** On Android the notification also starts the foreground service. */
export async function showNowPlaying({
  title,
  subtitle,
  isPlaying,
}: NowPlayingInfo): Promise<void> {
  const wasShown = await PlaybackNotificationManager.isActive()
  await PlaybackNotificationManager.show({
    title,
    artist: subtitle,
    state: isPlaying ? 'playing' : 'paused',
    speed: isPlaying ? 1 : 0,
  })
  if (!wasShown) await configureControls()
}

export async function hideNowPlaying(): Promise<void> {
  // iOS rejects hide() before the first show().
  if (await PlaybackNotificationManager.isActive()) {
    await PlaybackNotificationManager.hide()
  }
}
