import { t } from 'i18next'
import { type ReactNode, useState } from 'react'
import { useStore } from 'zustand'
import { AppButton } from '@/components/AppButton'
import { IconBadge } from '@/components/IconBadge'
import { ScrollContent } from '@/components/ScrollContent'
import { SkeletonList } from '@/components/SkeletonList'
import { StatusMessage } from '@/components/StatusMessage'
import { TopBar } from '@/components/TopBar'
import {
  getBillingErrorCode,
  useProducts,
} from '@/features/subscription/billingHooks'
import { useFeatures } from '@/features/useFeatures'
import type { ScreenProps } from '@/navigation/types'
import { Screen } from '@/screens/shared/Screen'
import { PaywallHeader } from './components/PaywallHeader'
import { PlanPicker } from './components/PlanPicker'
import { StoreFailureView } from './components/StoreFailureView'

export default function PaywallScreen({
  navigation,
  route,
}: ScreenProps<'Paywall'>): ReactNode {
  const { data: products, error, refetch } = useProducts()
  const { tier, productId } = useStore(useFeatures().subscription.store)
  const [initialProductId] = useState(productId)

  function renderContent(): ReactNode {
    // A purchase, a restore and a late approval all change the product.
    if (tier !== 'free' && productId !== initialProductId) {
      return (
        <>
          <StatusMessage
            illustration={<IconBadge icon="check" tone="success" />}
            title={t('paywall.success.title')}
            message={t(`paywall.success.${tier}`)}
          />
          <AppButton
            label={t('paywall.success.continue')}
            onPress={navigation.goBack}
          />
        </>
      )
    }
    if (error && !products) {
      return (
        <StoreFailureView
          errorCode={getBillingErrorCode(error)}
          onRetry={refetch}
          onClose={navigation.goBack}
        />
      )
    }
    return (
      <>
        <PaywallHeader pendingTitle={route.params.pendingTitle} />
        {products ? (
          <PlanPicker products={products} currentProductId={productId} />
        ) : (
          <SkeletonList />
        )}
      </>
    )
  }

  return (
    <Screen>
      <TopBar exit="close" />
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  )
}
