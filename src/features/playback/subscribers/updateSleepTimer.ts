import type { PlaybackController } from '../PlaybackController'
import type { SleepTimer } from '../SleepTimer'

/** Moves the timer along with the position, and cancels it at the end. */
export function updateSleepTimer(
  controller: PlaybackController,
  sleepTimer: SleepTimer
): void {
  controller.store.subscribe(({ status }) => {
    const cursor = controller.findCursor()
    if (!cursor || status === 'finished') sleepTimer.cancelTimer()
    else sleepTimer.followCurrentRow(cursor.document.rows, cursor.row)
  })
}
