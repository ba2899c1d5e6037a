import { t } from 'i18next'
import { type ReactNode, useState } from 'react'
import {
  calculateYearlySaving,
  findProduct,
} from '@/features/subscription/calculateYearlySaving'
import type { BillingPeriod, PaidTier, Product } from '@/services/Billing'
import { PeriodTabs } from './PeriodTabs'
import { PlanOption } from './PlanOption'
import { PurchaseActions } from './PurchaseActions'

type PlanPickerProps = { products: Product[]; currentProductId: string | null }

export function PlanPicker({
  products,
  currentProductId,
}: PlanPickerProps): ReactNode {
  const currentProduct = products.find(
    ({ productId }) => productId === currentProductId
  )
  const [period, setPeriod] = useState<BillingPeriod>(
    currentProduct?.period ?? 'yearly'
  )
  const [tier, setTier] = useState<PaidTier>(
    currentProduct ? 'unlimited' : 'five'
  )
  const selectedProduct = findProduct(products, tier, period)
  const percentage = calculateYearlySaving(products, tier)

  return (
    <>
      <PeriodTabs
        labels={{
          monthly: t('paywall.monthly'),
          yearly:
            percentage > 0
              ? t('paywall.yearlyWithSaving', { percentage })
              : t('paywall.yearly'),
        }}
        selectedPeriod={period}
        onSelect={setPeriod}
      />
      {products
        .filter((product) => product.period === period)
        .map((product) => (
          <PlanOption
            key={product.productId}
            product={product}
            isSelected={product === selectedProduct}
            isCurrent={product === currentProduct}
            onSelect={() => setTier(product.tier)}
          />
        ))}
      {selectedProduct && (
        <PurchaseActions
          product={selectedProduct}
          isCurrent={selectedProduct === currentProduct}
        />
      )}
    </>
  )
}
