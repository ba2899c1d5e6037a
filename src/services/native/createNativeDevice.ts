import { AppState, Linking } from 'react-native'
import type { Device } from '@/services/Device'

export function createNativeDevice(): Device {
  return {
    getLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,

    async openUrl(url) {
      await Linking.openURL(url)
    },

    openAppSettings: () => Linking.openSettings(),

    subscribeToForeground(listener) {
      // iOS reports "inactive" under a system sheet, which is still foreground.
      let wasForeground = AppState.currentState !== 'background'
      const subscription = AppState.addEventListener('change', (appState) => {
        const isForeground = appState !== 'background'
        if (isForeground === wasForeground) return
        wasForeground = isForeground
        listener(isForeground)
      })
      return () => subscription.remove()
    },
  }
}
