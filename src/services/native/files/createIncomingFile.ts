import {
  copyFile,
  readFile,
  stat,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs'
import { fromBase64 } from '@exodus/bytes/base64.js'
import uuid from 'react-native-uuid'
import { FileTooLargeError, type IncomingFile } from '@/services/FileTransfer'
import { deleteTemporaryPath } from './deleteTemporaryPath'

export type FileReference = {
  /** A file URI on iOS; a content URI or a base64 data URI on Android. */
  uri: string
  fileName: string
  /** The size that an Android content provider reports, if any. */
  sizeBytes?: number | null
}

function assertSizeLimit(sizeBytes: number, maxSizeBytes: number): void {
  if (sizeBytes > maxSizeBytes)
    throw new FileTooLargeError(sizeBytes, maxSizeBytes)
}

async function readLocalFile(
  path: string,
  maxSizeBytes: number
): Promise<Uint8Array> {
  const { size } = await stat(path)
  assertSizeLimit(size, maxSizeBytes)
  return fromBase64(await readFile(path, 'base64'))
}

async function readFileUri(
  uri: string,
  maxSizeBytes: number
): Promise<Uint8Array> {
  // The library strips the scheme but does not percent-decode the path.
  const path = decodeURIComponent(uri.slice('file://'.length))
  try {
    return await readLocalFile(path, maxSizeBytes)
  } finally {
    await deleteTemporaryPath(path)
  }
}

async function readContentUri(
  uri: string,
  maxSizeBytes: number
): Promise<Uint8Array> {
  // stat fails on most content URIs, so the true size is read from a copy.
  const copyPath = `${TemporaryDirectoryPath}/import-${uuid.v4()}`
  try {
    await copyFile(uri, copyPath)
    return await readLocalFile(copyPath, maxSizeBytes)
  } finally {
    await deleteTemporaryPath(copyPath)
  }
}

function readDataUri(uri: string, maxSizeBytes: number): Uint8Array {
  const bytes = fromBase64(uri.slice(uri.indexOf(',') + 1))
  assertSizeLimit(bytes.length, maxSizeBytes)
  return bytes
}

export function createIncomingFile({
  uri,
  fileName,
  sizeBytes,
}: FileReference): IncomingFile {
  return {
    fileName,
    async readBytes(maxSizeBytes) {
      if (uri.startsWith('file:')) return readFileUri(uri, maxSizeBytes)
      if (uri.startsWith('data:')) return readDataUri(uri, maxSizeBytes)
      assertSizeLimit(sizeBytes ?? 0, maxSizeBytes)
      return readContentUri(uri, maxSizeBytes)
    },
  }
}
