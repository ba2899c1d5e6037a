import { hasOutlineExtension } from '@/features/import/parseOutlineFile'
import type {
  CloudChanges,
  CloudEntry,
  CloudFile,
} from '@/services/CloudFolder'
import { compareText } from '@/utils/compareText'
import type { TrackedFile } from './dropboxState'

// Word creates "~$name.docx" while a document is open; macOS creates "._name".
const TEMPORARY_NAME_PATTERN = /^(~\$|\._)/

function isOutlineFile({ name }: CloudFile): boolean {
  return hasOutlineExtension(name) && !TEMPORARY_NAME_PATTERN.test(name)
}

function isAtOrBelow(file: CloudFile, pathLower: string): boolean {
  return (
    file.pathLower === pathLower || file.pathLower.startsWith(`${pathLower}/`)
  )
}

function applyEntry(files: CloudFile[], entry: CloudEntry): CloudFile[] {
  const otherFiles = files.filter((file) => !isAtOrBelow(file, entry.pathLower))
  if (entry.type === 'deleted') return otherFiles

  const unmovedFiles = otherFiles.filter(({ id }) => id !== entry.id)
  return isOutlineFile(entry) ? [...unmovedFiles, entry] : unmovedFiles
}

function trackFile(file: CloudFile, previous?: TrackedFile): TrackedFile {
  const { id, name, path, pathLower, revision, sizeBytes } = file
  const isSameRevision = previous?.revision === revision
  return {
    id,
    name,
    path,
    pathLower,
    revision,
    sizeBytes,
    isRemoved: false,
    outlineId: previous?.outlineId ?? null,
    changedRowCount: isSameRevision ? previous.changedRowCount : 0,
    failure: isSameRevision ? previous.failure : null,
  }
}

/** Returns the tracked files after `changes`. Applying them twice is harmless. */
export function applyCloudChanges(
  trackedFiles: TrackedFile[],
  { entries, isReset }: CloudChanges
): TrackedFile[] {
  const knownFiles = isReset
    ? []
    : trackedFiles.filter((file) => !file.isRemoved)
  const currentFiles = entries.reduce<CloudFile[]>(applyEntry, knownFiles)
  const currentIds = new Set(currentFiles.map(({ id }) => id))
  const missingFiles = trackedFiles.filter(({ id }) => !currentIds.has(id))

  const continuedFiles = currentFiles.map((file) => {
    const sameFile = trackedFiles.find(({ id }) => id === file.id)
    // Some editors save by replacing the file, which gives it a new id.
    const replacedFile = missingFiles.find(
      ({ pathLower }) => pathLower === file.pathLower
    )
    return trackFile(
      file,
      sameFile?.outlineId ? sameFile : (replacedFile ?? sameFile)
    )
  })

  const continuedOutlineIds = new Set(
    continuedFiles.map((file) => file.outlineId)
  )
  const removedFiles = missingFiles
    .filter(({ outlineId }) => outlineId && !continuedOutlineIds.has(outlineId))
    .map((file) => ({ ...file, isRemoved: true }))
  return [...continuedFiles, ...removedFiles].sort((left, right) =>
    compareText(left.pathLower, right.pathLower)
  )
}
