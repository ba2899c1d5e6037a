import { useSyncExternalStore } from 'react'
import type { Unsubscribe } from './Unsubscribe'

const POLL_INTERVAL_MS = 250

function subscribeToPolling(listener: () => void): Unsubscribe {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS)
  return () => clearInterval(intervalId)
}

/** Renders again when a value that depends on a clock changes. */
export function usePolledValue<Value extends string | number | null>(
  getValue: () => Value
): Value {
  return useSyncExternalStore(subscribeToPolling, getValue)
}
