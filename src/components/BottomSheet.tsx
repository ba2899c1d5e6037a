import { t } from 'i18next'
import { type ReactNode, useEffect } from 'react'
import {
  BackHandler,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import {
  ANIMATION_DURATION_MS,
  MAX_CONTENT_WIDTH,
  radii,
  spacing,
} from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { AppText } from './AppText'
import { Overlay } from './Overlay'

const DISMISS_DISTANCE = 64

type BottomSheetProps = {
  title: string
  subtitle: string
  children: ReactNode
  onDismiss: () => void
}

export function BottomSheet({
  title,
  subtitle,
  children,
  onDismiss,
}: BottomSheetProps): ReactNode {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const dragOffset = useSharedValue(0)
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }))
  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet'
      dragOffset.set(Math.max(0, translationY))
    },
    onDeactivate: () => {
      'worklet'
      if (dragOffset.get() > DISMISS_DISTANCE) scheduleOnRN(onDismiss)
      else dragOffset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }))
    },
  })

  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onDismiss()
        return true
      }
    )
    return () => subscription.remove()
  }, [onDismiss])

  return (
    <Overlay>
      {/* A flattened view would not receive VoiceOver's escape gesture. */}
      <View
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        style={styles.overlay}
      >
        <Animated.View
          entering={FadeIn.duration(ANIMATION_DURATION_MS)}
          exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.backdrop },
          ]}
        >
          <Pressable
            accessibilityRole="button"
            accessibilityLabel={t('common.closeMenu')}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <Animated.View
          entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
          exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
          style={styles.frame}
        >
          <Animated.View
            style={[
              styles.sheet,
              { backgroundColor: colors.surfaceRaised },
              { paddingBottom: insets.bottom + spacing.sm },
              dragStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View style={styles.header}>
                <View
                  style={[styles.handle, { backgroundColor: colors.border }]}
                />
                <AppText
                  accessibilityRole="header"
                  variant="title"
                  numberOfLines={2}
                >
                  {title}
                </AppText>
                <AppText
                  variant="caption"
                  color="textSupporting"
                  numberOfLines={3}
                >
                  {subtitle}
                </AppText>
              </View>
            </GestureDetector>
            <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
          </Animated.View>
        </Animated.View>
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  frame: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, maxHeight: '88%' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { paddingHorizontal: 20, paddingBottom: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    borderRadius: radii.round,
  },
})
