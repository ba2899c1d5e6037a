import { API_URL } from '../support/environment'
import { expect, test } from '../support/fixtures'

const TITLES = [
  'Getting started',
  'Skip and loop',
  'Speed, pauses and shorthand',
  'Quiz me',
  'Sync with Dropbox',
]
const DURATION_PATTERN = /(\d+):(\d\d)$/

function getListItems(page) {
  return page.getByRole('button', { name: DURATION_PATTERN })
}

async function readListedDurationSec(listItem) {
  const [, minutes, seconds] = DURATION_PATTERN.exec(
    await listItem.textContent()
  )
  return Number(minutes) * 60 + Number(seconds)
}

test.beforeEach(({ app }) => app.pressButtons('Tutorials'))

test('lists the tutorials from the server in order', async ({ page }) => {
  await expect(getListItems(page)).toContainText(TITLES)
})

for (const title of TITLES) {
  test(`lists "${title}" with the duration of its video`, async ({ page }) => {
    const listItem = getListItems(page).filter({ hasText: title })
    const listedDurationSec = await readListedDurationSec(listItem)

    await listItem.tap()

    const video = page.locator('video')
    await expect(video).not.toHaveJSProperty('readyState', 0)
    const durationSec = await video.evaluate(({ duration }) => duration)
    expect(Math.abs(durationSec - listedDurationSec)).toBeLessThanOrEqual(0.5)
  })
}

test('plays a tapped tutorial', async ({ app, page }) => {
  await app.pressButtons(/^Getting started/)

  const video = page.locator('video')
  await expect(video).toHaveJSProperty('videoWidth', 720)
  await expect
    .poll(() => video.evaluate(({ currentTime }) => currentTime))
    .toBeGreaterThan(1)
})

test('shows the cached list offline after a reload', async ({ app, page }) => {
  await app.getText('Getting started').waitFor()

  // Only the API is cut off, because the preview itself loads over HTTP.
  await page.route(`${API_URL}/**`, (route) =>
    route.abort('internetdisconnected')
  )
  await page.reload()
  await app.pressButtons('Tutorials')

  await expect(app.getText('Tutorials need a connection')).toBeVisible()
  await expect(getListItems(page)).toContainText(TITLES)
})
