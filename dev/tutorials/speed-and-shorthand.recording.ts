import { DELAY_RANGE_SEC, SPEED_RANGE } from '@/features/settings/settings'
import { openSettingsFromPlayer } from './support/openSettingsFromPlayer'
import { recordTutorial } from './support/recordTutorial'

const TORTS_TEXT = `
Negligence
    Duty
        D must act as the RPP would act under the same circumstances
        The RPP has the same physical abilities as D
        A child is held to the RPP standard only in adult activities
    Breach
        D owes P a duty, and breaches it by acting w/o reasonable care
        RIL lets the jury infer breach from the accident itself
        RIL requires that D controlled the instrumentality
    Damages
        P must prove actual harm and take reasonable steps to mitigate it
`

recordTutorial('speed-and-shorthand', async ({ app, recorder, gestures }) => {
  await app.importOutline('Torts.txt', TORTS_TEXT)
  await app.pressButtons(/^D must act/, 'Pause', /^Open player/)
  await recorder.startRecording()

  await recorder.showCaption(
    'In the Player, drag <b>Speed</b> to listen faster or slower.'
  )
  await gestures.tapElement(app.getButton('Play'))
  await gestures.dragSlider('Speed', SPEED_RANGE, { from: 1, to: 1.5 })
  await recorder.recordFor(2000)

  await recorder.showCaption(
    'Lengthen the <b>pause</b> to let each row sink in.'
  )
  await gestures.dragSlider('Pause after each row', DELAY_RANGE_SEC, {
    from: 0.8,
    to: 2,
  })
  await recorder.recordFor(1000)

  await recorder.showCaption(
    'Each outline keeps its own pace, until you tap <b>Reset to global</b>.'
  )
  await recorder.recordFor(1400)
  await gestures.tapElement(app.getText('Reset to global'))
  await recorder.recordUntilVisible(app.getText('Row 7 of 11'))

  await recorder.showCaption(
    'Shorthand is spoken in full:<br><b>“defendant owes plaintiff a duty”</b>'
  )

  await recorder.showCaption(
    'To add your own, go to <b>Settings</b>, then <b>Abbreviations</b>.'
  )
  await openSettingsFromPlayer(app, recorder, gestures)
  await gestures.tapElement(app.getButton(/^Abbreviations/))
  await recorder.recordTransition('push', app.getButton(/^RPP/))

  await recorder.showCaption(
    'Obiter spots unknown shorthand.<br><b>Tap one</b> and type what to say.'
  )
  await recorder.recordFor(1000)
  await gestures.tapElement(app.getButton(/^RPP/))
  await recorder.recordFor(1200)
  await gestures.typeText('reasonably prudent person')
  await gestures.tapElement(app.getButton('Save'))
  await recorder.waitUntilVisible(app.getButton(/^Edit RPP/))

  await recorder.showCaption(
    'Now it’s read <b>your way</b><br>in every outline.'
  )
})
