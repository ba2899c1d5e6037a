import type { Outline } from '@/features/outlines/Outline'
import type { TrackedFile } from './dropboxState'

export type FileStatus =
  | 'removed'
  | 'deletedOnPhone'
  | 'failed'
  | 'skipped'
  | 'pending'
  | 'updated'
  | 'upToDate'

/** The file id finds an outline from a backup or from an interrupted sync. */
export function findLinkedOutline(
  outlines: Outline[],
  file: TrackedFile
): Outline | undefined {
  return (
    outlines.find(({ id }) => id === file.outlineId) ??
    outlines.find(({ dropboxFileId }) => dropboxFileId === file.id)
  )
}

export function getFileStatus(
  file: TrackedFile,
  outline: Outline | undefined,
  canAddOutline: boolean
): FileStatus {
  if (file.isRemoved) return 'removed'
  if (!outline && file.outlineId !== null) return 'deletedOnPhone'
  if (file.failure) return 'failed'
  if (!outline) return canAddOutline ? 'pending' : 'skipped'
  if (outline.dropboxRev !== file.revision) return 'pending'
  return file.changedRowCount > 0 ? 'updated' : 'upToDate'
}
