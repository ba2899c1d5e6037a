import type { Entitlement } from '@/services/Billing'

const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000

/** Returns whether a cached `entitlement` still holds at the time `nowMs`. */
export function isWithinGracePeriod(
  { expiresAt }: Entitlement,
  nowMs: number
): boolean {
  return expiresAt !== null && nowMs <= expiresAt + GRACE_PERIOD_MS
}
