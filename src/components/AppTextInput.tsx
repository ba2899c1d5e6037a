import type { ReactNode } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { MIN_TOUCH_SIZE } from '@/theme/metrics'
import { fontFamilies } from '@/theme/typography'
import { useColors } from '@/theme/useColors'

export function AppTextInput({ style, ...props }: TextInputProps): ReactNode {
  const colors = useColors()
  return (
    <TextInput
      cursorColor={colors.primary}
      placeholderTextColor={colors.textSupporting}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  )
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: fontFamilies.sans,
    fontSize: 16,
  },
})
