import { type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { ColorName } from '@/theme/colors'
import { ANIMATION_DURATION_MS, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

const ACTIVATION_DISTANCE = 12
const TRIGGER_DISTANCE = 72
const MAX_DISTANCE = 116
// The system's back gesture starts at the left edge.
const HIT_SLOP = { left: -24 }

type ActionAppearance = { icon: IconName; label: string; fill: ColorName }

type SwipeActionProps = ActionAppearance & {
  direction: 'left' | 'right'
  testID: string
  children: ReactNode
  /** Called when the drag crosses the distance that triggers the action. */
  onThreshold: () => void
  onTrigger: () => void
}

/** Triggers one action when `children` is dragged sideways and released. */
export function SwipeAction({
  direction,
  icon,
  label,
  fill,
  testID,
  children,
  onThreshold,
  onTrigger,
}: SwipeActionProps): ReactNode {
  const colors = useColors()
  const sign = direction === 'right' ? 1 : -1
  const distance = useSharedValue(0)
  // Fixed when a drag starts, because triggering the action changes the props.
  const [appearance, setAppearance] = useState<ActionAppearance | null>(null)

  const gesture = usePanGesture({
    testID,
    activeOffsetX: sign * ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    hitSlop: HIT_SLOP,
    onActivate: () => {
      'worklet'
      scheduleOnRN(setAppearance, { icon, label, fill })
    },
    onUpdate: ({ translationX }) => {
      'worklet'
      const wasPastThreshold = distance.get() >= TRIGGER_DISTANCE
      distance.set(Math.min(MAX_DISTANCE, Math.max(0, sign * translationX)))
      if (!wasPastThreshold && distance.get() >= TRIGGER_DISTANCE) {
        scheduleOnRN(onThreshold)
      }
    },
    onDeactivate: ({ canceled }) => {
      'worklet'
      if (!canceled && distance.get() >= TRIGGER_DISTANCE) {
        scheduleOnRN(onTrigger)
      }
      distance.set(withTiming(0, { duration: ANIMATION_DURATION_MS }))
    },
  })
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: sign * distance.get() }],
  }))

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.container}>
        <Animated.View style={contentStyle}>
          {appearance && (
            <View
              aria-hidden
              style={[
                styles.action,
                styles[direction],
                { backgroundColor: colors[appearance.fill] },
              ]}
            >
              <Icon name={appearance.icon} size={18} color="onPrimary" />
              <AppText
                variant="captionStrong"
                color="onPrimary"
                maxFontSizeMultiplier={1.3}
              >
                {appearance.label}
              </AppText>
            </View>
          )}
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MAX_DISTANCE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  right: { left: -MAX_DISTANCE },
  left: { right: -MAX_DISTANCE },
})
