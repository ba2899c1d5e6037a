import { isPast } from 'date-fns/isPast'
import { t } from 'i18next'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { CardGroup } from '@/components/CardGroup'
import { CardRow } from '@/components/CardRow'
import { NavigationRow } from '@/components/NavigationRow'
import { PillButton } from '@/components/PillButton'
import {
  useManageSubscriptionAction,
  useRestorePurchases,
} from '@/features/subscription/billingHooks'
import { useFeatures } from '@/features/useFeatures'
import { formatDate } from '@/i18n/formatters'
import { useRootNavigation } from '@/navigation/useRootNavigation'

export function SubscriptionSection(): ReactNode {
  const navigation = useRootNavigation()
  const { tier, expiresAt } = useStore(useFeatures().subscription.store)
  const restoration = useRestorePurchases()
  const manageAction = useManageSubscriptionAction()

  function getStatusText(): string {
    if (expiresAt === null) return t('subscription.freeStatus')
    if (isPast(expiresAt)) return t('subscription.unconfirmed')
    return t('subscription.activeUntil', { date: formatDate(expiresAt) })
  }

  return (
    <CardGroup title={t('subscription.title')}>
      <CardRow
        label={t(`subscription.tiers.${tier}`)}
        description={getStatusText()}
      >
        <PillButton
          label={t('subscription.seePlans')}
          onPress={() => navigation.navigate('Paywall', {})}
        />
      </CardRow>
      {tier !== 'free' && (
        <NavigationRow icon="credit-card" {...manageAction} />
      )}
      <NavigationRow
        icon="history"
        label={t('subscription.restore')}
        isBusy={restoration.isPending}
        onPress={() => restoration.mutate()}
      />
    </CardGroup>
  )
}
