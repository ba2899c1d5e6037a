import path from 'node:path'
import { getCoverColor } from '@/theme/colors'
import { test } from '../../../e2e/support/fixtures'
import tutorials from '../tutorials.json'
import { FrameCompositor } from './FrameCompositor'
import { Gestures } from './Gestures'
import {
  installAnimationStepper,
  installAudioClock,
  installPacedSpeech,
} from './pageScripts'
import { Recorder } from './Recorder'
import { SCREEN_SCALE, SCREEN_SIZE, VIDEO_SIZE } from './videoFormat'

const VIDEO_DIRECTORY = path.join(__dirname, '../videos')

type Fixtures = {
  compositor: FrameCompositor
  recorder: Recorder
  gestures: Gestures
}

function findTutorialIndex(id: string): number {
  const index = tutorials.findIndex((tutorial) => tutorial.id === id)
  if (index === -1) throw new Error(`tutorials.json has no entry with id ${id}`)
  return index
}

/**
 * A Playwright test whose title is an id from tutorials.json. If it passes, it
 * writes videos/<id>.mp4.
 */
export const recordTutorial = test.extend<Fixtures>({
  viewport: SCREEN_SIZE,
  deviceScaleFactor: SCREEN_SCALE,
  isSpeechScripted: true,

  compositor: async ({ browser }, runTest, testInfo) => {
    const index = findTutorialIndex(testInfo.title)
    const page = await browser.newPage({
      viewport: VIDEO_SIZE,
      deviceScaleFactor: 1,
    })
    const compositor = new FrameCompositor(page, testInfo.outputPath('frames'))
    await compositor.loadLayout(getCoverColor(index))
    await compositor.setHtml(
      'cardLabel',
      `Tutorial ${index + 1} of ${tutorials.length}`
    )
    await compositor.setHtml('cardTitle', tutorials[index].title)
    await runTest(compositor)
    await page.close()
  },

  recorder: async ({ app, context, compositor }, runTest, testInfo) => {
    await context.clock.install()
    await context.addInitScript(installAnimationStepper)
    await app.page.addInitScript(installPacedSpeech)
    await app.page.addInitScript(installAudioClock)
    await app.page.reload()
    const recorder = new Recorder(app.page, compositor)
    await runTest(recorder)
    if (testInfo.status !== 'passed') return

    const nextTutorial = tutorials[findTutorialIndex(testInfo.title) + 1]
    if (nextTutorial)
      await recorder.showClosingCard('Watch next', nextTutorial.title)
    else await recorder.showClosingCard('You’re all set', 'Happy listening')
    compositor.encodeVideo(path.join(VIDEO_DIRECTORY, `${testInfo.title}.mp4`))
  },

  gestures: ({ recorder }, runTest) => runTest(new Gestures(recorder)),
})
