import { addMonths } from 'date-fns/addMonths'
import { type Entitlement, PLANS, type Product } from '@/services/Billing'

const PRICES = {
  five: { monthly: 2.99, yearly: 19.99 },
  unlimited: { monthly: 4.99, yearly: 32.99 },
}
const MONTH_COUNTS = { monthly: 1, yearly: 12 }

export const SAMPLE_PRODUCTS: Product[] = PLANS.map((plan) => {
  const price = PRICES[plan.tier][plan.period]
  return { ...plan, price, displayPrice: `$${price}` }
})

/** Returns what buying `productId` now would grant. */
export function createEntitlement(productId: string): Entitlement {
  const plan = PLANS.find((candidate) => candidate.productId === productId)
  if (!plan) throw new RangeError(`productId ${productId} is not in PLANS`)

  const expiresAt = addMonths(Date.now(), MONTH_COUNTS[plan.period]).getTime()
  return { tier: plan.tier, productId, expiresAt }
}
