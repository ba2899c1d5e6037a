import {
  DocumentDirectoryPath,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs'

// iOS copies a picked file to the first directory and a shared one to the second.
const TEMPORARY_DIRECTORIES = [
  TemporaryDirectoryPath,
  `${DocumentDirectoryPath}/Inbox`,
]

/** iOS reports one directory both as /var/… and as /private/var/…. */
function removePrivatePrefix(path: string): string {
  return path.replace(/^\/private\//, '/')
}

/** Deletes `path` unless it is outside the app's temporary directories. */
export async function deleteTemporaryPath(path: string): Promise<void> {
  const isTemporary = TEMPORARY_DIRECTORIES.some((directory) =>
    removePrivatePrefix(path).startsWith(removePrivatePrefix(directory))
  )
  // unlink rejects a missing path, and cleanup must not fail an import.
  if (isTemporary) await unlink(path).catch(() => undefined)
}
