import type { AxiosInstance } from 'axios'
import type { AudioSession } from './AudioSession'
import type { Billing } from './Billing'
import type { CloudFolder } from './CloudFolder'
import type { Database } from './Database'
import type { Device } from './Device'
import type { FileTransfer } from './FileTransfer'
import type { Haptics } from './Haptics'
import type { KeyValueStorage } from './KeyValueStorage'
import type { NetworkMonitor } from './NetworkMonitor'
import type { SpeechEngine } from './SpeechEngine'
import type { SplashScreen } from './SplashScreen'

/** Everything outside the JS runtime. An entry point passes it to `App`. */
export type Services = {
  apiClient: AxiosInstance
  audioSession: AudioSession
  billing: Billing
  cloudFolder: CloudFolder
  database: Database
  device: Device
  fileTransfer: FileTransfer
  haptics: Haptics
  keyValueStorage: KeyValueStorage
  networkMonitor: NetworkMonitor
  speechEngine: SpeechEngine
  splashScreen: SplashScreen
}
