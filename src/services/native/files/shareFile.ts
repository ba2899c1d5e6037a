import {
  mkdir,
  TemporaryDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs'
import { Platform } from 'react-native'
import Share from 'react-native-share'
import type { OutgoingFile } from '@/services/FileTransfer'
import { deleteTemporaryPath } from './deleteTemporaryPath'

// TemporaryDirectoryPath ends with a slash only on iOS.
const OUTGOING_DIRECTORY = `${TemporaryDirectoryPath.replace(/\/$/, '')}/outgoing`

export function deleteOutgoingFiles(): Promise<void> {
  return deleteTemporaryPath(OUTGOING_DIRECTORY)
}

export async function shareFile({
  fileName,
  mimeType,
  text,
}: OutgoingFile): Promise<void> {
  await mkdir(OUTGOING_DIRECTORY)
  try {
    await writeFile(`${OUTGOING_DIRECTORY}/${fileName}`, text, 'utf8')
    await Share.open({
      url: `file://${OUTGOING_DIRECTORY}/${encodeURIComponent(fileName)}`,
      type: mimeType,
      failOnCancel: false,
    })
  } finally {
    // Android resolves before the chosen app has read the file, so there it is
    // deleted at the next launch.
    if (Platform.OS === 'ios') await deleteOutgoingFiles()
  }
}
