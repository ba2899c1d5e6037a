import type { OutlineFields } from '@/features/outlines/Outline'
import type { Tier } from '@/services/Billing'

export const OUTLINE_LIMITS: Record<Tier, number> = {
  free: 2,
  five: 5,
  unlimited: Infinity,
}

export class QuotaExceededError extends Error {
  constructor(outlineCount: number, outlineLimit: number) {
    super(
      `outlineCount ${outlineCount} has reached outlineLimit ${outlineLimit}`
    )
    this.name = 'QuotaExceededError'
  }
}

export function hasFreeSlot(
  outlineCount: number,
  outlineLimit: number
): boolean {
  return outlineCount < outlineLimit
}

/** Sorts the most recently played outline first, then the most recently added. */
export function compareRecency(
  left: OutlineFields,
  right: OutlineFields
): number {
  return (
    (right.lastPlayedAt ?? 0) - (left.lastPlayedAt ?? 0) ||
    right.createdAt - left.createdAt
  )
}

export function findLockedOutlineIds(
  outlines: OutlineFields[],
  outlineLimit: number
): string[] {
  if (outlines.length <= outlineLimit) return []
  const rankedOutlines = [...outlines].sort(compareRecency)
  return rankedOutlines.slice(outlineLimit).map(({ id }) => id)
}
