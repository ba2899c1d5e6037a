import { createStore } from 'zustand'
import { FileTooLargeError, type IncomingFile } from '@/services/FileTransfer'
import { waitForPaint } from '@/utils/waitForPaint'
import { getOversizeErrorCode } from './getOversizeErrorCode'
import { MAX_FILE_SIZE_BYTES } from './importLimits'
import {
  OutlineParseError,
  type OutlineParseErrorCode,
} from './OutlineParseError'
import {
  type ParsedOutline,
  parseOutlineFile,
  type ParsePhase,
} from './parseOutlineFile'

type ImportPhase = 'reading' | ParsePhase

export type ImportFailure = {
  code: OutlineParseErrorCode | 'unreadable'
  lineNumber?: number
  lineText?: string
}

type ImportProgress =
  | { status: 'loading'; phase: ImportPhase }
  | { status: 'parsed'; parsedOutline: ParsedOutline }
  | { status: 'failed'; failure: ImportFailure }

type ImportState = { status: 'idle' } | ({ fileName: string } & ImportProgress)

function describeFailure(error: unknown, fileName: string): ImportFailure {
  if (error instanceof OutlineParseError) return error
  if (error instanceof FileTooLargeError) {
    return { code: getOversizeErrorCode(fileName) }
  }
  return { code: 'unreadable' }
}

/** Reads and parses the file that the Import screen shows. It saves nothing. */
export class OutlineImport {
  readonly store = createStore<ImportState>(() => ({ status: 'idle' }))
  private abortController = new AbortController()

  async loadFile(file: IncomingFile): Promise<void> {
    this.abortController.abort()
    this.abortController = new AbortController()
    const { signal } = this.abortController
    const { fileName } = file

    const publishProgress = (progress: ImportProgress): void => {
      if (!signal.aborted) this.store.setState({ fileName, ...progress }, true)
    }
    const enterPhase = async (phase: ImportPhase): Promise<void> => {
      publishProgress({ status: 'loading', phase })
      await waitForPaint()
      if (signal.aborted) throw new Error(`Import aborted before ${phase}`)
    }

    try {
      publishProgress({ status: 'loading', phase: 'reading' })
      const bytes = await file.readBytes(MAX_FILE_SIZE_BYTES)
      const parsedOutline = await parseOutlineFile(
        { fileName, bytes },
        { onPhase: enterPhase }
      )
      publishProgress({ status: 'parsed', parsedOutline })
    } catch (error) {
      const failure = describeFailure(error, fileName)
      publishProgress({ status: 'failed', failure })
    }
  }

  discardFile(): void {
    this.abortController.abort()
    this.store.setState({ status: 'idle' }, true)
  }
}
