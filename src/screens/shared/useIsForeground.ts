import { useEffect, useState } from 'react'
import { useServices } from '@/features/useFeatures'

export function useIsForeground(): boolean {
  const { device } = useServices()
  const [isForeground, setIsForeground] = useState(true)
  useEffect(() => device.subscribeToForeground(setIsForeground), [device])
  return isForeground
}
