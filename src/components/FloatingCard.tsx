import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

export function FloatingCard({ style, ...viewProps }: ViewProps): ReactNode {
  const colors = useColors()
  const cardColors = {
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.border,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  }
  return <View {...viewProps} style={[styles.card, cardColors, style]} />
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
})
