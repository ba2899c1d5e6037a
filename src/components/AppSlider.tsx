import Slider from '@react-native-community/slider'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { MIN_TOUCH_SIZE } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { type NumberRange, snapToRange } from '@/utils/snapToRange'

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
// Slider allocates an array of all its steps on each render.
const MAX_STEP_COUNT = 500

type AppSliderProps = {
  label: string
  value: number
  valueText: string
  range: NumberRange
  /** Receives each value during a drag. */
  onDrag: (value: number) => void
  /** Receives the value that a drag or a screen reader settles on. */
  onCommit: (value: number) => void
}

export function AppSlider({
  label,
  value,
  valueText,
  range,
  onDrag,
  onCommit,
}: AppSliderProps): ReactNode {
  const colors = useColors()

  function handleAccessibilityAction(actionName: string): void {
    const delta = actionName === 'increment' ? range.step : -range.step
    onCommit(snapToRange(value + delta, range))
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        handleAccessibilityAction(nativeEvent.actionName)
      }
      style={styles.container}
    >
      <View aria-hidden>
        <Slider
          tapToSeek
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={Math.max(range.step, (range.max - range.min) / MAX_STEP_COUNT)}
          onValueChange={(rawValue) => onDrag(snapToRange(rawValue, range))}
          onSlidingComplete={(rawValue) =>
            onCommit(snapToRange(rawValue, range))
          }
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  slider: { height: MIN_TOUCH_SIZE },
})
