import type { Outline } from '@/features/outlines/Outline'
import { compareRecency } from '@/features/subscription/quota'
import type { BackupOutline } from './backupSchema'

export type RestoreItem = {
  status: 'new' | 'existing' | 'locked'
  outline: BackupOutline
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
  const currentById = new Map(
    currentOutlines.map((outline) => [outline.id, outline])
  )
  const freeSlotCount = Math.max(0, outlineLimit - currentOutlines.length)
  const lockedOutlines = backupOutlines
    .filter(({ id }) => !currentById.has(id))
    .sort(compareRecency)
    .slice(freeSlotCount)
  const earliestCreatedAt = Math.min(
    ...[...backupOutlines, ...currentOutlines].map(({ createdAt }) => createdAt)
  )

  return backupOutlines.map((outline) => {
    const current = currentById.get(outline.id)
    if (current) {
      const { createdAt, lastPlayedAt } = current
      return {
        status: 'existing',
        outline: { ...outline, createdAt, lastPlayedAt },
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
