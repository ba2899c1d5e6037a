import { test } from '../../e2e/support/fixtures'
import { captureScene } from './captureScene'
import {
  buyPlan,
  DEEP_OUTLINE_TEXT,
  importCourses,
  LONG_TITLE,
  playSearchResult,
} from './sceneSetup'

test.use({ isSpeechScripted: true })

test('a semester of outlines', async ({ app, page }) => {
  await app.getText('No outlines yet').waitFor()
  await captureScene(app, 'library-empty')

  await buyPlan(app, 'Five outlines')
  await importCourses(app, [
    'Torts',
    'Contracts',
    'Civil Procedure',
    'Criminal Law',
  ])
  for (const [title, query] of [
    ['Contracts', 'frolic'],
    ['Torts', 'palsgraf'],
  ]) {
    await app.openOutline(title)
    await playSearchResult(app, query)
    await app.pressButtons('Close player', 'Back')
  }
  await captureScene(app, 'library-playing')

  await page.reload()
  await app.getText('Continue listening').waitFor()
  await captureScene(app, 'library')

  await app.swipeElement(app.getButton(/^Contracts File/), -140, () =>
    captureScene(app, 'library-swipe')
  )
  await captureScene(app, 'library-delete')

  await page.reload()
  await app.pressButtons('Options for Contracts')
  await captureScene(app, 'library-menu')

  await app.pressButtons('Rename')
  await page.getByLabel('Title').fill('')
  await page.keyboard.press('Enter')
  await captureScene(app, 'library-rename')

  await app.pressButtons('Cancel')
  await app.simulateEvent('Expire the plan')
  await captureScene(app, 'library-locked')

  await app.openOutline('Criminal Law')
  await captureScene(app, 'outline-locked')
})

test('thirty outlines and a long title', async ({ app }) => {
  await buyPlan(app, 'Unlimited outlines')
  await app.importOutline(`${LONG_TITLE}.txt`, DEEP_OUTLINE_TEXT)
  await app.pressButtons('Back')
  await importCourses(
    app,
    Array.from({ length: 29 }, (_, index) => `Bar review ${index + 1}`)
  )
  await captureScene(app, 'library-thirty')
})

test.describe('with unreadable storage', () => {
  test.use({ areLogsAllowed: true })

  test('recovery', async ({ app, page }) => {
    await page.addInitScript(() => {
      const { getItem } = Storage.prototype
      Storage.prototype.getItem = function (key) {
        if (key === 'settings.v1')
          throw new Error(`Simulated failure for key ${key}`)
        return getItem.call(this, key)
      }
    })
    await page.reload()
    await app.getButton('Try again').waitFor()
    await captureScene(app, 'recovery')
  })
})
