import { useIsFocused } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useStore } from 'zustand'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useFeatures } from '@/features/useFeatures'
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics'
import { typography } from '@/theme/typography'

const NOTICE_DURATION_MS = 6000

export function NoticeSnackbar(): ReactNode {
  const { notices } = useFeatures()
  const isFocused = useIsFocused()
  const notice = useStore(notices.store, (state) =>
    isFocused ? state.notice : null
  )

  // Snackbar is a live region, which only Android announces.
  useAnnouncement(Platform.OS === 'ios' ? notice?.message : undefined)

  if (!notice) return null
  return (
    <Snackbar
      key={notice.id}
      visible
      duration={NOTICE_DURATION_MS}
      action={
        notice.action && {
          ...notice.action,
          contentStyle: styles.action,
          labelStyle: typography.bodyStrong,
        }
      }
      onDismiss={() => notices.dismissNotice(notice.id)}
      style={styles.snackbar}
      wrapperStyle={styles.wrapper}
    >
      {notice.message}
    </Snackbar>
  )
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0 },
  snackbar: { marginHorizontal: spacing.md, borderRadius: radii.button },
  action: { minHeight: MIN_TOUCH_SIZE },
})
