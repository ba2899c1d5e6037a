import { test } from '../../e2e/support/fixtures'
import { captureScene } from './captureScene'
import { importCourses } from './sceneSetup'

const BUY_BUTTON = /^Buy for/

test('purchase', async ({ app }) => {
  await importCourses(app, ['Torts', 'Contracts'])
  await app.pickFile('Evidence.txt', 'Hearsay')
  await app.pressButtons('Save')
  await app.getButton(BUY_BUTTON).waitFor()
  await captureScene(app, 'paywall')

  for (const storeMode of ['failed', 'pending', 'purchased']) {
    await app.setStoreMode(storeMode)
    await app.pressButtons(BUY_BUTTON)
    await captureScene(app, `paywall-${storeMode}`)
  }

  await app.pressButtons('Continue', 'Back', '3 of 5 outlines')
  await captureScene(app, 'paywall-current-plan')
  await app.setStoreMode('unresponsive')
  await app.pressButtons(BUY_BUTTON)
  await captureScene(app, 'paywall-purchasing')
})

test('store problems', async ({ app }) => {
  for (const storeMode of ['unresponsive', 'offline', 'unavailable']) {
    await app.setStoreMode(storeMode)
    await app.pressButtons('0 of 2 outlines')
    await captureScene(app, `paywall-${storeMode}`)
    await app.page.reload()
  }

  await app.pressButtons('0 of 2 outlines', 'Restore purchases')
  await captureScene(app, 'paywall-nothing-to-restore')
})
