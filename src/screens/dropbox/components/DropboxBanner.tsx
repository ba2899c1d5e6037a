import { t } from 'i18next'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useIsOnline } from '@/api/useIsOnline'
import { Banner } from '@/components/Banner'
import { useFeatures } from '@/features/useFeatures'

type DropboxBannerProps = { isExpired: boolean }

export function DropboxBanner({ isExpired }: DropboxBannerProps): ReactNode {
  const { errorCode } = useStore(useFeatures().dropbox.activityStore)
  const isOnline = useIsOnline()

  if (!isOnline || errorCode === 'offline') {
    return <Banner icon="wifi-off" message={t('dropbox.errors.offline')} />
  }
  if (errorCode) return <Banner message={t(`dropbox.errors.${errorCode}`)} />
  return isExpired && <Banner message={t('dropbox.errors.expired')} />
}
