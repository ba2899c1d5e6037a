import { t } from 'i18next'
import type { ReactNode } from 'react'
import { Banner } from '@/components/Banner'
import { PaddedStack } from '@/components/PaddedStack'
import type { PlaybackErrorCode } from '@/features/playback/PlaybackState'
import { useFeatures } from '@/features/useFeatures'
import { useInstallEngineAction } from '@/features/voices/useInstallEngineAction'

type PlaybackFailureBannerProps = { errorCode: PlaybackErrorCode }

export function PlaybackFailureBanner({
  errorCode,
}: PlaybackFailureBannerProps): ReactNode {
  const { controller } = useFeatures()
  const installAction = useInstallEngineAction()
  const retryAction = {
    label: t('player.retry'),
    onPress: () => controller.resumePlayback(),
  }

  return (
    <PaddedStack>
      <Banner
        tone="error"
        message={t(`player.errors.${errorCode}`)}
        action={errorCode === 'engineMissing' ? installAction : retryAction}
      />
    </PaddedStack>
  )
}
