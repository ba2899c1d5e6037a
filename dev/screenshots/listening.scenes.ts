import { SAMPLE_OUTLINE_TEXT } from '@/assets/sampleOutline'
import { test } from '../../e2e/support/fixtures'
import { captureScene } from './captureScene'
import { DEEP_OUTLINE_TEXT, LONG_TITLE, playSearchResult } from './sceneSetup'

test.use({ isSpeechScripted: true })

test('outline and search', async ({ app, page }) => {
  await app.importOutline('Torts.txt', SAMPLE_OUTLINE_TEXT)
  await captureScene(app, 'outline-new')

  await app.pressButtons('Collapse Intentional torts', /^Collapse Exceptions/)
  await app.swipeElement(app.getButton('No general duty to rescue'), 140)
  await app.swipeElement(app.getButton('Intentional torts'), 140)
  await captureScene(app, 'outline-undo')

  await app.pressButtons('Options for Duty')
  await captureScene(app, 'outline-section-menu')

  await app.pressButtons('Loop this section', 'Next row')
  await app.getButton('Undo').waitFor({ state: 'hidden' })
  await captureScene(app, 'outline')

  await app.pressButtons('Outline options')
  await captureScene(app, 'outline-menu')

  await app.getButton('Close menu').tap({ position: { x: 20, y: 20 } })
  await app.pressButtons('Search this outline')
  await captureScene(app, 'search-idle')
  await page.getByRole('textbox').fill('estoppel')
  await captureScene(app, 'search-empty')
  await page.getByRole('textbox').fill('foresee')
  await captureScene(app, 'search')

  await app.getText('Negligence › Proximate cause').tap()
  await app.getButton('Proximate cause').waitFor()
  await captureScene(app, 'outline-search-result')

  await page.reload()
  await app.openOutline('Torts')
  await captureScene(app, 'outline-resume')
  await app.swipeElement(app.getButton(/^Palsgraf/), 140, () =>
    captureScene(app, 'outline-swipe')
  )
})

test('player', async ({ app, page }) => {
  await app.importOutline('Torts.txt', SAMPLE_OUTLINE_TEXT.repeat(5))
  await app.pressButtons(
    'Collapse Intentional torts',
    'Options for Duty',
    'Loop this section',
    'Next row',
    /^Open player/
  )
  await page.evaluate(() => scriptedSpeech.reportWord('reasonable'))
  await captureScene(app, 'player')

  await app.pressButtons('Sleep timer', '15 minutes', /^Sleep timer/)
  await captureScene(app, 'player-sleep-timer')

  await app.pressButtons('15 minutes', 'Stop looping Duty', 'Close player')
  await playSearchResult(app, 'hand formula')
  await page.getByRole('switch', { name: 'Quiz me' }).tap()
  await app.getButton('Reveal').waitFor()
  await page.evaluate(() => scriptedSpeech.finishUtterance())
  await captureScene(app, 'player-quiz')

  await app.pressButtons('Previous row')
  await page.evaluate(() => scriptedSpeech.failUtterance())
  await captureScene(app, 'player-failure')

  await page.setViewportSize({ width: 320, height: 568 })
  await app.pressButtons('Retry', 'Speed and pause')
  await captureScene(app, 'player-pace-sheet', [
    'small-dark',
    'small-light',
    'large-text',
  ])
})

test('deep and long rows', async ({ app, page }) => {
  await app.importOutline(
    `${LONG_TITLE}.txt`,
    `${DEEP_OUTLINE_TEXT}\n\tThe end`
  )
  await app.pressButtons(/^Permits were/)
  await captureScene(app, 'outline-level-10')

  await app.pressButtons(/^Open player/)
  await captureScene(app, 'player-level-10')
  await app.pressButtons('Next row', 'Next row')
  await captureScene(app, 'player-long-row')

  await app.pressButtons('Next row')
  await page.evaluate(() => scriptedSpeech.finishUtterance())
  await captureScene(app, 'player-finished')

  await app.pressButtons('Close player', 'Outline options', 'Collapse all')
  await app.pressButtons(
    'Options for Individual rights',
    'Exclude this section'
  )
  await app.pressButtons(
    'Options for Strict scrutiny',
    'Exclude this section',
    'Expand Individual rights'
  )
  await captureScene(app, 'outline-all-excluded')
})
