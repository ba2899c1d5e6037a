import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { ANIMATION_DURATION_MS, radii } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number
  style?: StyleProp<ViewStyle>
}

/** Decorative: the text beside it gives screen readers the same value. */
export function ProgressBar({ fraction, style }: ProgressBarProps): ReactNode {
  const colors = useColors()
  const fillWidth = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%`, {
      duration: ANIMATION_DURATION_MS,
    }),
  }))

  return (
    <View style={[styles.bar, { backgroundColor: colors.border }, style]}>
      <Animated.View
        style={[styles.bar, { backgroundColor: colors.primary }, fillWidth]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radii.round },
})
