import type { ReactNode } from 'react'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import { useColors } from '@/theme/useColors'

type OutlineIllustrationProps = { size: number }

export function OutlineIllustration({
  size,
}: OutlineIllustrationProps): ReactNode {
  const colors = useColors()
  return (
    <Svg width={size} height={size} viewBox="0 0 168 168">
      <Circle cx={83} cy={84} r={82} fill={colors.primaryContainer} />
      <Rect
        x={24}
        y={21}
        width={110}
        height={128}
        rx={12}
        fill={colors.surfaceRaised}
        stroke={colors.border}
      />
      <Rect
        x={24.5}
        y={75}
        width={109}
        height={22}
        fill={colors.rowHighlight}
      />
      <G strokeLinecap="round" strokeWidth={6}>
        <Path d="M39 43h56" stroke={colors.text} />
        <Path d="M51 63h62M63 109h46M51 129h48" stroke={colors.border} />
        <Path d="M63 86h44" stroke={colors.wordHighlight} />
        <Circle cx={141} cy={86} r={26} fill={colors.primary} />
        <Path
          d="M129 82v8M137 75v22M145 80v12M153 83v6"
          stroke={colors.onPrimary}
          strokeWidth={4}
        />
      </G>
    </Svg>
  )
}
