import type { FileReference } from './createIncomingFile'
import { getUriFileName } from './getUriFileName'

/** Returns null for a URL that is not a file, such as the Dropbox redirect. */
export function parseIncomingFileUrl(url: string): FileReference | null {
  if (url.startsWith('file:')) {
    return { uri: url, fileName: getUriFileName(url) }
  }
  if (url.startsWith('content:') || url.startsWith('data:')) {
    // IncomingFileIntent.kt appends this fragment to each such URL.
    const [uri, fragment] = url.split('#')
    const { fileName, sizeBytes } = JSON.parse(decodeURIComponent(fragment))
    return { uri, fileName, sizeBytes }
  }
  return null
}
