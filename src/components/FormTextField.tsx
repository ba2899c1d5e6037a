import type { ReactNode } from 'react'
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form'
import { StyleSheet, type TextInputProps, View } from 'react-native'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { AppText } from './AppText'
import { AppTextInput } from './AppTextInput'
import { useAnnouncement } from './useAnnouncement'

type FormTextFieldProps<Values extends FieldValues> = TextInputProps & {
  control: Control<Values>
  name: FieldPath<Values>
  label: string
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  label,
  ...inputProps
}: FormTextFieldProps<Values>): ReactNode {
  const colors = useColors()
  const { field, fieldState } = useController({ control, name })
  useAnnouncement(fieldState.error?.message)
  const inputColors = {
    backgroundColor: colors.surface,
    borderColor: fieldState.error ? colors.error : colors.textMuted,
  }

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSupporting">
        {label}
      </AppText>
      <AppTextInput
        {...inputProps}
        accessibilityLabel={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        style={[styles.input, inputColors]}
      />
      {fieldState.error && (
        <AppText accessibilityRole="alert" variant="caption" color="error">
          {fieldState.error.message}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
  },
})
