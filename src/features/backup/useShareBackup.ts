import { useMutation, type UseMutationResult } from '@tanstack/react-query'
import { t } from 'i18next'
import { useFeatures } from '@/features/useFeatures'
import { BackupError } from './BackupError'
import { createBackupFile } from './createBackupFile'

export function useShareBackup(): UseMutationResult<void, Error, void> {
  const features = useFeatures()
  return useMutation({
    mutationFn: async () =>
      features.services.fileTransfer.shareFile(
        await createBackupFile(features)
      ),
    onError: (error) =>
      features.notices.showNotice(
        t(
          error instanceof BackupError
            ? 'backup.libraryTooLarge'
            : 'backup.createFailure'
        )
      ),
  })
}
