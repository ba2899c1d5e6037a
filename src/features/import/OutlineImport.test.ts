import { createIncomingFile } from '../../../test/fakes/FakeFileTransfer'
import { createDeferred } from '../../../test/support/createDeferred'
import { OutlineImport } from './OutlineImport'

let outlineImport: OutlineImport
let steps: string[]

beforeEach(() => {
  jest.useFakeTimers()
  outlineImport = new OutlineImport()
  steps = []
  outlineImport.store.subscribe((state) =>
    steps.push(state.status === 'loading' ? state.phase : state.status)
  )
})

it('publishes each phase before the result', async () => {
  void outlineImport.loadFile(createIncomingFile('Torts.txt', 'Duty'))
  await jest.runAllTimersAsync()

  expect(steps).toEqual(['reading', 'decoding', 'parsing', 'parsed'])
})

it('publishes nothing more after a cancellation between phases', async () => {
  void outlineImport.loadFile(createIncomingFile('Torts.txt', 'Duty'))
  await jest.advanceTimersByTimeAsync(0)

  outlineImport.discardFile()
  await jest.runAllTimersAsync()

  expect(steps).toEqual(['reading', 'decoding', 'idle'])
})

it('keeps the second file when the first is slower to read', async () => {
  const bytes = createDeferred<Uint8Array>()
  void outlineImport.loadFile({
    fileName: 'Torts.txt',
    readBytes: () => bytes.promise,
  })
  void outlineImport.loadFile(createIncomingFile('Contracts.txt', 'Offer'))
  await jest.runAllTimersAsync()

  bytes.resolve(Uint8Array.from(Buffer.from('Duty')))
  await jest.runAllTimersAsync()

  expect(outlineImport.store.getState()).toMatchObject({
    status: 'parsed',
    fileName: 'Contracts.txt',
  })
})

it('reports a file that cannot be read', async () => {
  await outlineImport.loadFile({
    fileName: 'Torts.txt',
    readBytes: () => Promise.reject(new Error('ENOENT')),
  })

  expect(outlineImport.store.getState()).toMatchObject({
    failure: { code: 'unreadable' },
  })
})

it.each([
  ['Torts.txt', 'fileTooLarge'],
  ['Torts', 'fileTooLarge'],
  ['Torts.DOCX', 'wordFileTooLarge'],
  ['Torts.pdf', 'pdf'],
  ['Torts.doc', 'legacyWord'],
  ['Torts.rtf', 'richText'],
  ['Whiteboard.heic', 'image'],
  ['Slides.pptx', 'unsupportedType'],
])('refuses an oversized %s with the code %s', async (fileName, code) => {
  await outlineImport.loadFile(
    createIncomingFile(fileName, new Uint8Array(5 * 1024 * 1024 + 1))
  )

  expect(outlineImport.store.getState()).toMatchObject({ failure: { code } })
})
