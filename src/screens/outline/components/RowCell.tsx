import { type ComponentProps, type ReactNode, useContext } from 'react'
import { View, type ViewStyle } from 'react-native'
import { MIN_TOUCH_SIZE } from '@/theme/metrics'
import {
  type CollapseTransition,
  CollapseTransitionContext,
} from './CollapseTransitionProvider'

const MAX_SLIDE_ROW_COUNT = 8

type RowCellProps = ComponentProps<typeof View> & { index: number }

function getTransitionStyle(
  { sectionIndex, addedRowCount, progress }: CollapseTransition,
  index: number
): ViewStyle | null {
  if (index <= sectionIndex) return null
  // The exponent keeps an added row faint while the rows below overlap it.
  if (index <= sectionIndex + addedRowCount) return { opacity: progress ** 4 }

  const slideRowCount = Math.min(Math.abs(addedRowCount), MAX_SLIDE_ROW_COUNT)
  const startOffset = -Math.sign(addedRowCount) * slideRowCount * MIN_TOUCH_SIZE
  return { transform: [{ translateY: startOffset * (1 - progress) }] }
}

/**
 * A FlashList cell that slides or fades into its final position. A layout
 * animation would move each recycled cell in from its previous position.
 */
export function RowCell({
  index,
  style,
  ...viewProps
}: RowCellProps): ReactNode {
  const transition = useContext(CollapseTransitionContext)
  return (
    <View
      {...viewProps}
      collapsable={false}
      style={[style, transition && getTransitionStyle(transition, index)]}
    />
  )
}
