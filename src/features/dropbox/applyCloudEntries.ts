import { hasOutlineExtension } from '@/features/import/parseOutlineFile'
import type { CloudEntry, CloudFile } from '@/services/CloudFolder'

// Word creates "~$name.docx" while a document is open; macOS creates "._name".
const TEMPORARY_NAME_PATTERN = /^(~\$|\._)/

function isOutlineFile({ name }: CloudFile): boolean {
  return hasOutlineExtension(name) && !TEMPORARY_NAME_PATTERN.test(name)
}

/** Returns the outline files that exist after `entries`, applied in order. */
export function applyCloudEntries(
  files: CloudFile[],
  entries: CloudEntry[]
): CloudFile[] {
  const filesByPath = new Map(files.map((file) => [file.pathLower, file]))

  function deletePath(pathLower: string): void {
    if (filesByPath.delete(pathLower)) return
    for (const filePath of filesByPath.keys()) {
      if (filePath.startsWith(`${pathLower}/`)) filesByPath.delete(filePath)
    }
  }

  for (const entry of entries) {
    if (entry.type === 'deleted') {
      deletePath(entry.pathLower)
    } else if (isOutlineFile(entry)) {
      // Deleting first keeps the map in the order of the latest changes.
      filesByPath.delete(entry.pathLower)
      filesByPath.set(entry.pathLower, entry)
    }
  }

  // Until the deletion of its old path arrives, a moved file has two paths.
  const filesById = new Map(
    [...filesByPath.values()].map((file) => [file.id, file])
  )
  return [...filesById.values()]
}
