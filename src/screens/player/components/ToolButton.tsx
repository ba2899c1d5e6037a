import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { Icon, type IconName } from '@/components/Icon'
import { Touchable, type TouchableProps } from '@/components/Touchable'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { useIsCompactHeight } from '@/theme/useIsCompactHeight'

type ToolButtonProps = TouchableProps & {
  icon: IconName
  label: string
  isActive?: boolean
}

export function ToolButton({
  icon,
  label,
  isActive = false,
  ...touchableProps
}: ToolButtonProps): ReactNode {
  const colors = useColors()
  const isCompact = useIsCompactHeight()
  const color = isActive ? 'primary' : 'textSupporting'

  return (
    <Touchable
      accessibilityLabel={label}
      {...touchableProps}
      style={[
        styles.button,
        isCompact ? styles.stacked : styles.inline,
        isActive && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText
        variant={isCompact ? 'footnote' : 'captionStrong'}
        color={color}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  inline: {
    flexDirection: 'row',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radii.round,
  },
  stacked: {
    flex: 1,
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
})
