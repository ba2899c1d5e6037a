import type { BillingPeriod, PaidTier, Product } from '@/services/Billing'

export function findProduct(
  products: Product[],
  tier: PaidTier,
  period: BillingPeriod
): Product | undefined {
  return products.find(
    (product) => product.tier === tier && product.period === period
  )
}

/** Returns the percentage saved against twelve months, rounded down. */
export function calculateYearlySaving(
  products: Product[],
  tier: PaidTier
): number {
  const monthly = findProduct(products, tier, 'monthly')
  const yearly = findProduct(products, tier, 'yearly')
  if (!monthly || !yearly) return 0

  const twelveMonthPrice = 12 * monthly.price
  const percentage =
    (100 * (twelveMonthPrice - yearly.price)) / twelveMonthPrice
  return Math.max(0, Math.floor(percentage))
}
