import { useNavigation } from '@react-navigation/native'
import { t } from 'i18next'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics'
import type { LabeledAction } from '@/utils/LabeledAction'
import { AppText } from './AppText'
import type { IconName } from './Icon'
import { IconButton } from './IconButton'

const EXIT_ICONS = {
  back: 'chevron-left',
  close: 'x',
  minimize: 'chevron-down',
} as const

type TopBarProps = {
  title?: string
  exit?: keyof typeof EXIT_ICONS
  actions?: (LabeledAction & { icon: IconName })[]
}

export function TopBar({
  title,
  exit = 'back',
  actions = [],
}: TopBarProps): ReactNode {
  const navigation = useNavigation()
  // Equal side widths keep the title centered.
  const sideWidth = MIN_TOUCH_SIZE * Math.max(1, actions.length)

  return (
    <View style={styles.bar}>
      <View style={[styles.side, { width: sideWidth }]}>
        <IconButton
          icon={EXIT_ICONS[exit]}
          label={t(`common.${exit}`)}
          onPress={() => navigation.goBack()}
        />
      </View>
      {title !== undefined && (
        <AppText
          accessibilityRole="header"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, { width: sideWidth }]}>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
  side: { flexDirection: 'row' },
})
