import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'

export function Divider(): ReactNode {
  const colors = useColors()
  return <View style={[styles.line, { backgroundColor: colors.border }]} />
}

/** A divider that is inset by the screen padding. */
export function ListDivider(): ReactNode {
  return (
    <View style={styles.inset}>
      <Divider />
    </View>
  )
}

const styles = StyleSheet.create({
  line: { height: 1 },
  inset: { paddingHorizontal: spacing.lg },
})
