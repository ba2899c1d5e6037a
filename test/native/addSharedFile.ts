import { randomUUID } from 'node:crypto'
import type { PlatformName } from './nativeRuntime'

/** Builds the URL that IncomingFileIntent.kt passes to Linking. */
export function buildAndroidFileUrl(
  uri: string,
  metadata: { fileName: string; sizeBytes?: number }
) {
  const json = JSON.stringify({ ...metadata, nonce: randomUUID() })
  return `${uri}#${encodeURIComponent(json)}`
}

/** Stores a file as the platform's share action does and returns its URL. */
export function addSharedFile(
  platformName: PlatformName,
  textByPath: Map<string, string>,
  { fileName = 'Torts.txt', text = 'Duty' } = {}
) {
  if (platformName === 'ios') {
    const inboxDirectory = '/private/var/app/Documents/Inbox'
    textByPath.set(`${inboxDirectory}/${fileName}`, text)
    return `file://${inboxDirectory}/${encodeURIComponent(fileName)}`
  }
  const uri = 'content://documents/document/primary%3A42'
  textByPath.set(uri, text)
  return buildAndroidFileUrl(uri, { fileName })
}
