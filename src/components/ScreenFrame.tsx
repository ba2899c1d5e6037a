import type { PropsWithChildren, ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MAX_CONTENT_WIDTH, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

/** Keeps `children` clear of the system bars and the keyboard. */
export function ScreenFrame({ children }: PropsWithChildren): ReactNode {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const safePadding = {
    paddingTop: Math.max(insets.top, spacing.sm),
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, spacing.sm),
    paddingLeft: insets.left,
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { backgroundColor: colors.background }]}
    >
      <View style={[styles.content, safePadding]}>{children}</View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
})
