import { focusManager, onlineManager } from '@tanstack/react-query'
import type { Features } from '@/features/createFeatures'
import { handleAudioEvent } from '@/features/playback/subscribers/handleAudioEvent'

export function subscribeToSystemEvents({
  controller,
  services: { audioSession, device, networkMonitor },
  subscription,
  voices,
}: Features): void {
  audioSession.subscribe((event) => handleAudioEvent(controller, event))
  networkMonitor.subscribe((isOnline) => {
    onlineManager.setOnline(isOnline)
    if (isOnline) void subscription.refreshEntitlement()
  })
  device.subscribeToForeground((isForeground) => {
    if (isForeground) {
      voices.clearCache()
      void subscription.refreshEntitlement()
    }
    focusManager.setFocused(isForeground)
  })
}
