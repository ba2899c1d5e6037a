import {
  createNativeError,
  EVENT_EMITTER_METHODS,
  type PlatformName,
  registerNativeModule,
} from '../nativeRuntime'

const DIRECTORIES_BY_PLATFORM = {
  ios: {
    DocumentDirectoryPath: '/var/app/Documents',
    TemporaryDirectoryPath: '/private/var/app/tmp/',
  },
  android: {
    DocumentDirectoryPath: '/data/app.obiter/files',
    TemporaryDirectoryPath: '/data/app.obiter/cache',
  },
}

type PickedDocument = { uri: string; name: string | null; size?: number }
type ShareOptions = { url?: string; urls?: string[]; type: string }

/** Doubles the file system, the document picker and the share sheet. */
export function installFileModules(platformName: PlatformName) {
  /** Keyed by decoded path or by content URI. */
  const textByPath = new Map<string, string>()

  const files = {
    textByPath,
    /** The paths whose content was read or copied. */
    openedPaths: [] as string[],
    /** Null makes the picker report a cancellation. */
    pickedDocument: null as PickedDocument | null,
    pickerTypes: [] as string[],
    sharedFile: null as object | null,
    isShareCancelled: false,
  }

  function getText(path: string) {
    const text = textByPath.get(path)
    if (text === undefined) throw createNativeError('ENOENT')
    return text
  }

  function openFile(path: string) {
    files.openedPaths.push(path)
    return getText(path)
  }

  registerNativeModule('ReactNativeFs', {
    ...EVENT_EMITTER_METHODS,
    getConstants: () => DIRECTORIES_BY_PLATFORM[platformName],
    async mkdir() {},
    async stat(path: string) {
      if (path.startsWith('content:')) throw createNativeError('ENOENT')
      return { size: Buffer.byteLength(getText(path)) }
    },
    readFile: async (path: string) =>
      Buffer.from(openFile(path)).toString('base64'),
    async writeFile(path: string, base64Text: string) {
      textByPath.set(path, Buffer.from(base64Text, 'base64').toString())
    },
    async copyFile(sourcePath: string, destinationPath: string) {
      textByPath.set(destinationPath, openFile(sourcePath))
    },
    async unlink(path: string) {
      const filePaths = [...textByPath.keys()].filter((filePath) =>
        `${filePath}/`.startsWith(`${path}/`)
      )
      if (filePaths.length === 0) throw createNativeError('ENOENT')
      filePaths.forEach((filePath) => textByPath.delete(filePath))
    },
  })

  registerNativeModule('RNDocumentPicker', {
    async pick({ type }: { type: string[] }) {
      files.pickerTypes = type
      // On iOS the rejection is a plain object.
      if (!files.pickedDocument) throw { code: 'OPERATION_CANCELED' }
      return [{ type: 'application/octet-stream', ...files.pickedDocument }]
    },
  })

  registerNativeModule('RNShare', {
    getConstants: () => ({}),
    isBase64File: async () => false,
    async open({ url = '', urls = [url], type }: ShareOptions) {
      const path = decodeURIComponent(new URL(urls[0]).pathname)
      files.sharedFile = {
        fileName: path.split('/').at(-1),
        mimeType: type,
        text: getText(path),
      }
      return { success: !files.isShareCancelled }
    },
  })

  return files
}
