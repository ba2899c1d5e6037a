import { SAMPLE_OUTLINE_TEXT } from '@/assets/sampleOutline'
import { test } from '../../e2e/support/fixtures'
import { captureScene } from './captureScene'
import { DEEP_OUTLINE_TEXT, LONG_TITLE } from './sceneSetup'

const REJECTED_FILES = {
  'import-error-line': [
    'property.opml',
    `<opml>${'\n'.repeat(40)}<body>\n<outline text="Adverse possession>\n</body></opml>`,
  ],
  'import-error-pdf': ['Evidence.pdf', '%PDF-1.7'],
  'import-error-limit': ['Bar review.txt', 'Rule\n'.repeat(20_001)],
}

test('previews', async ({ app }) => {
  await app.pressButtons('Try a sample outline')
  await app.getButton('Save').waitFor()
  await captureScene(app, 'import')

  await app.pressButtons('Save', 'Back')
  await app.pickFile('Torts.txt', SAMPLE_OUTLINE_TEXT)
  await app.getButton('Replace').waitFor()
  await captureScene(app, 'import-replace')

  await app.pressButtons('Keep both', 'Back')
  await app.pickFile(`${LONG_TITLE}.txt`, DEEP_OUTLINE_TEXT)
  await app.getButton('Save').waitFor()
  await captureScene(app, 'import-full')
})

test('errors', async ({ app }) => {
  for (const [sceneName, [fileName, text]] of Object.entries(REJECTED_FILES)) {
    await app.pickFile(fileName, text)
    await app.getButton('Choose another file').waitFor()
    await captureScene(app, sceneName)
    await app.pressButtons('Close')
  }
})

test('a slow file', async ({ app, page }) => {
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => {})
  })
  await app.pickFile('Evidence.docx', 'Hearsay')
  await captureScene(app, 'import-loading')
})
