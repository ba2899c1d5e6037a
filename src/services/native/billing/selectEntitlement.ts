import {
  type Entitlement,
  FREE_ENTITLEMENT,
  type PaidTier,
  PLANS,
} from '@/services/Billing'
import type { StoreKitTransaction } from './StoreKitModule'

const RANK_BY_TIER: Record<PaidTier, number> = { five: 1, unlimited: 2 }

/** Returns the highest tier that `transactions` grant, with its latest expiry. */
export function selectEntitlement(
  transactions: StoreKitTransaction[]
): Entitlement {
  const entitlements = transactions.flatMap((transaction) => {
    const plan = PLANS.find(
      ({ productId }) => productId === transaction.productId
    )
    if (!plan || transaction.isUpgraded) return []

    const expiresAt = Math.max(
      transaction.expiresAt ?? 0,
      transaction.gracePeriodExpiresAt ?? 0
    )
    return [{ tier: plan.tier, productId: plan.productId, expiresAt }]
  })

  entitlements.sort(
    (first, second) =>
      RANK_BY_TIER[second.tier] - RANK_BY_TIER[first.tier] ||
      second.expiresAt - first.expiresAt
  )
  return entitlements[0] ?? FREE_ENTITLEMENT
}
