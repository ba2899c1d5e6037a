import type { AudioSessionEvent, RemoteCommand } from '@/services/AudioSession'
import type { PlaybackController } from '../PlaybackController'

function handleRemoteCommand(
  controller: PlaybackController,
  command: RemoteCommand
): void {
  switch (command) {
    case 'play':
      return controller.resumePlayback()
    case 'pause':
      return controller.pausePlayback()
    case 'next':
      return controller.skipForward()
    case 'previous':
      return controller.skipBackward()
  }
}

export function handleAudioEvent(
  controller: PlaybackController,
  event: AudioSessionEvent
): void {
  switch (event.type) {
    case 'interruptionBegan':
      return controller.interruptPlayback()
    case 'interruptionEnded':
      if (controller.store.getState().status !== 'interrupted') return
      return event.shouldResume
        ? controller.resumePlayback()
        : controller.pausePlayback()
    case 'outputDisconnected':
      return controller.pausePlayback()
    case 'remoteCommand':
      return handleRemoteCommand(controller, event.command)
  }
}
