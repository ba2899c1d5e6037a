import { expect, test as baseTest } from '@playwright/test'
import { clearDropboxDirectory } from './dropboxDirectory'
import { PreviewApp } from './PreviewApp'
import { installScriptedSpeech } from './scriptedSpeech'

// react-native-web logs the native modules that it lacks, and Chromium logs
// each failed request. A phone logs none of these.
const BROWSER_ONLY_MESSAGE =
  /^(BackHandler is not supported|Animated: `useNativeDriver`|Failed to load resource)/

type Fixtures = {
  app: PreviewApp
  isSpeechScripted: boolean
  areLogsAllowed: boolean
}

/** Opens the app, and fails a test during which it logs a warning or an error. */
export const test = baseTest.extend<Fixtures>({
  isSpeechScripted: [false, { option: true }],
  areLogsAllowed: [false, { option: true }],

  app: async ({ page, isSpeechScripted, areLogsAllowed }, runTest) => {
    const messages: string[] = []
    page.on('pageerror', (error) => messages.push(error.stack || error.message))
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type())
      if (isProblem && !BROWSER_ONLY_MESSAGE.test(message.text()))
        messages.push(message.text())
    })

    clearDropboxDirectory()
    if (isSpeechScripted) await page.addInitScript(installScriptedSpeech)
    const app = new PreviewApp(page)
    await app.openApp()
    await runTest(app)
    if (!areLogsAllowed) expect(messages).toEqual([])
  },
})

export { expect }
