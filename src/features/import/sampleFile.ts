import { utf8fromString } from '@exodus/bytes/utf8.js'
import { SAMPLE_OUTLINE_TEXT } from '@/assets/sampleOutline'
import type { IncomingFile } from '@/services/FileTransfer'

export const SAMPLE_FILE: IncomingFile = {
  fileName: 'Torts.txt',
  readBytes: async () => utf8fromString(SAMPLE_OUTLINE_TEXT),
}
