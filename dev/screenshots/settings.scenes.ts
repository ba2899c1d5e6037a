import { readFileSync } from 'node:fs'
import { test } from '../../e2e/support/fixtures'
import { captureScene } from './captureScene'
import { buyPlan, importCourses } from './sceneSetup'

const SHORTHAND_TEXT =
  'D must act as the RPP would\n'.repeat(23) +
  'Claims under the ADA\n'.repeat(11) +
  'P may argue LCC\n'.repeat(6)

test.use({ isSpeechScripted: true })

test('settings and about', async ({ app }) => {
  await buyPlan(app, 'Five outlines')
  await app.pressButtons('Settings')
  await captureScene(app, 'settings')
  await app.pressButtons(/^Voice/)
  await captureScene(app, 'voices')
  await app.pressButtons('Back', 'Listening with the screen off')
  await captureScene(app, 'help')
  await app.pressButtons('Back', 'About')
  await captureScene(app, 'about')
  await app.pressButtons('Terms of Use')
  await captureScene(app, 'about-terms')
  await app.pressButtons('Back', 'Privacy')
  await captureScene(app, 'about-privacy')
  await app.pressButtons('Back', 'Licenses')
  await captureScene(app, 'about-licenses')
  await app.pressButtons('Literata')
  await captureScene(app, 'about-license-text')
})

test('abbreviations', async ({ app, page }) => {
  await app.importOutline('Torts.txt', SHORTHAND_TEXT)
  await app.pressButtons(
    'Back',
    'Settings',
    /^Abbreviations/,
    'Add abbreviation'
  )
  await page.getByLabel('When you write').fill('D')
  await app.pressButtons('Save')
  await captureScene(app, 'abbreviations-errors')

  await page.getByLabel('When you write').fill('RIL')
  await page.getByLabel('Obiter says').fill('res ipsa loquitur')
  await app.pressButtons('Save')
  await captureScene(app, 'abbreviations')

  await app.pressButtons('RPP · 23')
  await captureScene(app, 'abbreviations-suggestion')
  await app.pressButtons('Cancel', /^Edit RIL/)
  await captureScene(app, 'abbreviations-edit')
  await app.pressButtons('Cancel')
  await page.getByRole('textbox').fill('FRCP')
  await captureScene(app, 'abbreviations-no-match')
})

test('backup', async ({ app, page }) => {
  await importCourses(app, ['Torts', 'Contracts'])
  const downloadPromise = page.waitForEvent('download')
  await app.pressButtons('Settings', 'Back up library')
  const backupBytes = readFileSync(await (await downloadPromise).path())
  await app.pressButtons('Back')
  await app.swipeElement(app.getButton(/^Contracts File/), -140)
  await app.pressButtons('Delete')
  await importCourses(app, ['Evidence'])

  await app.pressButtons('Settings', 'Restore from a backup')
  await captureScene(app, 'restore-start')
  await app.pickFile('notes.txt', 'Duty', 'Choose a backup file')
  await captureScene(app, 'restore-error')
  await app.pickFile('backup.json', backupBytes, 'Choose a backup file')
  await captureScene(app, 'restore-preview')
  await app.pressButtons('Restore')
  await captureScene(app, 'restore-success')
})
