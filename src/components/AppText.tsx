import type { ReactNode } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { type TextVariant, typography } from '@/theme/typography'
import { useColors } from '@/theme/useColors'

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
