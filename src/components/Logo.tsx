import type { ReactNode } from 'react'
import Svg, { G, Path, Rect } from 'react-native-svg'
import { lightColors } from '@/theme/colors'

type LogoProps = { size: number }

/** The logo keeps its light colors in both themes. */
export function Logo({ size }: LogoProps): ReactNode {
  const { primary, onPrimary, wordHighlight } = lightColors
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={primary} />
      <G strokeLinecap="round" strokeLinejoin="round" strokeWidth={5}>
        <Path d="M16 18h32M31 46h11" stroke={onPrimary} />
        <Path d="M31 32h17" stroke={wordHighlight} />
        <Path
          d="M15.5 27.5v9l7.5-4.5z"
          fill={wordHighlight}
          stroke={wordHighlight}
          strokeWidth={3}
        />
      </G>
    </Svg>
  )
}
