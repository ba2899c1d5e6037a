import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/metrics'

/** A column with the screen padding, for content outside a scroll view. */
export function PaddedStack({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.stack}>{children}</View>
}

const styles = StyleSheet.create({
  stack: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
})
