import { t } from 'i18next'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { useColors } from '@/theme/useColors'

type SpinnerProps = { size?: 'small' | 'large' }

/** The native indicator, which keeps turning while the JS thread is busy. */
export function Spinner({ size = 'large' }: SpinnerProps): ReactNode {
  const colors = useColors()
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      size={size}
      color={colors.primary}
    />
  )
}
