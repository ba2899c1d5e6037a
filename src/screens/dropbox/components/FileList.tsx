import { t } from 'i18next'
import type { ReactNode } from 'react'
import { CardGroup } from '@/components/CardGroup'
import { IconBadge } from '@/components/IconBadge'
import { StatusMessage } from '@/components/StatusMessage'
import type { DropboxLink, TrackedFile } from '@/features/dropbox/dropboxState'
import {
  findLinkedOutline,
  getFileStatus,
} from '@/features/dropbox/getFileStatus'
import { useQuota } from '@/features/subscription/useQuota'
import { useFeatures } from '@/features/useFeatures'
import { useDeferredStore } from '@/utils/useDeferredStore'
import { FileRow } from './FileRow'

type FileListProps = { link: DropboxLink; files: TrackedFile[] }

export function FileList({ link, files }: FileListProps): ReactNode {
  const outlines = useDeferredStore(
    useFeatures().library.store,
    (state) => state.outlines
  )
  const { canAddOutline } = useQuota()
  const entries = files
    .map((file) => ({ file, outline: findLinkedOutline(outlines, file) }))
    .filter(({ file, outline }) => outline || !file.isRemoved)

  if (entries.length === 0) {
    return (
      link.lastSyncAt !== null && (
        <StatusMessage
          illustration={<IconBadge icon="folder-open" />}
          title={t('dropbox.empty.title')}
          message={t('dropbox.empty.message', {
            directory: link.directoryLabel,
          })}
        />
      )
    )
  }

  return (
    <CardGroup title={t('dropbox.files')}>
      {entries.map(({ file, outline }) => (
        <FileRow
          key={file.id}
          file={file}
          outlineId={outline?.id}
          status={getFileStatus(file, outline, canAddOutline)}
        />
      ))}
    </CardGroup>
  )
}
