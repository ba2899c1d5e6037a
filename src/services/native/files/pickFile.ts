import { errorCodes, pick, types } from '@react-native-documents/picker'
import type { IncomingFile } from '@/services/FileTransfer'
import { getErrorCode } from '../getErrorCode'
import { createIncomingFile } from './createIncomingFile'
import { getUriFileName } from './getUriFileName'

export async function pickFile(): Promise<IncomingFile | null> {
  try {
    // Providers disagree on the type of .opml, so a filter would disable it.
    const [{ uri, name, size }] = await pick({ type: types.allFiles })
    return createIncomingFile({
      uri,
      fileName: name ?? getUriFileName(uri),
      sizeBytes: size,
    })
  } catch (error) {
    if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) return null
    throw error
  }
}
