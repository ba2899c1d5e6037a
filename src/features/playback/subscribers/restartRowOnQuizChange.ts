import type { StoreApi } from 'zustand'
import type { Settings } from '@/features/settings/settings'
import type { PlaybackController } from '../PlaybackController'

/** Starts the row again in the new mode, so that speech matches the screen. */
export function restartRowOnQuizChange(
  controller: PlaybackController,
  settingsStore: StoreApi<Settings>
): void {
  settingsStore.subscribe((settings, previous) => {
    if (settings.isQuizEnabled === previous.isQuizEnabled) return
    const { status, position } = controller.store.getState()
    if (position && status !== 'finished') controller.moveToRow(position.row)
  })
}
