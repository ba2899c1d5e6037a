import type { Unsubscribe } from '@/utils/Unsubscribe'

export type NetworkMonitor = {
  /** Calls `listener` with the current state and then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe
}
