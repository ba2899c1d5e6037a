import { THINKING_RANGE_SEC } from '@/features/settings/settings'
import { openSettingsFromPlayer } from './support/openSettingsFromPlayer'
import { recordTutorial } from './support/recordTutorial'

const TORTS_TEXT = `
Intentional torts
    Defenses
        Self-defense: reasonable force against an imminent threat
        Consent: express or implied, and limited to its scope
    Elements of battery
        Intent
        Harmful or offensive contact
        Causation
    Assault: D causes apprehension of imminent contact
    Trespass: D intentionally enters P's land
`

recordTutorial('quiz-me', async ({ app, page, recorder, gestures }) => {
  await app.importOutline('Torts.txt', TORTS_TEXT)
  await app.pressButtons(/^Self-defense/, 'Pause', /^Open player/)
  await recorder.startRecording()

  await recorder.showCaption(
    'In the Player, turn on <b>Quiz me</b> and press play.'
  )
  await gestures.tapElement(page.getByRole('switch', { name: 'Quiz me' }))
  await gestures.tapElement(app.getButton('Play'))

  await recorder.showCaption(
    'In a row like <b>“Term: rule,”</b> Obiter reads the term and waits for you.'
  )
  await recorder.recordUntilVisible(app.getText(/^Self-defense: reasonable/))
  await recorder.showCaption(
    'Then it reads the answer, so you can check yourself.'
  )
  await recorder.recordUntilVisible(app.getText(/^Your turn/))

  await recorder.showCaption('Ready sooner? Tap <b>Reveal</b>.')
  await gestures.tapElement(app.getButton('Reveal'))
  await recorder.recordUntilVisible(app.getText('3 items'))

  await recorder.showCaption(
    'For a short list, you hear <b>how many items</b> to recall.'
  )
  await recorder.recordUntilVisible(app.getText('Intent'))
  await recorder.showCaption('Then Obiter reads them one by one.')
  await recorder.recordUntilVisible(app.getText('Causation'))

  await recorder.showCaption(
    'Need longer? Change the <b>thinking time</b> in Settings.'
  )
  await openSettingsFromPlayer(app, recorder, gestures)
  await gestures.dragSlider('Quiz me thinking time', THINKING_RANGE_SEC, {
    from: 4,
    to: 8,
  })
  await recorder.recordFor(1500)
})
