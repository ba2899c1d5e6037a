import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Touchable } from '@/components/Touchable'
import type { BillingPeriod } from '@/services/Billing'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

const PERIODS: BillingPeriod[] = ['monthly', 'yearly']

type PeriodTabsProps = {
  labels: Record<BillingPeriod, string>
  selectedPeriod: BillingPeriod
  onSelect: (period: BillingPeriod) => void
}

export function PeriodTabs({
  labels,
  selectedPeriod,
  onSelect,
}: PeriodTabsProps): ReactNode {
  const colors = useColors()
  const selectedStyle = {
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.border,
  }

  return (
    <View
      accessibilityRole="tablist"
      style={[styles.tabs, { backgroundColor: colors.surface }]}
    >
      {PERIODS.map((period) => (
        <Touchable
          key={period}
          accessibilityRole="tab"
          aria-selected={period === selectedPeriod}
          onPress={() => onSelect(period)}
          style={[styles.tab, period === selectedPeriod && selectedStyle]}
        >
          <AppText
            variant="bodyStrong"
            color={period === selectedPeriod ? 'text' : 'textSupporting'}
            isCentered
          >
            {labels[period]}
          </AppText>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.button + 2,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
})
