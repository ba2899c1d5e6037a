type StoreKitProduct = {
  productId: string
  price: number
  displayPrice: string
}

/** A verified transaction. Dates are epoch milliseconds. */
export type StoreKitTransaction = {
  productId: string
  expiresAt: number | null
  /** Set while the App Store retries a failed renewal payment. */
  gracePeriodExpiresAt: number | null
  /** True when a higher subscription of the same group has replaced it. */
  isUpgraded: boolean
}

type StoreKitPurchaseResult =
  | { status: 'purchased'; transaction: StoreKitTransaction }
  | { status: 'pending' }

/**
 * The interface of ios/Obiter/StoreKitModule.swift. A rejection has the code
 * "cancelled", "offline", "unavailable" or "failed".
 */
export type StoreKitModule = {
  getProducts(productIds: string[]): Promise<StoreKitProduct[]>
  purchaseProduct(productId: string): Promise<StoreKitPurchaseResult>
  /** Asks the user to sign in to the App Store. */
  syncTransactions(): Promise<null>
  /** Reads StoreKit's cache when the App Store is unreachable. */
  getCurrentTransactions(): Promise<StoreKitTransaction[]>
}
