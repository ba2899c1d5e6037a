import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_HEIGHT = 720

/** Returns true on a short screen, or when large text makes it act like one. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions()
  return height / fontScale < MIN_REGULAR_HEIGHT
}
