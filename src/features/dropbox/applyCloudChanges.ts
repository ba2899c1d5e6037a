import type { CloudChanges, CloudFile } from '@/services/CloudFolder'
import { compareText } from '@/utils/compareText'
import { applyCloudEntries } from './applyCloudEntries'
import type { TrackedFile } from './dropboxState'

function trackFile(file: CloudFile, previous?: TrackedFile): TrackedFile {
  const { id, name, path, pathLower, revision, sizeBytes } = file
  // The extension selects the parser, so a rename can end a parse failure.
  const isUnchanged = previous?.revision === revision && previous.name === name
  return {
    id,
    name,
    path,
    pathLower,
    revision,
    sizeBytes,
    isRemoved: false,
    outlineId: previous?.outlineId ?? null,
    changedRowCount: isUnchanged ? previous.changedRowCount : 0,
    failure: isUnchanged ? previous.failure : null,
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
  const currentFiles = applyCloudEntries(knownFiles, entries)
  const currentIds = new Set(currentFiles.map(({ id }) => id))
  const missingFiles = trackedFiles.filter(({ id }) => !currentIds.has(id))
  const trackedById = new Map(trackedFiles.map((file) => [file.id, file]))
  const missingByPath = new Map(
    missingFiles.map((file) => [file.pathLower, file])
  )

  const continuedFiles = currentFiles.map((file) => {
    const sameFile = trackedById.get(file.id)
    // Some editors save by replacing the file, which gives it a new id.
    const replacedFile = missingByPath.get(file.pathLower)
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
