import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { FloatingCard } from '@/components/FloatingCard'
import { Icon, type IconName } from '@/components/Icon'
import { ProgressBar } from '@/components/ProgressBar'
import { Touchable } from '@/components/Touchable'
import { joinCaption } from '@/i18n/formatters'
import { spacing } from '@/theme/metrics'

export type BarCaption = {
  text: string
  icon?: IconName
  /** Follows `text`, which is cut short to make room for it. */
  suffix?: string
}

type PlayerBarProps = {
  title: string
  caption: BarCaption
  progressFraction: number
  pressLabel: string
  /** The buttons at the trailing edge. */
  children: ReactNode
  onPress: () => void
}

export function PlayerBar({
  title,
  caption: { text, icon, suffix },
  progressFraction,
  pressLabel,
  children,
  onPress,
}: PlayerBarProps): ReactNode {
  return (
    <FloatingCard>
      <View style={styles.bar}>
        <Touchable
          accessibilityLabel={`${pressLabel}, ${joinCaption([text, suffix])}`}
          onPress={onPress}
          style={styles.summary}
        >
          <AppText variant="rowSection" numberOfLines={1}>
            {title}
          </AppText>
          <View style={styles.caption}>
            {icon && <Icon name={icon} size={14} color="textSupporting" />}
            <AppText
              variant="caption"
              color="textSupporting"
              numberOfLines={suffix ? 1 : 2}
            >
              {text}
            </AppText>
            {suffix !== undefined && (
              <AppText
                variant="caption"
                color="textSupporting"
                style={styles.suffix}
              >
                · {suffix}
              </AppText>
            )}
          </View>
        </Touchable>
        {children}
      </View>
      <ProgressBar fraction={progressFraction} style={styles.progress} />
    </FloatingCard>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  summary: {
    flex: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  suffix: { flexShrink: 0, maxWidth: '88%' },
  progress: { height: 3, borderRadius: 0 },
})
