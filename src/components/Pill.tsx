import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ColorName } from '@/theme/colors'
import { radii, spacing } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'

export type PillProps = {
  label: string
  icon?: IconName
  trailingIcon?: IconName
  color?: ColorName
  fill?: ColorName
}

export function Pill({
  label,
  icon,
  trailingIcon,
  color = 'primary',
  fill = 'primaryContainer',
}: PillProps): ReactNode {
  const colors = useColors()
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText variant="captionStrong" color={color} numberOfLines={1}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </View>
  )
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.round,
  },
})
