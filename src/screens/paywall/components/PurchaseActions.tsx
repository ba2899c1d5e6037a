import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppButton } from '@/components/AppButton'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { TextLink } from '@/components/TextLink'
import {
  getBillingErrorCode,
  useManageSubscriptionAction,
  usePurchaseProduct,
  useRestorePurchases,
} from '@/features/subscription/billingHooks'
import { useRootNavigation } from '@/navigation/useRootNavigation'
import type { Product } from '@/services/Billing'
import { spacing } from '@/theme/metrics'

const LEGAL_ARTICLE_IDS = ['terms', 'privacy'] as const

type PurchaseActionsProps = { product: Product; isCurrent: boolean }

export function PurchaseActions({
  product,
  isCurrent,
}: PurchaseActionsProps): ReactNode {
  const navigation = useRootNavigation()
  const purchase = usePurchaseProduct()
  const restoration = useRestorePurchases()
  const manageAction = useManageSubscriptionAction()
  const buyLabel = t('paywall.buy', {
    price: product.displayPrice,
    period: t(`paywall.perPeriod.${product.period}`),
  })

  return (
    <View style={styles.actions}>
      {purchase.isError && (
        <Banner
          tone="error"
          message={t(
            `paywall.purchaseErrors.${getBillingErrorCode(purchase.error)}`
          )}
        />
      )}
      {purchase.data?.status === 'pending' && (
        <Banner icon="hourglass" message={t('paywall.awaitingApproval')} />
      )}
      {/* The Paywall stays open after a purchase only if the store deferred it. */}
      {purchase.data?.status === 'purchased' && (
        <Banner
          tone="success"
          icon="check"
          message={t('paywall.changeScheduled')}
        />
      )}
      <AppButton
        label={isCurrent ? t('paywall.alreadySubscribed') : buyLabel}
        isBusy={purchase.isPending}
        isDisabled={isCurrent || restoration.isPending}
        onPress={() => purchase.mutate(product.productId)}
      />
      <AppButton
        variant="text"
        label={t('subscription.restore')}
        isBusy={restoration.isPending}
        isDisabled={purchase.isPending}
        onPress={restoration.mutate}
      />
      <AppText variant="caption" color="textSupporting" isCentered>
        {t('paywall.renewalTerms')}
      </AppText>
      <View style={styles.links}>
        {LEGAL_ARTICLE_IDS.map((articleId) => (
          <TextLink
            key={articleId}
            label={t(`articles.${articleId}.title`)}
            onPress={() => navigation.navigate('Article', { articleId })}
          />
        ))}
        <TextLink {...manageAction} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
})
