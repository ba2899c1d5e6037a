import { t } from 'i18next'
import type { ReactNode } from 'react'
import { CardRow } from '@/components/CardRow'
import { Icon, type IconName } from '@/components/Icon'
import { Pill } from '@/components/Pill'
import { Touchable } from '@/components/Touchable'
import type { TrackedFile } from '@/features/dropbox/dropboxState'
import type { FileStatus } from '@/features/dropbox/getFileStatus'
import { useFeatures } from '@/features/useFeatures'
import { useRootNavigation } from '@/navigation/useRootNavigation'
import type { ColorName } from '@/theme/colors'

const STATUS_STYLES: Record<FileStatus, { icon: IconName; color: ColorName }> =
  {
    upToDate: { icon: 'check', color: 'textSupporting' },
    updated: { icon: 'check', color: 'success' },
    pending: { icon: 'clock', color: 'textSupporting' },
    skipped: { icon: 'lock', color: 'warning' },
    failed: { icon: 'circle-alert', color: 'error' },
    removed: { icon: 'cloud-off', color: 'textSupporting' },
    deletedOnPhone: { icon: 'plus', color: 'textSupporting' },
  }

type FileRowProps = {
  file: TrackedFile
  outlineId: string | undefined
  status: FileStatus
}

function formatStatus(
  status: FileStatus,
  { failure, changedRowCount }: TrackedFile
): string {
  if (status === 'updated')
    return t('import.updated', { count: changedRowCount })
  if (status !== 'failed') return t(`dropbox.statuses.${status}`)
  if (!failure || failure.code === 'downloadFailed')
    return t('dropbox.downloadFailed')
  return failure.lineNumber === undefined
    ? t(`import.errors.${failure.code}.cause`)
    : t('dropbox.failedLine', { lineNumber: failure.lineNumber })
}

export function FileRow({ file, outlineId, status }: FileRowProps): ReactNode {
  const navigation = useRootNavigation()
  const { dropbox, notices } = useFeatures()
  const { icon, color } = STATUS_STYLES[status]

  function handlePress(): void {
    if (status === 'deletedOnPhone') {
      void dropbox.importFileAgain(file.id)
    } else if (status === 'skipped') {
      navigation.navigate('Paywall', { pendingTitle: file.name })
    } else if (file.failure && file.failure.code !== 'downloadFailed') {
      notices.showNotice(t(`import.errors.${file.failure.code}.advice`))
    } else if (outlineId && status !== 'failed') {
      navigation.navigate('Outline', { outlineId })
    } else {
      void dropbox.syncFolder()
    }
  }

  return (
    <Touchable onPress={handlePress}>
      <CardRow
        icon="file-text"
        label={file.name}
        description={formatStatus(status, file)}
        descriptionColor={color}
      >
        {status === 'deletedOnPhone' ? (
          <Pill icon={icon} label={t('import.title')} />
        ) : (
          <Icon name={icon} size={18} color={color} />
        )}
      </CardRow>
    </Touchable>
  )
}
