import type { NetworkMonitor } from '@/services/NetworkMonitor'
import type { Unsubscribe } from '@/utils/Unsubscribe'
import { EventChannel } from '../../dev/EventChannel'

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true
  private readonly changes = new EventChannel<boolean>()

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline)
    return this.changes.subscribe(listener)
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline
    this.changes.emitEvent(isOnline)
  }
}
