import {
  Lucide,
  type LucideIconName,
} from '@react-native-vector-icons/lucide/static'
import type { ReactNode } from 'react'
import type { ColorName } from '@/theme/colors'
import { useColors } from '@/theme/useColors'

export type IconName = LucideIconName

type IconProps = { name: IconName; size?: number; color?: ColorName }

export function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactNode {
  const colors = useColors()
  return <Lucide aria-hidden name={name} size={size} color={colors[color]} />
}
