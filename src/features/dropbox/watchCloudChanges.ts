import type { Services } from '@/services/Services'
import type { DropboxSync } from './DropboxSync'

const RETRY_DELAY_MS = 60_000

/**
 * While the app is in the foreground, syncs when the server signals a change.
 * If the signal or the sync fails, it syncs after a delay instead.
 */
export function watchCloudChanges(
  dropbox: DropboxSync,
  { cloudFolder, device }: Services
): void {
  let isForeground = true
  let abortController = new AbortController()

  function restartWatch(): void {
    abortController.abort()
    abortController = new AbortController()
    const { signal } = abortController
    const { operation, errorCode } = dropbox.activityStore.getState()
    const link = dropbox.findActiveLink()
    if (!link || operation !== null || !isForeground) return

    function startSync(): void {
      if (!signal.aborted) void dropbox.syncFolder()
    }

    function scheduleRetry(): void {
      if (signal.aborted) return
      const timeoutId = setTimeout(startSync, RETRY_DELAY_MS)
      signal.addEventListener('abort', () => clearTimeout(timeoutId))
    }

    if (errorCode !== null || link.cursor === null) return scheduleRetry()
    cloudFolder
      .waitForChange(link.cursor, signal)
      .then(startSync, scheduleRetry)
  }

  dropbox.activityStore.subscribe(restartWatch)
  device.subscribeToForeground((isNowForeground) => {
    isForeground = isNowForeground
    restartWatch()
  })
}
