import type { Features } from '@/features/createFeatures'
import { watchCloudChanges } from './watchCloudChanges'

/**
 * Syncs now, on a change, on coming back online or to the foreground, and when
 * a slot frees up.
 */
export function startAutomaticSync({
  dropbox,
  library,
  services,
  subscription,
}: Features): void {
  let hadFreeSlot = library.canAddOutline()

  function syncIfSlotFreed(): void {
    const hasFreeSlot = library.canAddOutline()
    if (hasFreeSlot && !hadFreeSlot) void dropbox.syncFolder()
    hadFreeSlot = hasFreeSlot
  }

  void dropbox.syncFolder()
  watchCloudChanges(dropbox, services)
  library.store.subscribe(syncIfSlotFreed)
  subscription.store.subscribe(syncIfSlotFreed)
  services.networkMonitor.subscribe((isOnline) => {
    if (isOnline) void dropbox.syncFolder()
  })
  // A request that the system cut off in the background has failed as offline.
  services.device.subscribeToForeground((isForeground) => {
    if (isForeground) void dropbox.syncFolder()
  })
}
