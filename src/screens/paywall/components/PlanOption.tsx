import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { RadioIcon } from '@/components/RadioIcon'
import { Touchable } from '@/components/Touchable'
import type { Product } from '@/services/Billing'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

type PlanOptionProps = {
  product: Product
  isSelected: boolean
  isCurrent: boolean
  onSelect: () => void
}

export function PlanOption({
  product: { tier, period, displayPrice },
  isSelected,
  isCurrent,
  onSelect,
}: PlanOptionProps): ReactNode {
  const colors = useColors()
  const optionColors = isSelected
    ? { borderColor: colors.primary, backgroundColor: colors.primaryContainer }
    : { borderColor: colors.border }

  return (
    <Touchable
      accessibilityRole="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, optionColors]}
    >
      <RadioIcon isSelected={isSelected} />
      <View style={styles.details}>
        <View style={styles.line}>
          <AppText variant="heading">{t(`subscription.tiers.${tier}`)}</AppText>
          <AppText variant="heading">{displayPrice}</AppText>
        </View>
        <View style={styles.line}>
          {isCurrent ? (
            <AppText variant="captionStrong" color="success">
              {t('paywall.currentPlan')}
            </AppText>
          ) : (
            <AppText variant="caption" color="textSupporting">
              {t(`paywall.pitches.${tier}`)}
            </AppText>
          )}
          <AppText variant="caption" color="textSupporting">
            {t(`paywall.perPeriod.${period}`)}
          </AppText>
        </View>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 2,
  },
  details: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
})
