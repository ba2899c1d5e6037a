import type { ReactNode } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { type TextVariant, typography } from '@/theme/typography'
import { useColors } from '@/theme/useColors'

// As in the system's own styles, titles grow less than body text does.
const MAX_SCALED_FONT_SIZE = 38

export type AppTextProps = TextProps & {
  variant?: TextVariant
  color?: ColorName
  isCentered?: boolean
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors()
  return (
    <Text
      maxFontSizeMultiplier={
        MAX_SCALED_FONT_SIZE / typography[variant].fontSize
      }
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
  centered: { textAlign: 'center' },
})
