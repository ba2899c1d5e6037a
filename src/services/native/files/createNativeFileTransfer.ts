import { Linking } from 'react-native'
import type { FileTransfer } from '@/services/FileTransfer'
import { createIncomingFile } from './createIncomingFile'
import { parseIncomingFileUrl } from './parseIncomingFileUrl'
import { pickFile } from './pickFile'
import { deleteOutgoingFiles, shareFile } from './shareFile'

export function createNativeFileTransfer(): FileTransfer {
  // getInitialURL() keeps returning a URL after it was delivered.
  const deliveredUrls = new Set<string>()

  void deleteOutgoingFiles()

  return {
    pickFile,
    shareFile,

    subscribeToSharedFiles(listener) {
      let isSubscribed = true

      function deliverUrl(url: string): void {
        deliveredUrls.add(url)
        const fileReference = parseIncomingFileUrl(url)
        if (fileReference) listener(createIncomingFile(fileReference))
      }

      const subscription = Linking.addEventListener('url', ({ url }) =>
        deliverUrl(url)
      )
      void Linking.getInitialURL().then((url) => {
        if (url && isSubscribed && !deliveredUrls.has(url)) deliverUrl(url)
      })

      return () => {
        isSubscribed = false
        subscription.remove()
      }
    },
  }
}
