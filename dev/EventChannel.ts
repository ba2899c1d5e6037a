import type { Unsubscribe } from '@/utils/Unsubscribe'

/** Delivers simulated system events to a service's subscribers. */
export class EventChannel<Event> {
  private readonly listeners = new Set<(event: Event) => void>()

  readonly subscribe = (listener: (event: Event) => void): Unsubscribe => {
    this.listeners.add(listener)
    return () => {
      this.listeners.delete(listener)
    }
  }

  emitEvent(event: Event): void {
    for (const listener of this.listeners) listener(event)
  }
}
