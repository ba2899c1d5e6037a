import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ScreenFrame } from '@/components/ScreenFrame'
import { NoticeSnackbar } from './NoticeSnackbar'

type ScreenProps = { children: ReactNode; footer?: ReactNode }

/** A routed screen. Notices appear above `footer` and never cover it. */
export function Screen({ children, footer }: ScreenProps): ReactNode {
  return (
    <ScreenFrame>
      <View style={styles.body}>
        {children}
        <NoticeSnackbar />
      </View>
      {footer}
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1 },
})
