import type { Page } from '@playwright/test'
import {
  deleteDropboxFile,
  writeDropboxFile,
} from '../../e2e/support/dropboxDirectory'
import { API_URL } from '../../e2e/support/environment'
import { test } from '../../e2e/support/fixtures'
import { captureScene } from './captureScene'
import { buyPlan } from './sceneSetup'

async function replaceResponse(
  page: Page,
  path: string,
  status: number,
  json: object
): Promise<void> {
  await page.route(API_URL + path, (route) => route.fulfill({ status, json }))
}

async function withholdResponse(page: Page, path: string): Promise<void> {
  await page.route(API_URL + path, () => {})
}

test('connecting Dropbox', async ({ app, page }) => {
  await app.pressButtons('Dropbox')
  await captureScene(app, 'dropbox-not-connected')

  await app.authorizeDropbox('Cancel')
  await app.getText(/declined/).waitFor()
  await captureScene(app, 'dropbox-declined')

  await replaceResponse(page, '/dropbox/authorizations', 503, {
    code: 'dropbox_not_configured',
  })
  await app.pressButtons('Connect')
  await captureScene(app, 'dropbox-not-configured')

  await withholdResponse(page, '/dropbox/authorizations')
  await page.reload()
  await app.pressButtons('Dropbox', 'Connect')
  await captureScene(app, 'dropbox-connecting')
})

test('syncing Dropbox', async ({ app, page }) => {
  await buyPlan(app, 'Five outlines')
  await app.pressButtons('Dropbox')
  await app.authorizeDropbox('Allow')
  await app.getText('No files yet').waitFor()
  await captureScene(app, 'dropbox-no-files')

  writeDropboxFile(
    'property.opml',
    `<opml>${'\n'.repeat(41)}<outline text="Title>`
  )
  for (const name of ['contracts', 'legal-writing', 'torts'])
    writeDropboxFile(`${name}.txt`, 'Duty')
  await app.getButton('torts.txt Up to date').waitFor()
  await app.simulateEvent('Expire the plan')
  deleteDropboxFile('legal-writing.txt')
  writeDropboxFile('con-law.md', '# Standing')
  writeDropboxFile('torts.txt', 'Duty\nBreach\nCause\nDamages')
  await app.getText(/^Updated/).waitFor()
  await captureScene(app, 'dropbox')

  await app.simulateEvent('Go offline')
  await captureScene(app, 'dropbox-offline')

  await replaceResponse(page, '/dropbox/changes', 502, {
    code: 'dropbox_unavailable',
  })
  await app.simulateEvent('Go online')
  await captureScene(app, 'dropbox-server-error')

  await withholdResponse(page, '/dropbox/changes')
  await page.reload()
  await app.pressButtons('Dropbox')
  await captureScene(app, 'dropbox-syncing')

  await replaceResponse(page, '/dropbox/changes', 401, { code: 'link_expired' })
  await page.reload()
  await app.pressButtons('Dropbox')
  await captureScene(app, 'dropbox-expired')
})

test.describe('with failing videos', () => {
  // react-native-video's browser player leaves a failed play() unhandled.
  test.use({ areLogsAllowed: true })

  test('tutorials', async ({ app, page }) => {
    await app.pressButtons('Tutorials')
    await app.getText('Getting started').waitFor()
    await captureScene(app, 'tutorials')

    await app.pressButtons(/^Getting started/)
    await page.waitForFunction(
      () => document.querySelector('video')!.currentTime > 5
    )
    await captureScene(app, 'tutorials-video')

    await withholdResponse(page, '/media/*')
    await app.pressButtons('Close', /^Quiz/)
    await captureScene(app, 'tutorials-video-buffering')

    await replaceResponse(page, '/media/*', 404, { code: 'not_found' })
    await app.pressButtons('Close', /Dropbox \d/)
    await app.getButton('Try again').waitFor()
    await captureScene(app, 'tutorials-video-error')

    await app.pressButtons('Close')
    await app.simulateEvent('Go offline')
    await captureScene(app, 'tutorials-cached')
  })
})

test('tutorials without a list', async ({ app, page }) => {
  await app.simulateEvent('Go offline')
  await app.pressButtons('Tutorials')
  await captureScene(app, 'tutorials-offline')

  await replaceResponse(page, '/tutorials', 200, [])
  await app.simulateEvent('Go online')
  await captureScene(app, 'tutorials-empty')

  await withholdResponse(page, '/tutorials')
  await app.pressButtons('Try again')
  await captureScene(app, 'tutorials-loading')
})
