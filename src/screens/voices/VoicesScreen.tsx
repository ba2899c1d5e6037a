import { t } from 'i18next'
import type { ReactNode } from 'react'
import { Banner } from '@/components/Banner'
import { ScrollContent } from '@/components/ScrollContent'
import { SkeletonList } from '@/components/SkeletonList'
import { TopBar } from '@/components/TopBar'
import { useInstallEngineAction } from '@/features/voices/useInstallEngineAction'
import { useVoices } from '@/features/voices/useVoices'
import { Screen } from '@/screens/shared/Screen'
import { SpeechError } from '@/services/SpeechEngine'
import { VoiceList } from './components/VoiceList'

export default function VoicesScreen(): ReactNode {
  const { data: voices, error, refetch } = useVoices()
  const installAction = useInstallEngineAction()

  function renderStatus(): ReactNode {
    if (!error) return <SkeletonList />
    if (error instanceof SpeechError && error.code === 'engineMissing') {
      return (
        <Banner
          message={t('player.errors.engineMissing')}
          action={installAction}
        />
      )
    }
    const retryAction = { label: t('common.tryAgain'), onPress: refetch }
    return <Banner message={t('voices.loadFailure')} action={retryAction} />
  }

  return (
    <Screen>
      <TopBar title={t('voices.title')} />
      {voices ? (
        <VoiceList voices={voices} />
      ) : (
        <ScrollContent>{renderStatus()}</ScrollContent>
      )}
    </Screen>
  )
}
