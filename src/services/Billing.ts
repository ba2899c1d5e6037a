export type PaidTier = 'five' | 'unlimited'
export type Tier = 'free' | PaidTier
export type BillingPeriod = 'monthly' | 'yearly'

type Plan = { productId: string; tier: PaidTier; period: BillingPeriod }

/** The subscriptions configured in the store. */
export const PLANS: readonly Plan[] = [
  { productId: 'app.obiter.five.monthly', tier: 'five', period: 'monthly' },
  { productId: 'app.obiter.five.yearly', tier: 'five', period: 'yearly' },
  {
    productId: 'app.obiter.unlimited.monthly',
    tier: 'unlimited',
    period: 'monthly',
  },
  {
    productId: 'app.obiter.unlimited.yearly',
    tier: 'unlimited',
    period: 'yearly',
  },
]

export type Product = Plan & {
  /** Amount in the store's currency. */
  price: number
  /** `price` as the store formats it for the user. */
  displayPrice: string
}

export type Entitlement = {
  tier: Tier
  /** Epoch milliseconds; null on the free tier. */
  expiresAt: number | null
  /** Null on the free tier. */
  productId: string | null
}

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  expiresAt: null,
  productId: null,
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' }

export type BillingErrorCode = 'unavailable' | 'offline' | 'failed'

export class BillingError extends Error {
  readonly code: BillingErrorCode

  constructor(code: BillingErrorCode, options?: ErrorOptions) {
    super(`Billing failed with code ${code}`, options)
    this.name = 'BillingError'
    this.code = code
  }
}

/** Each operation rejects with `BillingError`. */
export type Billing = {
  /** The store page on which the user changes or cancels a subscription. */
  managementUrl: string
  getProducts(): Promise<Product[]>
  purchaseProduct(productId: string): Promise<PurchaseResult>
  restorePurchases(): Promise<Entitlement>
  getCurrentEntitlement(): Promise<Entitlement>
}
