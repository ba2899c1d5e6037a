import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Tone } from '@/theme/colors'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import type { LabeledAction } from '@/utils/LabeledAction'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { TextLink } from './TextLink'

type BannerProps = {
  message: string
  icon?: IconName
  tone?: Tone
  action?: LabeledAction
}

export function Banner({
  message,
  icon = 'triangle-alert',
  tone = 'warning',
  action,
}: BannerProps): ReactNode {
  const colors = useColors()
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <AppText accessibilityRole="alert" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && <TextLink {...action} color={tone} />}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: spacing.md, fontSize: 14 },
})
