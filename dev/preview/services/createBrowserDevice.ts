import type { Device } from '@/services/Device'
import { simulation } from '../simulation'

export function createBrowserDevice(): Device {
  return {
    getLocale: () => navigator.language,
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    openAppSettings: async () => alert('A phone opens its Settings app here.'),
    subscribeToForeground: simulation.foregroundEvents.subscribe,
  }
}
