import type {
  FlashListProps,
  FlashListRef,
  ViewToken,
} from '@shopify/flash-list'
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import type { Row } from '@/features/outlines/Row'
import { findVisibleIndex } from '@/features/outlines/visibleRows'
import type { RowFocus } from '@/navigation/types'
import { useIsForeground } from '@/screens/shared/useIsForeground'

const TARGET_VIEW_POSITION = 0.25
// The rows shown above the target on opening, which give it context.
const LEADING_ROW_COUNT = 2
const MAX_ANIMATED_ROW_COUNT = 40
// The shortest time with which a change is reported after its scroll event.
const VIEWABILITY_CONFIG = { minimumViewTime: 1 }

/** What the list keeps in view: playback, a focused row, or nothing. */
type ScrollMode = 'following' | 'focused' | 'manual'

type RowScrolling = {
  mode: ScrollMode
  startFollowing: () => void
  stopFollowing: () => void
  listProps: Partial<FlashListProps<Row>>
}

function getModeForFocus(focus: RowFocus | undefined): ScrollMode {
  return focus && !focus.shouldFollowPlayback ? 'focused' : 'following'
}

export function useRowScrolling(
  listRef: RefObject<FlashListRef<Row> | null>,
  visibleRows: Row[],
  currentRowIndex: number | undefined,
  focus: RowFocus | undefined
): RowScrolling {
  const isMotionReduced = useReducedMotion()
  const isForeground = useIsForeground()
  const [isLoaded, setIsLoaded] = useState(false)
  const activeScrollCountRef = useRef(0)
  const hasUserScrolledRef = useRef(false)
  // The user's choice of mode holds until the next focus arrives.
  const [choice, setChoice] = useState({ focus, mode: getModeForFocus(focus) })
  const mode = choice.focus === focus ? choice.mode : getModeForFocus(focus)

  const targetRowIndex = {
    following: currentRowIndex,
    focused: focus?.rowIndex,
    manual: undefined,
  }[mode]
  const targetIndex =
    targetRowIndex === undefined
      ? undefined
      : findVisibleIndex(visibleRows, targetRowIndex)
  const [initialScrollIndex] = useState(
    targetIndex && Math.max(0, targetIndex - LEADING_ROW_COUNT)
  )

  useEffect(() => {
    hasUserScrolledRef.current = false
    // Android defers a background scroll, whose late events would count as the user's.
    if (!isForeground) return
    const list = listRef.current
    if (!list || !isLoaded || targetIndex === undefined) return
    const { startIndex, endIndex } = list.computeVisibleIndices()
    if (startIndex < targetIndex && targetIndex < endIndex) return

    const isNearby = Math.abs(targetIndex - startIndex) < MAX_ANIMATED_ROW_COUNT
    activeScrollCountRef.current += 1
    void list
      .scrollToIndex({
        index: targetIndex,
        viewPosition: TARGET_VIEW_POSITION,
        animated: isNearby && !isMotionReduced,
      })
      .finally(() => {
        activeScrollCountRef.current -= 1
      })
  }, [isForeground, isLoaded, isMotionReduced, listRef, targetIndex])

  const startFollowing = useCallback(() => {
    if (mode !== 'following') setChoice({ focus, mode: 'following' })
  }, [focus, mode])
  const stopFollowing = (): void => setChoice({ focus, mode: 'manual' })

  function handleScroll(): void {
    hasUserScrolledRef.current = activeScrollCountRef.current === 0
  }

  // A screen reader or a tap on the status bar scrolls without a drag.
  function handleViewabilityChange(info: { changed: ViewToken<Row>[] }): void {
    const hasTargetLeft = info.changed.some(
      ({ index, isViewable }) => index === targetIndex && !isViewable
    )
    if (hasTargetLeft && hasUserScrolledRef.current) stopFollowing()
  }

  return {
    mode,
    startFollowing,
    stopFollowing,
    listProps: {
      initialScrollIndex,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onLoad: () => setIsLoaded(true),
      onScroll: handleScroll,
      onScrollBeginDrag: stopFollowing,
      onViewableItemsChanged: handleViewabilityChange,
    },
  }
}
