import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import type { Tone } from '@/theme/colors'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import type { LabeledAction } from '@/utils/LabeledAction'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { TextLink } from './TextLink'
import { useAnnouncement } from './useAnnouncement'

const MAX_INLINE_FONT_SCALE = 1.3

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
  const hasLargeText = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE
  useAnnouncement(message)

  return (
    <View
      style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <View style={[styles.content, !hasLargeText && styles.inlineContent]}>
        <AppText accessibilityRole="alert" color={tone} style={styles.message}>
          {message}
        </AppText>
        {action && <TextLink {...action} color={tone} />}
      </View>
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
  content: { flex: 1, alignItems: 'flex-start' },
  inlineContent: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  message: { paddingVertical: spacing.md, fontSize: 14 },
})
