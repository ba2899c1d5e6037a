import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Tone } from '@/theme/colors'
import { radii } from '@/theme/metrics'
import { useColors } from '@/theme/useColors'
import { Icon, type IconName } from './Icon'

type IconBadgeProps = { icon: IconName; tone?: Tone; size?: number }

export function IconBadge({
  icon,
  tone = 'primary',
  size = 72,
}: IconBadgeProps): ReactNode {
  const colors = useColors()
  const backgroundColor = colors[`${tone}Container`]
  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={tone} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
})
