import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useFeatures } from '@/features/useFeatures'
import { useDeferredStore } from '@/utils/useDeferredStore'
import { findLockedOutlineIds, hasFreeSlot, OUTLINE_LIMITS } from './quota'

type Quota = {
  outlineCount: number
  outlineLimit: number
  canAddOutline: boolean
  lockedOutlineIds: string[]
}

export function useQuota(): Quota {
  const { library, subscription } = useFeatures()
  const outlineLimit = useStore(
    subscription.store,
    ({ tier }) => OUTLINE_LIMITS[tier]
  )
  const outlineCount = useDeferredStore(
    library.store,
    (state) => state.outlines.length
  )
  const lockedOutlineIds = useDeferredStore(
    library.store,
    useShallow(({ outlines }) => findLockedOutlineIds(outlines, outlineLimit))
  )
  const canAddOutline = hasFreeSlot(outlineCount, outlineLimit)
  return { outlineCount, outlineLimit, canAddOutline, lockedOutlineIds }
}
