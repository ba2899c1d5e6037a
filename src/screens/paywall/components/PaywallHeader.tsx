import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/AppText'
import { BookCover } from '@/components/BookCover'
import { useQuota } from '@/features/subscription/useQuota'
import { useFeatures } from '@/features/useFeatures'
import { spacing } from '@/theme/metrics'
import { useIsCompactHeight } from '@/theme/useIsCompactHeight'

type PaywallHeaderProps = { pendingTitle: string | undefined }

export function PaywallHeader({ pendingTitle }: PaywallHeaderProps): ReactNode {
  const { tier } = useStore(useFeatures().subscription.store)
  const { outlineCount, outlineLimit } = useQuota()
  const isCompact = useIsCompactHeight()
  const usage = t(`paywall.usage.${tier}`, { outlineCount, outlineLimit })

  return (
    <View style={styles.header}>
      {!isCompact && (
        <View style={styles.covers}>
          {t('paywall.courses', { returnObjects: true }).map((title, index) => (
            <BookCover key={title} title={title} colorIndex={index} />
          ))}
        </View>
      )}
      <AppText
        accessibilityRole="header"
        variant={isCompact ? 'title' : 'display'}
        isCentered
      >
        {t('paywall.title')}
      </AppText>
      <AppText color="textSupporting" isCentered>
        {pendingTitle === undefined
          ? usage
          : t('paywall.pendingImport', { usage, title: pendingTitle })}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.lg,
  },
  covers: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
})
