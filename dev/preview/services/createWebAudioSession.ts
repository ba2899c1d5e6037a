import type { AudioSession, RemoteCommand } from '@/services/AudioSession'
import { simulation } from '../simulation'
import { playSourceNode } from './playSourceNode'

const MEDIA_ACTIONS: [MediaSessionAction, RemoteCommand][] = [
  ['play', 'play'],
  ['pause', 'pause'],
  ['nexttrack', 'next'],
  ['previoustrack', 'previous'],
]

export function createWebAudioSession(): AudioSession {
  const { mediaSession } = navigator
  const context = new AudioContext()
  void context.suspend()

  for (const [action, command] of MEDIA_ACTIONS) {
    mediaSession.setActionHandler(action, () =>
      simulation.audioEvents.emitEvent({ type: 'remoteCommand', command })
    )
  }

  return {
    activateSession: () => context.resume(),
    suspendSession: () => context.suspend(),
    getClockSec: () => context.currentTime,
    subscribe: simulation.audioEvents.subscribe,

    deactivateSession() {
      mediaSession.metadata = null
      mediaSession.playbackState = 'none'
      return context.suspend()
    },

    async setNowPlaying({ title, subtitle, isPlaying }) {
      mediaSession.metadata = new MediaMetadata({ title, artist: subtitle })
      mediaSession.playbackState = isPlaying ? 'playing' : 'paused'
    },

    waitForDelay(delaySec, signal) {
      const silence = new ConstantSourceNode(context, { offset: 0 })
      const completion = playSourceNode(silence, signal)
      silence.stop(context.currentTime + delaySec)
      return completion
    },
  }
}
