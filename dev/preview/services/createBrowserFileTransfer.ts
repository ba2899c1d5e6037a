import {
  FileTooLargeError,
  type FileTransfer,
  type IncomingFile,
} from '@/services/FileTransfer'
import { simulation } from '../simulation'

function createIncomingFile(file: File): IncomingFile {
  return {
    fileName: file.name,
    async readBytes(maxSizeBytes) {
      if (file.size > maxSizeBytes)
        throw new FileTooLargeError(file.size, maxSizeBytes)
      return new Uint8Array(await file.arrayBuffer())
    },
  }
}

export function createBrowserFileTransfer(): FileTransfer {
  window.addEventListener('dragover', (event) => event.preventDefault())
  window.addEventListener('drop', (event) => {
    event.preventDefault()
    const file = event.dataTransfer?.files[0]
    if (file) simulation.sharedFiles.emitEvent(file)
  })

  return {
    pickFile: () =>
      new Promise((resolve) => {
        const input = document.createElement('input')
        input.type = 'file'
        input.oncancel = () => resolve(null)
        input.onchange = () => {
          const file = input.files?.[0]
          resolve(file ? createIncomingFile(file) : null)
        }
        input.click()
      }),

    subscribeToSharedFiles: (listener) =>
      simulation.sharedFiles.subscribe((file) =>
        listener(createIncomingFile(file))
      ),

    async shareFile({ fileName, mimeType, text }) {
      const link = document.createElement('a')
      link.download = fileName
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }))
      link.click()
      URL.revokeObjectURL(link.href)
    },
  }
}
