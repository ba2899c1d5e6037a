import type {
  StoreKitModule,
  StoreKitTransaction,
} from '@/services/native/billing/StoreKitModule'
import { registerNativeModule } from '../nativeRuntime'

export function buildTransaction(
  overrides: Partial<StoreKitTransaction> = {}
): StoreKitTransaction {
  return {
    productId: 'app.obiter.five.monthly',
    expiresAt: 2000,
    gracePeriodExpiresAt: null,
    isUpgraded: false,
    ...overrides,
  }
}

/** Doubles StoreKitModule.swift for a store account with no subscription. */
export function installStoreKit() {
  const storeKit: StoreKitModule = {
    getProducts: jest.fn(async (productIds) =>
      // StoreKit does not keep the requested order.
      [...productIds]
        .reverse()
        .map((productId) => ({ productId, price: 2.99, displayPrice: '$2.99' }))
    ),
    purchaseProduct: jest.fn(async (productId) => ({
      status: 'purchased',
      transaction: buildTransaction({ productId }),
    })),
    syncTransactions: jest.fn(async () => null),
    getCurrentTransactions: jest.fn(async () => []),
  }
  registerNativeModule('StoreKitModule', storeKit)
  return jest.mocked(storeKit)
}
