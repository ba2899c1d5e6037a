import BootSplash from 'react-native-bootsplash'
import type { SplashScreen } from '@/services/SplashScreen'

export function createNativeSplashScreen(): SplashScreen {
  return { hideSplash: () => BootSplash.hide({ fade: true }) }
}
