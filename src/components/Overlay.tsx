import { useIsFocused } from '@react-navigation/native'
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

const SetOverlayCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null)

/** Hides `children` from screen readers while an `Overlay` covers them. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0)
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View
          aria-hidden={overlayCount > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  )
}

/** Renders `children` above every screen. */
export function Overlay({ children }: PropsWithChildren): ReactNode {
  const setOverlayCount = useContext(SetOverlayCountContext)
  // A shared file can open another screen above the one that owns `children`.
  const isFocused = useIsFocused()

  useEffect(() => {
    if (!isFocused) return
    setOverlayCount?.((count) => count + 1)
    return () => setOverlayCount?.((count) => count - 1)
  }, [isFocused, setOverlayCount])

  return isFocused && <Portal>{children}</Portal>
}

const styles = StyleSheet.create({
  content: { flex: 1 },
})
