import type { ReactNode } from 'react'
import Svg, { Path } from 'react-native-svg'
import type { ColorName } from '@/theme/colors'
import { useColors } from '@/theme/useColors'

// The icon font has outlines only.
const PATHS = {
  play: 'M7.5 5v14l11.5-7z',
  pause: 'M6.5 5h2.5v14H6.5zM15 5h2.5v14H15z',
  previous: 'M20 5.5v13L9.5 12zM4 5v14',
  next: 'M4 5.5v13L14.5 12zM20 5v14',
}

type FilledIconProps = {
  name: keyof typeof PATHS
  size?: number
  color?: ColorName
}

export function FilledIcon({
  name,
  size = 24,
  color = 'text',
}: FilledIconProps): ReactNode {
  const colors = useColors()
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={PATHS[name]}
        fill={colors[color]}
        stroke={colors[color]}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  )
}
