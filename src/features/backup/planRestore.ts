import type { Outline } from '@/features/outlines/Outline'
import { compareRecency } from '@/features/subscription/quota'
import type { BackupOutline } from './backupSchema'

export type RestoreItem = {
  status: 'new' | 'existing' | 'locked'
  outline: BackupOutline
}

/** A Dropbox file that was synced on a new phone has another outline id. */
function findCurrentOutline(
  currentOutlines: Outline[],
  { id, dropboxFileId }: BackupOutline
): Outline | undefined {
  const sameOutline = currentOutlines.find((outline) => outline.id === id)
  if (sameOutline || dropboxFileId === null) return sameOutline
  return currentOutlines.find(
    (outline) => outline.dropboxFileId === dropboxFileId
  )
}

/**
 * Decides how each outline of a backup arrives. Locks follow the timestamps,
 * so these are set in a way that no playable outline loses its rank.
 */
export function planRestore(
  backupOutlines: BackupOutline[],
  currentOutlines: Outline[],
  outlineLimit: number
): RestoreItem[] {
  const freeSlotCount = Math.max(0, outlineLimit - currentOutlines.length)
  const lockedOutlines = backupOutlines
    .filter((outline) => !findCurrentOutline(currentOutlines, outline))
    .sort(compareRecency)
    .slice(freeSlotCount)
  const earliestCreatedAt = Math.min(
    ...[...backupOutlines, ...currentOutlines].map(({ createdAt }) => createdAt)
  )

  return backupOutlines.map((outline) => {
    const current = findCurrentOutline(currentOutlines, outline)
    if (current) {
      const { id, createdAt, lastPlayedAt } = current
      return {
        status: 'existing',
        outline: { ...outline, id, createdAt, lastPlayedAt },
      }
    }
    if (!lockedOutlines.includes(outline)) return { status: 'new', outline }

    const createdAt = earliestCreatedAt - 1 - lockedOutlines.indexOf(outline)
    return {
      status: 'locked',
      outline: { ...outline, createdAt, lastPlayedAt: null },
    }
  })
}
