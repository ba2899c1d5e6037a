import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query'
import { t } from 'i18next'
import { useFeatures, useServices } from '@/features/useFeatures'
import {
  BillingError,
  type BillingErrorCode,
  type Entitlement,
  type Product,
  type PurchaseResult,
} from '@/services/Billing'
import type { LabeledAction } from '@/utils/LabeledAction'

export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'failed'
}

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices()
  return useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
  })
}

export function usePurchaseProduct(): UseMutationResult<
  PurchaseResult,
  Error,
  string
> {
  const { subscription } = useFeatures()
  return useMutation({
    mutationFn: (productId) => subscription.purchaseProduct(productId),
  })
}

/** Reports each outcome in a notice. */
export function useRestorePurchases(): UseMutationResult<
  Entitlement,
  Error,
  void
> {
  const { subscription, notices } = useFeatures()
  return useMutation({
    mutationFn: () => subscription.restorePurchases(),
    onSuccess: ({ tier }) =>
      notices.showNotice(t(`subscription.restored.${tier}`)),
    onError: (error) =>
      notices.showNotice(
        t(`subscription.restoreErrors.${getBillingErrorCode(error)}`)
      ),
  })
}

export function useManageSubscriptionAction(): LabeledAction {
  const { notices, services } = useFeatures()
  const { billing, device } = services
  return {
    label: t('subscription.manage'),
    onPress: () =>
      device.openUrl(billing.managementUrl).catch(notices.showOpenFailure),
  }
}
