import { createContext, useContext } from 'react'
import { type Colors, lightColors } from './colors'

export const ColorsContext = createContext(lightColors)

export function useColors(): Colors {
  return useContext(ColorsContext)
}
