import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { SectionLabel } from '@/components/SectionLabel'
import { SliderRow } from '@/components/SliderRow'
import { THINKING_RANGE_SEC } from '@/features/settings/settings'
import { useSettings, useUpdateSettings } from '@/features/settings/useSettings'
import { PaceSliders } from '@/screens/shared/PaceSliders'
import { spacing } from '@/theme/metrics'

export function ListeningSection(): ReactNode {
  const settings = useSettings()
  const updateSettings = useUpdateSettings()

  return (
    <View>
      <SectionLabel text={t('settings.listening')} />
      <Card style={styles.card}>
        <PaceSliders
          pace={settings}
          onSpeedChange={(speed) => updateSettings({ speed })}
          onDelayChange={(delaySec) => updateSettings({ delaySec })}
        />
        <SliderRow
          label={t('settings.thinkingTime')}
          value={settings.thinkingSec}
          valueText={t('units.seconds', { seconds: settings.thinkingSec })}
          range={THINKING_RANGE_SEC}
          onChange={(thinkingSec) => updateSettings({ thinkingSec })}
        />
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
})
