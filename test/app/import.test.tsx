import { screen } from '@testing-library/react-native'
import type { FakeServices } from '../fakes/createFakeServices'
import { createIncomingFile } from '../fakes/FakeFileTransfer'
import { createDeferred } from '../support/createDeferred'
import { describeLibrary } from '../support/libraryContent'
import { createNumberedLines } from '../support/outlines'
import { renderApp, renderOutline } from '../support/renderApp'
import { getButton } from '../support/screenQueries'
import { startFeatures } from '../support/startFeatures'
import {
  pickFile,
  pressButtons,
  runAndSettle,
  submitTitle,
  swipeRow,
} from '../support/userActions'

function shareFile(
  { fileTransfer }: FakeServices,
  fileName: string,
  text: string
) {
  return runAndSettle(() =>
    fileTransfer.incomingFiles.emitEvent(createIncomingFile(fileName, text))
  )
}

async function describeSavedOutlines(services: FakeServices) {
  return describeLibrary((await startFeatures(services)).library)
}

describe('the preview', () => {
  it('shows the row count and the first ten rows', async () => {
    await pickFile(
      await renderApp(),
      'Torts.txt',
      createNumberedLines(12).join('\n')
    )

    expect(screen.getByText(/^12 rows/)).toBeVisible()
    expect(screen.getAllByText(/^Rule \d+$/)).toHaveLength(10)
  })

  it('saves nothing when it is closed', async () => {
    await pickFile(await renderApp(), 'Torts.txt', 'Duty')

    await pressButtons('Close')

    expect(screen.getByText('No outlines yet')).toBeVisible()
  })

  it('saves the outline under a title that the user typed', async () => {
    await pickFile(await renderApp(), 'final_v2.txt', 'Duty')

    await pressButtons('Rename outline')
    await submitTitle('Torts')
    await pressButtons('Save')

    expect(screen.getByRole('header', { name: 'Torts' })).toBeVisible()
  })

  it('does not open when the picker is cancelled', async () => {
    await renderApp()

    await pressButtons('Import')

    expect(screen.getByText('No outlines yet')).toBeVisible()
  })
})

it('counts the sample outline toward the quota', async () => {
  await renderApp()

  await pressButtons('Try a sample outline', 'Save', 'Back')

  expect(screen.getByText('1 of 2 outlines')).toBeVisible()
})

it('stays in the Library when a cancelled file finishes loading', async () => {
  const { fileTransfer } = await renderApp()
  const bytes = createDeferred<Uint8Array>()
  fileTransfer.pickedFile = {
    fileName: 'Torts.txt',
    readBytes: () => bytes.promise,
  }
  await pressButtons('Import', 'Cancel')

  await runAndSettle(() => bytes.resolve(Uint8Array.from(Buffer.from('Duty'))))

  expect(screen.getByText('No outlines yet')).toBeVisible()
})

describe('a failure', () => {
  it.each([
    ['Torts.pdf', 'This is a PDF', '%PDF-1.7'],
    ['Blank.txt', 'This file has no text', '\n \n'],
    ['Large.txt', 'This file is over the 5 MB limit', 'x'.repeat(6_000_000)],
    [
      'Long.txt',
      'This outline is over the 20,000-row limit',
      'Duty\n'.repeat(20_001),
    ],
  ])('of %s says "%s"', async (fileName, message, text) => {
    await pickFile(await renderApp(), fileName, text)

    expect(screen.getByText(message)).toBeVisible()
  })

  it('offers to choose another file', async () => {
    const services = await renderApp()
    await pickFile(services, 'Torts.pdf', '%PDF-1.7')
    services.fileTransfer.pickedFile = createIncomingFile('Torts.txt', 'Duty')

    await pressButtons('Choose another file', 'Save')

    expect(await describeSavedOutlines(services)).toEqual(['Torts: Duty'])
  })

  it('of the picker is reported', async () => {
    const { fileTransfer } = await renderApp()
    jest
      .spyOn(fileTransfer, 'pickFile')
      .mockRejectedValue(new Error('Simulated failure'))

    await pressButtons('Import')

    expect(screen.getByText(/^Your files wouldn’t open/)).toBeOnTheScreen()
  })
})

describe('saving on a full disk', () => {
  async function saveOnFullDisk() {
    const services = await renderApp()
    await pickFile(services, 'Torts.txt', 'Duty')
    services.database.isDiskFull = true
    await pressButtons('Save')
    return services
  }

  it('says that nothing was saved', async () => {
    await saveOnFullDisk()

    expect(screen.getByText(/^That change wasn’t saved/)).toBeVisible()
  })

  it('can be tried again', async () => {
    const services = await saveOnFullDisk()
    services.database.isDiskFull = false

    await pressButtons('Save')

    expect(await describeSavedOutlines(services)).toEqual(['Torts: Duty'])
  })
})

describe('the share action', () => {
  it('opens the same file a second time', async () => {
    const services = await renderApp()
    await shareFile(services, 'Torts.txt', 'Duty')
    await pressButtons('Close')

    await shareFile(services, 'Torts.txt', 'Duty')

    expect(screen.getByText('Duty')).toBeVisible()
  })

  it('replaces an open preview together with its typed title', async () => {
    const services = await renderApp()
    await shareFile(services, 'Torts.txt', 'Duty')
    await pressButtons('Rename outline')
    await submitTitle('Negligence')

    await shareFile(services, 'Contracts.txt', 'Offer')
    await pressButtons('Save')

    expect(await describeSavedOutlines(services)).toEqual(['Contracts: Offer'])
  })

  it('opens one preview screen for two files', async () => {
    const services = await renderApp()
    await shareFile(services, 'Torts.txt', 'Duty')
    await shareFile(services, 'Contracts.txt', 'Offer')

    await pressButtons('Close')

    expect(screen.getByText('No outlines yet')).toBeVisible()
  })

  it('shows the preview above an open menu', async () => {
    const services = await renderApp({ outlines: { Torts: ['Duty'] } })
    await pressButtons('Options for Torts')

    await shareFile(services, 'Contracts.txt', 'Offer')

    expect(screen.getByText('Offer')).toBeVisible()
  })
})

describe('a file with the name of an earlier import', () => {
  it.each([
    ['Replace', ['Torts: Duty (excluded), Damages']],
    ['Keep both', ['Torts: Duty (excluded), Breach', 'Torts: Duty, Damages']],
  ])('after %s leaves %j', async (buttonName, expected) => {
    const services = await renderOutline(['Duty', 'Breach'])
    await swipeRow(0)
    await shareFile(services, 'Torts.txt', 'Duty\nDamages')

    await pressButtons(buttonName)

    expect(await describeSavedOutlines(services)).toEqual(expected)
  })

  it('needs no free slot for Replace', async () => {
    const services = await renderApp({
      outlines: { Torts: ['Duty'], Contracts: ['Offer'] },
    })
    await pickFile(services, 'Torts.txt', 'Duty\nDamages')

    await pressButtons('Replace')

    expect(getButton('Damages')).toBeVisible()
  })
})
