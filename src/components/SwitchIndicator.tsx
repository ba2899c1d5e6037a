import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { ANIMATION_DURATION_MS, radii } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

const THUMB_TRAVEL = 20

type SwitchIndicatorProps = { isOn: boolean }

/** Shows a switch's state. The row around it is the control. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactNode {
  const colors = useColors()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }))

  return (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.primary : colors.textMuted },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: colors.onPrimary },
          thumbStyle,
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.round },
  thumb: { width: 22, height: 22, borderRadius: radii.round },
})
