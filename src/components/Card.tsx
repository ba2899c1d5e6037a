import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

type CardProps = ViewProps & { fill?: ColorName }

export function Card({
  fill = 'surface',
  style,
  ...viewProps
}: CardProps): ReactNode {
  const colors = useColors()
  return (
    <View
      {...viewProps}
      style={[styles.card, { backgroundColor: colors[fill] }, style]}
    />
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
})
