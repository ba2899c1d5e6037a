import { useCallback, useSyncExternalStore } from 'react'
import type { StoreApi } from 'zustand'

const pendingListeners = new Set<() => void>()

function notifyPendingListeners(): void {
  const listeners = [...pendingListeners]
  pendingListeners.clear()
  for (const listener of listeners) listener()
}

function notifyOnNextFrame(listener: () => void): void {
  if (pendingListeners.size === 0) requestAnimationFrame(notifyPendingListeners)
  pendingListeners.add(listener)
}

/**
 * Reads a store that playback changes, and renders on the next frame. With
 * `useStore`, each render would run before the next row is spoken and lengthen
 * the pause between rows.
 */
export function useDeferredStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value
): Value {
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribe = store.subscribe(() => notifyOnNextFrame(listener))
      return () => {
        unsubscribe()
        pendingListeners.delete(listener)
      }
    },
    [store]
  )
  return useSyncExternalStore(subscribe, () => selectValue(store.getState()))
}
