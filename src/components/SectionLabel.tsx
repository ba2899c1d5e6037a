import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '@/theme/metrics'
import { AppText } from './AppText'

type SectionLabelProps = { text: string }

export function SectionLabel({ text }: SectionLabelProps): ReactNode {
  return (
    <AppText
      accessibilityRole="header"
      variant="captionStrong"
      color="textSupporting"
      style={styles.label}
    >
      {text}
    </AppText>
  )
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
})
