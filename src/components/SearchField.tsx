import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { AppTextInput } from './AppTextInput'
import { Icon } from './Icon'
import { IconButton } from './IconButton'

type SearchFieldProps = {
  label: string
  query: string
  hasAutoFocus?: boolean
  onChange: (query: string) => void
}

export function SearchField({
  label,
  query,
  hasAutoFocus = false,
  onChange,
}: SearchFieldProps): ReactNode {
  const colors = useColors()

  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="search" size={18} color="textSupporting" />
      <AppTextInput
        accessibilityLabel={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoFocus={hasAutoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="circle-x"
          size={18}
          color="textSupporting"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.button,
  },
  input: { flex: 1 },
})
