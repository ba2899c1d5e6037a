import { useStore } from 'zustand'
import { useFeatures } from '@/features/useFeatures'
import type { Settings } from './settings'

export function useSettings(): Settings {
  return useStore(useFeatures().settings.store)
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings, notices } = useFeatures()
  return (changes) => {
    settings.updateState(changes).catch(notices.showSaveFailure)
  }
}
