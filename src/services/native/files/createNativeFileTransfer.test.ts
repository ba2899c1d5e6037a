import type { FileTransfer, IncomingFile } from '@/services/FileTransfer'
import {
  addSharedFile,
  buildAndroidFileUrl,
} from '../../../../test/native/addSharedFile'
import { installNativeModules } from '../../../../test/native/installNativeModules'
import {
  PLATFORM_NAMES,
  type PlatformName,
} from '../../../../test/native/nativeRuntime'
import { flushPromises } from '../../../../test/support/flushPromises'

const OUTGOING_FILE = {
  fileName: 'Obiter backup #1.json',
  mimeType: 'application/json',
  text: '{"title":"§ 90"}',
}

const PICKED_FILE_BY_PLATFORM = {
  ios: {
    uri: 'file:///private/var/app/tmp/app.obiter-Inbox/Civ%20Pro.opml',
    path: '/private/var/app/tmp/app.obiter-Inbox/Civ Pro.opml',
  },
  android: {
    uri: 'content://documents/Civ%20Pro.opml',
    path: 'content://documents/Civ%20Pro.opml',
  },
}

function loadFileTransfer(): FileTransfer {
  return jest
    .requireActual('./createNativeFileTransfer')
    .createNativeFileTransfer()
}

async function createFixture(platformName: PlatformName) {
  const { files, linking } = await installNativeModules(platformName)
  const fileTransfer = loadFileTransfer()

  return {
    files,
    linking,
    fileTransfer,
    addFile: (file?: { fileName?: string; text?: string }) =>
      addSharedFile(platformName, files.textByPath, file),
    getLocalPaths: () =>
      [...files.textByPath.keys()].filter((path) => path.startsWith('/')),

    async collectSharedFiles() {
      const sharedFiles: IncomingFile[] = []
      fileTransfer.subscribeToSharedFiles((file) => sharedFiles.push(file))
      await flushPromises()
      return sharedFiles
    },

    async pickFileWithText(text: string) {
      const { uri, path } = PICKED_FILE_BY_PLATFORM[platformName]
      files.textByPath.set(path, text)
      files.pickedDocument = { uri, name: 'Civ Pro.opml' }
      return (await fileTransfer.pickFile())!
    },
  }
}

async function readText(file: IncomingFile) {
  return Buffer.from(await file.readBytes(100)).toString()
}

describe.each(PLATFORM_NAMES)('file transfer on %s', (platformName) => {
  it('lets the user pick a file of any type', async () => {
    const { files, fileTransfer } = await createFixture(platformName)

    await fileTransfer.pickFile()

    expect(files.pickerTypes).toEqual(
      { ios: ['public.item'], android: ['*/*'] }[platformName]
    )
  })

  it('resolves to null when the user cancels the picker', async () => {
    const { fileTransfer } = await createFixture(platformName)

    expect(await fileTransfer.pickFile()).toBeNull()
  })

  it.each(['π v. Δ', ''])(
    'reads a picked file that contains "%s"',
    async (text) => {
      const { pickFileWithText } = await createFixture(platformName)

      const file = await pickFileWithText(text)

      expect(file.fileName).toBe('Civ Pro.opml')
      expect(await readText(file)).toBe(text)
    }
  )

  it('accepts a file of exactly the size limit', async () => {
    const { pickFileWithText } = await createFixture(platformName)

    const file = await pickFileWithText('Duty')

    expect(await file.readBytes(4)).toHaveLength(4)
  })

  it('rejects an oversized file and deletes its copy', async () => {
    const { pickFileWithText, getLocalPaths } =
      await createFixture(platformName)
    const file = await pickFileWithText('Duty')

    await expect(file.readBytes(3)).rejects.toMatchObject({
      name: 'FileTooLargeError',
    })

    expect(getLocalPaths()).toEqual([])
  })

  it('delivers the file that launched the app to the first subscriber only', async () => {
    const { linking, addFile, collectSharedFiles } =
      await createFixture(platformName)
    linking.initialUrl = addFile({ fileName: 'Torts.txt' })

    const firstFiles = await collectSharedFiles()
    const secondFiles = await collectSharedFiles()

    expect(firstFiles).toMatchObject([{ fileName: 'Torts.txt' }])
    expect(secondFiles).toEqual([])
  })

  it('keeps the launch file when a subscriber leaves before its delivery', async () => {
    const { fileTransfer, linking, addFile, collectSharedFiles } =
      await createFixture(platformName)
    linking.initialUrl = addFile()
    const unsubscribe = fileTransfer.subscribeToSharedFiles(() => {})

    unsubscribe()

    expect(await collectSharedFiles()).toHaveLength(1)
  })

  it('reads a shared file whose name has reserved characters', async () => {
    const { linking, addFile, collectSharedFiles } =
      await createFixture(platformName)
    const sharedFiles = await collectSharedFiles()

    linking.receiveUrl(
      addFile({ fileName: 'T&E #2 100% é.docx', text: 'Wills' })
    )

    expect(sharedFiles[0].fileName).toBe('T&E #2 100% é.docx')
    expect(await readText(sharedFiles[0])).toBe('Wills')
  })

  it('delivers a file again when it is shared again', async () => {
    const { linking, addFile, collectSharedFiles } =
      await createFixture(platformName)
    linking.initialUrl = addFile({ text: 'Duty' })
    const sharedFiles = await collectSharedFiles()
    await readText(sharedFiles[0])

    linking.receiveUrl(addFile({ text: 'Breach' }))

    expect(await readText(sharedFiles[1])).toBe('Breach')
  })

  it('deletes the copy of a shared file after reading it', async () => {
    const { linking, addFile, collectSharedFiles, getLocalPaths } =
      await createFixture(platformName)
    linking.initialUrl = addFile()
    const [file] = await collectSharedFiles()

    await readText(file)

    expect(getLocalPaths()).toEqual([])
  })

  it('ignores the Dropbox redirect', async () => {
    const { linking, collectSharedFiles } = await createFixture(platformName)
    const sharedFiles = await collectSharedFiles()

    linking.receiveUrl('obiter://dropbox?code=1')

    expect(sharedFiles).toEqual([])
  })

  it('passes an outgoing file to the share sheet', async () => {
    const { files, fileTransfer } = await createFixture(platformName)

    await fileTransfer.shareFile(OUTGOING_FILE)

    expect(files.sharedFile).toEqual(OUTGOING_FILE)
  })

  it('resolves when the user cancels the share sheet', async () => {
    const { files, fileTransfer } = await createFixture(platformName)
    files.isShareCancelled = true

    await expect(fileTransfer.shareFile(OUTGOING_FILE)).resolves.toBeUndefined()
  })
})

describe('iOS files', () => {
  it('never deletes a file outside the temporary directories', async () => {
    const { files, linking, collectSharedFiles, getLocalPaths } =
      await createFixture('ios')
    files.textByPath.set('/private/var/iCloud/Inbox/Torts.txt', 'Duty')
    linking.initialUrl = 'file:///private/var/iCloud/Inbox/Torts.txt'
    const [file] = await collectSharedFiles()

    await readText(file)

    expect(getLocalPaths()).toEqual(['/private/var/iCloud/Inbox/Torts.txt'])
  })

  it('deletes an outgoing file when the share sheet closes', async () => {
    const { fileTransfer, getLocalPaths } = await createFixture('ios')

    await fileTransfer.shareFile(OUTGOING_FILE)

    expect(getLocalPaths()).toEqual([])
  })
})

describe('Android files', () => {
  it('reads text shared without a file', async () => {
    const { linking, collectSharedFiles } = await createFixture('android')
    linking.initialUrl = buildAndroidFileUrl(
      'data:text/plain;base64,wqcgOTA=',
      { fileName: 'Shared text.txt' }
    )

    const [file] = await collectSharedFiles()

    expect(await readText(file)).toBe('§ 90')
  })

  it('rejects a file by its reported size without copying it', async () => {
    const { files, linking, collectSharedFiles } =
      await createFixture('android')
    linking.initialUrl = buildAndroidFileUrl('content://media/1', {
      fileName: 'Lecture.mp4',
      sizeBytes: 2e9,
    })
    const [file] = await collectSharedFiles()

    await expect(file.readBytes(100)).rejects.toMatchObject({
      name: 'FileTooLargeError',
    })

    expect(files.openedPaths).toEqual([])
  })

  it('keeps an outgoing file for the receiving app', async () => {
    const { fileTransfer, getLocalPaths } = await createFixture('android')

    await fileTransfer.shareFile(OUTGOING_FILE)

    expect(getLocalPaths()).toEqual([
      '/data/app.obiter/cache/outgoing/Obiter backup #1.json',
    ])
  })

  it('deletes an outgoing file at the next launch', async () => {
    const { fileTransfer, getLocalPaths } = await createFixture('android')
    await fileTransfer.shareFile(OUTGOING_FILE)

    loadFileTransfer()
    await flushPromises()

    expect(getLocalPaths()).toEqual([])
  })
})
