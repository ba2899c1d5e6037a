import { createContext, type ReactNode, useEffect, useState } from 'react'
import { Easing } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import type { Row } from '@/features/outlines/Row'
import { ANIMATION_DURATION_MS } from '@/theme/metrics'
import { type CollapseChange, findCollapseChange } from '../findCollapseChange'

const easeOut = Easing.out(Easing.cubic)

export type CollapseTransition = CollapseChange & {
  /** From 0 to 1. */
  progress: number
}

export const CollapseTransitionContext =
  createContext<CollapseTransition | null>(null)

type CollapseTransitionProviderProps = {
  visibleRows: Row[]
  children: ReactNode
}

/**
 * Provides each frame of the transition after a section collapses or expands.
 * The frames are React state, because an interrupted native animation would
 * leave its last value on a recycled view.
 */
export function CollapseTransitionProvider({
  visibleRows,
  children,
}: CollapseTransitionProviderProps): ReactNode {
  const isMotionReduced = useReducedMotion()
  const [previousRows, setPreviousRows] = useState(visibleRows)
  const [change, setChange] = useState<CollapseChange | null>(null)
  const [progress, setProgress] = useState(0)

  // Set during render, so that the first frame commits with the new rows.
  if (!isMotionReduced && visibleRows.length !== previousRows.length) {
    setPreviousRows(visibleRows)
    setChange(findCollapseChange(previousRows, visibleRows))
    setProgress(0)
  }

  useEffect(() => {
    if (!change) return
    const startTimeMs = Date.now()
    let frameId = requestAnimationFrame(function renderFrame() {
      const elapsedMs = Date.now() - startTimeMs
      if (elapsedMs >= ANIMATION_DURATION_MS) return setChange(null)
      setProgress(easeOut(elapsedMs / ANIMATION_DURATION_MS))
      frameId = requestAnimationFrame(renderFrame)
    })
    return () => cancelAnimationFrame(frameId)
  }, [change])

  return (
    <CollapseTransitionContext value={change && { ...change, progress }}>
      {children}
    </CollapseTransitionContext>
  )
}
