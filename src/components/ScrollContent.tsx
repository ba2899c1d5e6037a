import type { ReactNode } from 'react'
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native'
import { spacing } from '@/theme/metrics'

/** A screen's padded, scrolling body. */
export function ScrollContent(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
})
