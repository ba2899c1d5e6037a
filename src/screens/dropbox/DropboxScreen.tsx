import { t } from 'i18next'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { ScrollContent } from '@/components/ScrollContent'
import { TopBar } from '@/components/TopBar'
import { useFeatures } from '@/features/useFeatures'
import { Screen } from '@/screens/shared/Screen'
import { AccountCard } from './components/AccountCard'
import { ConnectButton } from './components/ConnectButton'
import { ConnectPrompt } from './components/ConnectPrompt'
import { DisconnectButton } from './components/DisconnectButton'
import { DropboxBanner } from './components/DropboxBanner'
import { FileList } from './components/FileList'

export default function DropboxScreen(): ReactNode {
  const { link, files } = useStore(useFeatures().dropbox.state.store)

  return (
    <Screen footer={!link && <ConnectButton />}>
      <TopBar title={t('dropbox.title')} />
      <ScrollContent>
        <DropboxBanner isExpired={link?.status === 'expired'} />
        {link ? (
          <>
            <AccountCard link={link} />
            <FileList link={link} files={files} />
            <DisconnectButton />
          </>
        ) : (
          <ConnectPrompt />
        )}
      </ScrollContent>
    </Screen>
  )
}
