import type { Unsubscribe } from '@/utils/Unsubscribe'

export type Device = {
  /** Returns the user's BCP 47 language tag. */
  getLocale(): string
  openUrl(url: string): Promise<void>
  /** Opens the app's page in the system settings. */
  openAppSettings(): Promise<void>
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe
}
