import { z } from 'zod'
import { createStore } from 'zustand'
import { PersistedState } from '@/features/storage/PersistedState'
import {
  type Billing,
  type Entitlement,
  FREE_ENTITLEMENT,
  type PurchaseResult,
} from '@/services/Billing'
import type { KeyValueStorage } from '@/services/KeyValueStorage'
import { isWithinGracePeriod } from './isWithinGracePeriod'
import { OUTLINE_LIMITS } from './quota'

const cacheSchema = z.object({
  entitlement: z.object({
    tier: z.enum(['free', 'five', 'unlimited']),
    expiresAt: z.number().nullable(),
    productId: z.string().nullable(),
  }),
  checkedAt: z.number(),
})

/** Holds the entitlement in force: the store's answer, or the cached one. */
export class Subscription {
  readonly store = createStore<Entitlement>(() => FREE_ENTITLEMENT)
  private readonly cache: PersistedState<z.infer<typeof cacheSchema>>
  /** Increases with each check and each answer, to detect an outdated check. */
  private version = 0

  constructor(
    private readonly billing: Billing,
    storage: KeyValueStorage,
    private readonly onSaveFailure: () => void
  ) {
    this.cache = new PersistedState({
      storage,
      key: 'entitlement.v1',
      schema: cacheSchema,
      defaultState: { entitlement: FREE_ENTITLEMENT, checkedAt: 0 },
    })
  }

  getOutlineLimit(): number {
    return OUTLINE_LIMITS[this.store.getState().tier]
  }

  async loadCachedEntitlement(): Promise<void> {
    await this.cache.loadState()
    this.keepWithinGracePeriod(this.cache.store.getState().entitlement)
  }

  async refreshEntitlement(): Promise<void> {
    this.version += 1
    const checkedVersion = this.version
    const current = await this.billing.getCurrentEntitlement().catch(() => null)
    // A purchase or a later check has the newer answer.
    if (this.version !== checkedVersion) return

    if (current) await this.acceptEntitlement(current)
    else this.keepWithinGracePeriod(this.store.getState())
  }

  async purchaseProduct(productId: string): Promise<PurchaseResult> {
    const result = await this.billing.purchaseProduct(productId)
    if (result.status === 'purchased') {
      await this.acceptEntitlement(result.entitlement)
    }
    return result
  }

  async restorePurchases(): Promise<Entitlement> {
    const entitlement = await this.billing.restorePurchases()
    await this.acceptEntitlement(entitlement)
    return entitlement
  }

  private keepWithinGracePeriod(entitlement: Entitlement): void {
    const isValid = isWithinGracePeriod(entitlement, Date.now())
    this.store.setState(isValid ? entitlement : FREE_ENTITLEMENT, true)
  }

  private async acceptEntitlement(entitlement: Entitlement): Promise<void> {
    this.version += 1
    this.store.setState(entitlement, true)
    // A purchase stays in force even when it cannot be cached.
    await this.cache
      .updateState({ entitlement, checkedAt: Date.now() })
      .catch(this.onSaveFailure)
  }
}
