import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { PillButton } from '@/components/PillButton'
import { useQuota } from '@/features/subscription/useQuota'
import { useRootNavigation } from '@/navigation/useRootNavigation'
import { spacing } from '@/theme/metrics'

export function LibraryHeading(): ReactNode {
  const navigation = useRootNavigation()
  const { outlineCount, outlineLimit } = useQuota()
  const tone = outlineCount > outlineLimit ? 'warning' : 'primary'

  return (
    <View style={styles.heading}>
      <AppText accessibilityRole="header" variant="display">
        {t('library.title')}
      </AppText>
      <PillButton
        label={
          Number.isFinite(outlineLimit)
            ? t('library.quota', { outlineCount, outlineLimit })
            : t('units.outlines', { count: outlineCount })
        }
        color={tone}
        fill={`${tone}Container`}
        onPress={() => navigation.navigate('Paywall', {})}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
  },
})
