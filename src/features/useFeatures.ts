import { createContext, useContext } from 'react'
import type { Services } from '@/services/Services'
import type { Features } from './createFeatures'

export const FeaturesContext = createContext<Features | null>(null)

export function useFeatures(): Features {
  const features = useContext(FeaturesContext)
  if (!features) throw new Error('useFeatures requires a FeaturesContext value')
  return features
}

export function useServices(): Services {
  return useFeatures().services
}
