import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/metrics'
import { type NumberRange, snapToRange } from '@/utils/snapToRange'
import { AppSlider } from './AppSlider'
import { AppText } from './AppText'
import { IconButton } from './IconButton'

type SliderRowProps = {
  label: string
  value: number
  valueText: string
  range: NumberRange
  onChange: (value: number) => void
}

export function SliderRow({ onChange, ...props }: SliderRowProps): ReactNode {
  const { label, value, valueText, range } = props

  return (
    <View>
      <View style={styles.labels}>
        <AppText>{label}</AppText>
        <AppText variant="bodyStrong" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          size={20}
          color="textSupporting"
          label={t('common.decrease', { label })}
          disabled={value <= range.min}
          onPress={() => onChange(snapToRange(value - range.step, range))}
        />
        <AppSlider {...props} onDrag={onChange} onCommit={onChange} />
        <IconButton
          icon="plus"
          size={20}
          color="textSupporting"
          label={t('common.increase', { label })}
          disabled={value >= range.max}
          onPress={() => onChange(snapToRange(value + range.step, range))}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  value: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    marginTop: -6,
  },
})
