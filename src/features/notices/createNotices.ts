import { t } from 'i18next'
import { createStore, type StoreApi } from 'zustand'
import type { LabeledAction } from '@/utils/LabeledAction'

type Notice = { id: number; message: string; action?: LabeledAction }
type NoticeState = { notice: Notice | null }

/** The snackbar's content. A new notice replaces the current one. */
export type Notices = {
  store: StoreApi<NoticeState>
  showNotice: (message: string, action?: LabeledAction) => void
  showSaveFailure: () => void
  showOpenFailure: () => void
  dismissNotice: (noticeId: number) => void
}

export function createNotices(): Notices {
  const store = createStore<NoticeState>(() => ({ notice: null }))
  let lastNoticeId = 0

  function showNotice(message: string, action?: LabeledAction): void {
    lastNoticeId += 1
    store.setState({ notice: { id: lastNoticeId, message, action } })
  }

  return {
    store,
    showNotice,
    showSaveFailure: () => showNotice(t('common.saveFailure')),
    showOpenFailure: () => showNotice(t('common.openFailure')),
    dismissNotice: (noticeId) => {
      if (noticeId === lastNoticeId) store.setState({ notice: null })
    },
  }
}
