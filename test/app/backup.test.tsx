import { screen } from '@testing-library/react-native'
import { createBackupFile } from '@/features/backup/createBackupFile'
import type { FakeServices } from '../fakes/createFakeServices'
import { createIncomingFile } from '../fakes/FakeFileTransfer'
import { createPopulatedApp } from '../support/createPopulatedApp'
import { renderApp } from '../support/renderApp'
import { getButton } from '../support/screenQueries'
import { pressButtons, pressControl, swipeRow } from '../support/userActions'

async function chooseBackup({ fileTransfer }: FakeServices, text: string) {
  fileTransfer.pickedFile = createIncomingFile('obiter-backup.json', text)
  await pressButtons(
    'Settings',
    'Restore from a backup',
    'Choose a backup file'
  )
}

/** Previews a backup of "Contracts" and the more recently played "Torts I". */
async function previewBackup(outlines?: Record<string, string[]>) {
  const { text } = await createBackupFile((await createPopulatedApp()).features)
  const services = await renderApp({ outlines })
  await chooseBackup(services, text)
  return services
}

it('restores the outlines of another phone', async () => {
  await previewBackup()

  await pressButtons('Restore', 'Go to Library', 'Contracts')

  expect(getButton('Offer, excluded')).toBeVisible()
})

it('changes nothing when the user leaves the preview', async () => {
  await previewBackup()

  await pressButtons('Back', 'Back')

  expect(screen.getByText('No outlines yet')).toBeVisible()
})

describe('an outline that changed since its backup', () => {
  beforeEach(async () => {
    const services = await renderApp({
      outlines: { Torts: ['Duty', 'Breach'] },
    })
    await pressButtons('Settings', 'Back up library', 'Back', 'Torts')
    await swipeRow(0)
    await pressButtons('Back')
    await chooseBackup(services, services.fileTransfer.sentFiles[0].text)
  })

  it('is kept by default', async () => {
    await pressButtons('Restore', 'Go to Library', 'Torts')

    expect(screen.getByTestId('row-0')).toHaveAccessibleName('Duty, excluded')
  })

  it('is replaced on request', async () => {
    await pressControl('switch', 'Replace outlines I already have')
    await pressButtons('Restore', 'Go to Library', 'Torts')

    expect(screen.getByTestId('row-0')).toHaveAccessibleName('Duty')
  })
})

describe('a backup over the quota', () => {
  beforeEach(() => previewBackup({ Evidence: ['Hearsay'] }))

  it('previews the outline that will be locked', () => {
    expect(screen.getByText('Will be added, locked · 2 rows')).toBeVisible()
  })

  it('locks the restored outline that was played least recently', async () => {
    await pressButtons('Restore', 'Go to Library')

    expect(getButton(/Locked/)).toHaveTextContent(/Contracts/)
  })

  it('offers the Paywall', async () => {
    await pressButtons('Restore', 'See plans')

    expect(screen.getByText('Room for every class')).toBeVisible()
  })
})

it('explains that a file is not a backup', async () => {
  await chooseBackup(await renderApp(), 'Duty\nBreach')

  expect(screen.getByText(/^It isn’t an Obiter backup/)).toBeVisible()
})

it('reports a restore that cannot be saved', async () => {
  const { database } = await previewBackup()
  database.isDiskFull = true

  await pressButtons('Restore')

  expect(screen.getByText(/^Nothing was restored/)).toBeVisible()
})

it('reports a backup that cannot be written', async () => {
  const { fileTransfer } = await renderApp()
  jest.spyOn(fileTransfer, 'shareFile').mockRejectedValue(new Error('ENOSPC'))

  await pressButtons('Settings', 'Back up library')

  expect(screen.getByText(/^The backup couldn’t be made/)).toBeOnTheScreen()
})
