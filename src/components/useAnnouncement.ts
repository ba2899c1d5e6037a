import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has a screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    // A live region would be silent on iOS.
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
