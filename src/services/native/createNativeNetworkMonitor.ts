import NetInfo from '@react-native-community/netinfo'
import type { NetworkMonitor } from '@/services/NetworkMonitor'

export function createNativeNetworkMonitor(): NetworkMonitor {
  // By default the library polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined
      return NetInfo.addEventListener(({ isConnected }) => {
        // Null means unknown, and a request is the way to find out.
        const isOnline = isConnected ?? true
        // The library also reports changes such as signal strength.
        if (isOnline === wasOnline) return
        wasOnline = isOnline
        listener(isOnline)
      })
    },
  }
}
