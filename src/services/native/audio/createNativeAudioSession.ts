import { Mutex } from 'async-mutex'
import { AudioContext, AudioManager } from 'react-native-audio-api'
import type { AudioSession } from '@/services/AudioSession'
import { hideNowPlaying, showNowPlaying } from './nowPlaying'
import { subscribeToAudioEvents } from './subscribeToAudioEvents'
import { waitOnAudioClock } from './waitOnAudioClock'

/**
 * A running `AudioContext` outputs silence. That keeps iOS from suspending the
 * app between rows and makes it the target of Android's media buttons.
 */
export function createNativeAudioSession(): AudioSession {
  const mutex = new Mutex()
  let context: AudioContext | undefined

  // Creating the context opens an audio stream, so it waits for the first play.
  function getContext(): AudioContext {
    context ??= new AudioContext()
    return context
  }

  async function activateSession(): Promise<void> {
    // A mixable session would lose the lock-screen controls.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'spokenAudio',
      iosOptions: [],
    })
    // On Android this requests audio focus. A refusal arrives as an interruption.
    AudioManager.observeAudioInterruptions(true)
    await AudioManager.setAudioSessionActivity(true)
    await getContext().resume()
  }

  async function suspendSession(): Promise<void> {
    await context?.suspend()
  }

  async function deactivateSession(): Promise<void> {
    await suspendSession()
    await hideNowPlaying()
    AudioManager.observeAudioInterruptions(false)
    // While speech is still stopping, iOS reports "busy" and deactivates anyway.
    await AudioManager.setAudioSessionActivity(false).catch(() => undefined)
  }

  return {
    activateSession: () => mutex.runExclusive(activateSession),
    suspendSession: () => mutex.runExclusive(suspendSession),
    deactivateSession: () => mutex.runExclusive(deactivateSession),
    setNowPlaying: (info) => mutex.runExclusive(() => showNowPlaying(info)),
    getClockSec: () => context?.currentTime ?? 0,
    waitForDelay: (delaySec, signal) =>
      waitOnAudioClock(getContext(), delaySec, signal),
    subscribe: subscribeToAudioEvents,
  }
}
