import { useMutation } from '@tanstack/react-query'
import { t } from 'i18next'
import type { ReactNode } from 'react'
import { AppButton } from '@/components/AppButton'
import { IconBadge } from '@/components/IconBadge'
import { ScrollContent } from '@/components/ScrollContent'
import { StatusMessage } from '@/components/StatusMessage'
import { TopBar } from '@/components/TopBar'
import { BackupError } from '@/features/backup/BackupError'
import { readBackupFile } from '@/features/backup/readBackupFile'
import { useServices } from '@/features/useFeatures'
import { Screen } from '@/screens/shared/Screen'
import { RestorePreview } from './components/RestorePreview'

export default function RestoreScreen(): ReactNode {
  const { fileTransfer } = useServices()
  const {
    data: backup,
    error,
    isPending,
    mutate,
  } = useMutation({
    mutationFn: async () => {
      const file = await fileTransfer.pickFile()
      return file && readBackupFile(file)
    },
  })
  const errorCode = error instanceof BackupError ? error.code : 'unreadable'

  return (
    <Screen>
      <TopBar title={t('backup.restoreFrom')} />
      {backup ? (
        <RestorePreview backup={backup} />
      ) : (
        <ScrollContent>
          {error ? (
            <StatusMessage
              illustration={<IconBadge icon="file-x" tone="error" />}
              title={t('backup.failureTitle')}
              message={t(`backup.errors.${errorCode}`)}
            />
          ) : (
            <StatusMessage
              illustration={<IconBadge icon="archive-restore" />}
              title={t('backup.intro.title')}
              message={t('backup.intro.message')}
            />
          )}
          <AppButton
            label={t('backup.chooseFile')}
            isBusy={isPending}
            onPress={mutate}
          />
        </ScrollContent>
      )}
    </Screen>
  )
}
