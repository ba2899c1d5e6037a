import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/metrics'
import { AppText } from './AppText'
import { useAnnouncement } from './useAnnouncement'

type StatusMessageProps = {
  illustration: ReactNode
  title: string
  message: string
  children?: ReactNode
}

/** The centered content of an empty, loading, error or success state. */
export function StatusMessage({
  illustration,
  title,
  message,
  children,
}: StatusMessageProps): ReactNode {
  useAnnouncement(title)

  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText accessibilityRole="header" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSupporting" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xl,
  },
  illustration: { alignItems: 'center', paddingVertical: spacing.sm },
  message: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
})
