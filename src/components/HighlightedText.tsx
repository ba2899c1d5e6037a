import type { ReactNode } from 'react'
import { StyleSheet, Text } from 'react-native'
import { spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import type { TextRange } from '@/utils/TextRange'
import { AppText, type AppTextProps } from './AppText'

type HighlightedTextProps = AppTextProps & {
  text: string
  range: TextRange | null
}

export function HighlightedText({
  text,
  range,
  ...textProps
}: HighlightedTextProps): ReactNode {
  const colors = useColors()
  if (!range) return <AppText {...textProps}>{text}</AppText>

  const highlightColors = {
    backgroundColor: colors.wordHighlight,
    color: colors.onWordHighlight,
  }
  return (
    <AppText {...textProps}>
      {text.slice(0, range.start)}
      <Text style={[styles.highlight, highlightColors]} testID="highlight">
        {text.slice(range.start, range.end)}
      </Text>
      {text.slice(range.end)}
    </AppText>
  )
}

const styles = StyleSheet.create({
  highlight: { borderRadius: spacing.xs },
})
