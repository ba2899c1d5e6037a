import {
  deleteDropboxFile,
  writeDropboxFile,
} from '../support/dropboxDirectory'
import { expect, test } from '../support/fixtures'

const FILE_NAME = 'Torts § 2.txt'
const FILE_BUTTON = /^Torts § 2\.txt/

async function connectDropbox(app) {
  writeDropboxFile(FILE_NAME, 'Duty\nBreach')
  await app.pressButtons('Dropbox')
  await app.authorizeDropbox('Allow')
  await app.getText('Up to date').waitFor()
}

test('"Sync now" updates an edited line and keeps the exclusions', async ({
  app,
  page,
}) => {
  // Without change notifications, only the tap can bring the edit.
  await page.routeWebSocket('**/dropbox/events', () => {})
  await page.reload()
  await connectDropbox(app)
  await app.pressButtons(FILE_BUTTON)
  await app.swipeElement(app.getButton('Duty'), 140)

  writeDropboxFile(FILE_NAME, 'Duty\nBreach of duty')
  await app.pressButtons('Back', 'Sync now', FILE_BUTTON)

  await expect(app.getButton('Breach of duty')).toBeVisible()
  await expect(app.getButton('Duty, excluded')).toBeVisible()
})

test('an edit arrives without a tap', async ({ app }) => {
  await connectDropbox(app)

  writeDropboxFile(FILE_NAME, 'Duty\nBreach of duty')

  await expect(app.getText('Updated · 1 row changed')).toBeVisible()
})

test('a deleted file leaves its outline in the Library', async ({ app }) => {
  await connectDropbox(app)

  deleteDropboxFile(FILE_NAME)
  await app.pressButtons('Back')

  await expect(app.getText(/^Removed in Dropbox · 2 rows/)).toBeVisible()
})

test('declining on the consent page is explained', async ({ app }) => {
  await app.pressButtons('Dropbox')

  await app.authorizeDropbox('Cancel')

  await expect(app.getText(/access was declined/)).toBeVisible()
})
