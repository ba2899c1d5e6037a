import { NativeModules } from 'react-native'
import {
  type Billing,
  BillingError,
  type Entitlement,
  PLANS,
  type Product,
  type PurchaseResult,
} from '@/services/Billing'
import type { NetworkMonitor } from '@/services/NetworkMonitor'
import { getErrorCode } from '../getErrorCode'
import { selectEntitlement } from './selectEntitlement'
import type { StoreKitModule } from './StoreKitModule'

const PRODUCT_IDS = PLANS.map((plan) => plan.productId)

function throwBillingError(cause: unknown): never {
  if (cause instanceof BillingError) throw cause
  const code = getErrorCode(cause)
  const isKnownCode = code === 'offline' || code === 'unavailable'
  throw new BillingError(isKnownCode ? code : 'failed', { cause })
}

export function createStoreKitBilling(networkMonitor: NetworkMonitor): Billing {
  const storeKit: StoreKitModule = NativeModules.StoreKitModule
  let isOffline = false
  networkMonitor.subscribe((isOnline) => {
    isOffline = !isOnline
  })

  async function getProducts(): Promise<Product[]> {
    const storeProducts = await storeKit.getProducts(PRODUCT_IDS)
    const products = PLANS.flatMap((plan) =>
      storeProducts
        .filter(({ productId }) => productId === plan.productId)
        .map((storeProduct) => ({ ...plan, ...storeProduct }))
    )
    if (products.length === 0) {
      throw new BillingError(isOffline ? 'offline' : 'unavailable')
    }
    return products
  }

  async function purchaseProduct(productId: string): Promise<PurchaseResult> {
    try {
      const result = await storeKit.purchaseProduct(productId)
      if (result.status === 'pending') return result
      // The current transactions can lag behind a purchase.
      return {
        status: 'purchased',
        entitlement: selectEntitlement([result.transaction]),
      }
    } catch (error) {
      if (getErrorCode(error) === 'cancelled') return { status: 'cancelled' }
      throw error
    }
  }

  async function getCurrentEntitlement(): Promise<Entitlement> {
    const entitlement = selectEntitlement(
      await storeKit.getCurrentTransactions()
    )
    if (entitlement.tier === 'free') {
      // The cache may lack a renewal, so it proves the free tier only while the
      // App Store answers a request.
      await storeKit.getProducts(PRODUCT_IDS)
      if (isOffline) throw new BillingError('offline')
    }
    return entitlement
  }

  async function restorePurchases(): Promise<Entitlement> {
    try {
      await storeKit.syncTransactions()
    } catch (error) {
      if (getErrorCode(error) !== 'cancelled') throw error
    }
    return getCurrentEntitlement()
  }

  return {
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    getProducts: () => getProducts().catch(throwBillingError),
    purchaseProduct: (productId) =>
      purchaseProduct(productId).catch(throwBillingError),
    restorePurchases: () => restorePurchases().catch(throwBillingError),
    getCurrentEntitlement: () =>
      getCurrentEntitlement().catch(throwBillingError),
  }
}
