import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  type Entitlement,
  FREE_ENTITLEMENT,
  type PaidTier,
  type Product,
  type PurchaseResult,
} from '@/services/Billing'
import { createEntitlement, SAMPLE_PRODUCTS } from '../../dev/sampleProducts'

export class FakeBilling implements Billing {
  readonly managementUrl = 'https://store.example/subscriptions'
  entitlement = FREE_ENTITLEMENT
  purchaseStatus: PurchaseResult['status'] = 'purchased'
  /** Makes every operation fail. */
  errorCode: BillingErrorCode | null = null

  async getProducts(): Promise<Product[]> {
    this.throwConfiguredError()
    return SAMPLE_PRODUCTS
  }

  async purchaseProduct(productId: string): Promise<PurchaseResult> {
    this.throwConfiguredError()
    if (this.purchaseStatus !== 'purchased') {
      return { status: this.purchaseStatus }
    }
    this.entitlement = createEntitlement(productId)
    return { status: 'purchased', entitlement: this.entitlement }
  }

  restorePurchases(): Promise<Entitlement> {
    return this.getCurrentEntitlement()
  }

  async getCurrentEntitlement(): Promise<Entitlement> {
    this.throwConfiguredError()
    return this.entitlement
  }

  grantTier(tier: PaidTier): void {
    this.entitlement = createEntitlement(`app.obiter.${tier}.monthly`)
  }

  expireSubscription(): void {
    this.entitlement = FREE_ENTITLEMENT
  }

  private throwConfiguredError(): void {
    if (this.errorCode) throw new BillingError(this.errorCode)
  }
}
