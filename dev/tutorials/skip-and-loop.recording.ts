import { recordTutorial } from './support/recordTutorial'

const TORTS_TEXT = `
Battery
    Intent to make contact
    Harmful or offensive contact
Assault
    Imminent apprehension
    Words alone are not enough
False imprisonment
    Intent to confine
    A bounded area
    Awareness or harm
Trespass to land
    D intentionally enters P's land
`

recordTutorial('skip-and-loop', async ({ app, recorder, gestures }) => {
  await app.importOutline('Torts.txt', TORTS_TEXT)
  await recorder.startRecording()

  await recorder.showCaption(
    'Know a row already?<br><b>Swipe right</b> to exclude it.'
  )
  await gestures.swipeRight(app.getButton(/^Harmful/))
  await recorder.recordFor(1200)

  await recorder.showCaption(
    'Swipe a <b>heading</b> to exclude its whole section.'
  )
  await gestures.swipeRight(app.getButton('Assault'))
  await recorder.recordFor(1200)

  await recorder.showCaption('Obiter <b>skips</b> excluded rows as it reads.')
  await gestures.tapElement(app.getButton('Intent to make contact'))
  await recorder.recordUntilVisible(app.getText(/Row 8 of 12/))
  await gestures.tapElement(app.getButton('Pause'))

  await recorder.showCaption('<b>Swipe again</b> to bring a row back.')
  await gestures.swipeRight(app.getButton(/^Harmful/))
  await recorder.recordFor(1000)

  await recorder.showCaption(
    'To drill a hard section, open its menu and tap <b>Loop this section</b>.'
  )
  await gestures.tapElement(app.getButton('Options for False imprisonment'))
  await recorder.recordFor(1000)
  await gestures.tapElement(app.getButton('Loop this section'))

  await recorder.showCaption('Obiter reads to the end<br>of the section…')
  await recorder.recordUntilVisible(app.getText(/Row 10 of 12/))
  await recorder.recordFor(1000)
  await recorder.showCaption('…then <b>starts it again</b>.')
  await recorder.recordUntilVisible(app.getText(/Row 8 of 12/))

  await recorder.showCaption(
    'Got it down? Open the Player and <b>clear the loop</b>.'
  )
  await gestures.tapElement(app.getButton(/^Open player/))
  await recorder.recordTransition('present', app.getButton('Close player'))
  await recorder.recordFor(800)
  await gestures.tapElement(app.getButton(/^Stop looping/))
  await recorder.recordFor(1500)
})
