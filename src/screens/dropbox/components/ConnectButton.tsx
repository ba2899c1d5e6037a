import { t } from 'i18next'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { AppButton } from '@/components/AppButton'
import { PaddedStack } from '@/components/PaddedStack'
import { useFeatures } from '@/features/useFeatures'

export function ConnectButton(): ReactNode {
  const { dropbox } = useFeatures()
  const { operation } = useStore(dropbox.activityStore)
  const isConnecting = operation === 'connecting'

  return (
    <PaddedStack>
      <AppButton
        label={t(isConnecting ? 'dropbox.connecting' : 'dropbox.connect')}
        isBusy={isConnecting}
        onPress={() => dropbox.connectAccount()}
      />
    </PaddedStack>
  )
}
