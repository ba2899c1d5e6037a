import { getOversizeErrorCode } from '@/features/import/getOversizeErrorCode'
import { MAX_FILE_SIZE_BYTES } from '@/features/import/importLimits'
import { OutlineParseError } from '@/features/import/OutlineParseError'
import { parseOutlineFile } from '@/features/import/parseOutlineFile'
import type {
  DropboxOrigin,
  OutlineRevision,
} from '@/features/outlines/createDocument'
import type { Outline } from '@/features/outlines/Outline'
import type { OutlineLibrary } from '@/features/outlines/OutlineLibrary'
import { QuotaExceededError } from '@/features/subscription/quota'
import { type CloudFolder, CloudFolderError } from '@/services/CloudFolder'
import type { TrackedFile } from './dropboxState'
import { findLinkedOutline, getFileStatus } from './getFileStatus'
import { linkOutline } from './linkOutline'

type SyncDependencies = { cloudFolder: CloudFolder; library: OutlineLibrary }

function getDropboxOrigin(file: TrackedFile): DropboxOrigin {
  return {
    source: 'dropbox',
    dropboxFileId: file.id,
    dropboxPath: file.path,
    dropboxRev: file.revision,
    isRemovedInDropbox: false,
  }
}

async function downloadRevision(
  cloudFolder: CloudFolder,
  file: TrackedFile
): Promise<OutlineRevision> {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new OutlineParseError(getOversizeErrorCode(file.name))
  }
  const bytes = await cloudFolder.download(file.path)
  return {
    ...(await parseOutlineFile({ fileName: file.name, bytes })),
    fileName: file.name,
    hasCustomTitle: false,
    dropboxOrigin: getDropboxOrigin(file),
  }
}

async function importRevision(
  { cloudFolder, library }: SyncDependencies,
  file: TrackedFile
): Promise<TrackedFile> {
  const revision = await downloadRevision(cloudFolder, file)
  if (file.outlineId === null) {
    return { ...file, outlineId: (await library.addOutline(revision)).id }
  }
  try {
    const merge = await library.applyRevision(file.outlineId, revision)
    return { ...file, changedRowCount: merge.changedRowCount }
  } catch (error) {
    // The user may have deleted the outline during the download.
    if (!findLinkedOutline(library.getOutlines(), file)) return file
    throw error
  }
}

/** Records an error that concerns `file` alone, and rethrows any other. */
function recordFileError(file: TrackedFile, error: unknown): TrackedFile {
  if (error instanceof QuotaExceededError) return file
  if (error instanceof OutlineParseError) {
    const { code, lineNumber } = error
    return { ...file, failure: { code, lineNumber } }
  }
  if (error instanceof CloudFolderError && error.code === 'serverError') {
    return { ...file, failure: { code: 'downloadFailed' } }
  }
  throw error
}

async function updateLocation(
  library: OutlineLibrary,
  outline: Outline,
  file: TrackedFile
): Promise<void> {
  const isCurrent =
    outline.dropboxFileId === file.id &&
    outline.dropboxPath === file.path &&
    outline.isRemovedInDropbox === file.isRemoved
  if (isCurrent) return
  await library.updateOutline(outline.id, {
    fileName: file.name,
    dropboxFileId: file.id,
    dropboxPath: file.path,
    isRemovedInDropbox: file.isRemoved,
  })
}

/** Brings the outline of `trackedFile` up to date. It is safe to repeat. */
export async function syncFile(
  dependencies: SyncDependencies,
  trackedFile: TrackedFile
): Promise<TrackedFile> {
  const { library } = dependencies
  const { failure } = trackedFile
  const outline = findLinkedOutline(library.getOutlines(), trackedFile)
  const file = {
    ...linkOutline(library.getOutlines(), trackedFile),
    // A download is tried again; a parse error stands until the file changes.
    failure: failure?.code === 'downloadFailed' ? null : failure,
  }

  if (outline) await updateLocation(library, outline, file)
  if (getFileStatus(file, outline, library.canAddOutline()) !== 'pending') {
    return file
  }
  return importRevision(dependencies, file).catch((error) =>
    recordFileError(file, error)
  )
}
