import { screen } from '@testing-library/react-native'
import { CloudFolderError } from '@/services/CloudFolder'
import {
  createDropboxFixture,
  THREE_FILES,
  TORTS_FILE,
} from '../support/createDropboxFixture'
import { renderApp, restartApp } from '../support/renderApp'
import { getButton } from '../support/screenQueries'
import { pressButtons, runAndSettle } from '../support/userActions'

async function openConnectedDropbox(
  files: Record<string, string> = TORTS_FILE
) {
  const { services } = await createDropboxFixture(files)
  await renderApp({ services })
  await pressButtons('Dropbox')
  return services
}

function expectFileStatus(fileName: string, statusText: string) {
  expect(getButton(fileName)).toHaveTextContent(statusText, { exact: false })
}

describe('before connecting', () => {
  it('explains what Dropbox does', async () => {
    await renderApp()

    await pressButtons('Dropbox')

    expect(
      screen.getByText('Edit on your laptop, listen on your phone')
    ).toBeVisible()
  })

  it('shows that it is connecting while the browser is open', async () => {
    const { cloudFolder } = await renderApp()
    jest.spyOn(cloudFolder, 'connect').mockReturnValue(new Promise(() => {}))

    await pressButtons('Dropbox', 'Connect')

    expect(getButton('Connecting…')).toBeDisabled()
  })

  it.each([
    ['declined', /access was declined/],
    ['notConfigured', /^Dropbox sync isn’t available/],
    ['offline', /^Dropbox needs a connection/],
  ] as const)('explains the error %s', async (errorCode, message) => {
    const { cloudFolder } = await renderApp()
    cloudFolder.errorCode = errorCode

    await pressButtons('Dropbox', 'Connect')

    expect(screen.getByText(message)).toBeVisible()
  })
})

describe('when connected', () => {
  it('shows the account, its directory and the last sync', async () => {
    await openConnectedDropbox()

    expect(screen.getByText('student@example.com')).toBeVisible()
    expect(screen.getByText('Apps › Obiter')).toBeVisible()
    expect(screen.getByText('Last synced less than a minute ago')).toBeVisible()
  })

  it('says where to save a first file', async () => {
    await openConnectedDropbox({})

    expect(screen.getByText(/to Apps\/Obiter in your Dropbox/)).toBeVisible()
  })

  it.each([
    ['offline', /^Dropbox needs a connection/],
    ['expired', /^Your Dropbox connection expired/],
    ['serverError', /^Dropbox didn’t answer/],
    ['tooManyFiles', /holds too many files/],
  ] as const)(
    'explains the error %s above the last file list',
    async (errorCode, message) => {
      const { cloudFolder } = await openConnectedDropbox()
      cloudFolder.errorCode = errorCode

      await pressButtons('Sync now')

      expect(screen.getByText(message)).toBeVisible()
      expectFileStatus('Torts.txt', 'Up to date')
    }
  )

  it('reports a sync that cannot be saved', async () => {
    const { keyValueStorage } = await openConnectedDropbox()
    keyValueStorage.isDiskFull = true

    await pressButtons('Sync now')

    expect(screen.getByText(/^The sync couldn’t be saved/)).toBeVisible()
  })

  it('reconnects a link that expired before a restart', async () => {
    const services = await openConnectedDropbox()
    services.cloudFolder.errorCode = 'expired'
    await pressButtons('Sync now')
    await restartApp(services)
    services.cloudFolder.errorCode = null

    await pressButtons('Dropbox', 'Reconnect')

    expect(getButton('Sync now')).toBeEnabled()
  })

  it('offers to connect again after Disconnect', async () => {
    await openConnectedDropbox()

    await pressButtons('Disconnect')

    expect(getButton('Connect')).toBeVisible()
  })
})

describe('a file', () => {
  it('is waiting while it downloads', async () => {
    const { cloudFolder } = await openConnectedDropbox()
    jest.spyOn(cloudFolder, 'download').mockReturnValue(new Promise(() => {}))
    cloudFolder.writeFile('/Torts.txt', 'Duty')

    await pressButtons('Sync now')

    expect(getButton('Syncing…')).toBeBusy()
    expectFileStatus('Torts.txt', 'Waiting to sync')
  })

  it('counts the rows that an edit changed, without a tap', async () => {
    const { cloudFolder } = await openConnectedDropbox()
    cloudFolder.writeFile('/Torts.txt', 'Duty\nDamages')

    await runAndSettle(() => cloudFolder.signalChange())

    expectFileStatus('Torts.txt', 'Updated · 1 row changed')
  })

  it('names the line that cannot be read', async () => {
    await openConnectedDropbox({
      '/Wills.opml':
        '<opml>\n<body>\n<outline text="Capacity/>\n</body>\n</opml>',
    })

    expectFileStatus('Wills.opml', 'Couldn’t read line 3')
  })

  it('retries a failed download on a tap', async () => {
    const { cloudFolder } = await openConnectedDropbox({})
    jest
      .spyOn(cloudFolder, 'download')
      .mockRejectedValueOnce(new CloudFolderError('serverError'))
    cloudFolder.writeFile('/Torts.txt', 'Duty')

    await pressButtons('Sync now', /Couldn’t download/)

    expectFileStatus('Torts.txt', 'Up to date')
  })

  it('that is skipped for the quota leads through the Paywall to its import', async () => {
    await openConnectedDropbox(THREE_FILES)

    await pressButtons('Skipped – limit reached', /^Buy/, 'Continue')

    expectFileStatus('C.txt', 'Up to date')
  })

  it('that is removed says so', async () => {
    const { cloudFolder } = await openConnectedDropbox()
    cloudFolder.deletePath('/Torts.txt')

    await pressButtons('Sync now')

    expectFileStatus('Torts.txt', 'Removed in Dropbox')
  })

  it('that is removed marks its outline in the Library', async () => {
    const { cloudFolder } = await openConnectedDropbox()
    cloudFolder.deletePath('/Torts.txt')

    await pressButtons('Sync now', 'Back')

    expect(screen.getByText(/^Removed in Dropbox · 2 rows/)).toBeVisible()
  })

  it('whose outline was deleted on the phone offers Import', async () => {
    await openConnectedDropbox()
    await pressButtons('Back', 'Options for Torts', 'Delete', 'Delete')

    await pressButtons('Dropbox', 'Deleted on this phone')

    expectFileStatus('Torts.txt', 'Up to date')
  })
})
