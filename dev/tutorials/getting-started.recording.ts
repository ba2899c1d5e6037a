import { SAMPLE_OUTLINE_TEXT } from '@/assets/sampleOutline'
import { recordTutorial } from './support/recordTutorial'

recordTutorial('getting-started', async ({ app, page, recorder, gestures }) => {
  await app.getText('No outlines yet').waitFor()
  await recorder.startRecording()

  await recorder.showCaption(
    'Tap <b>Import</b> and pick a Word, OPML, Markdown or text outline.'
  )
  await recorder.recordFor(1500)
  page.once('filechooser', (chooser) =>
    chooser.setFiles({
      name: 'Torts.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from(SAMPLE_OUTLINE_TEXT),
    })
  )
  await gestures.tapElement(app.getButton('Import'))
  await recorder.recordTransition('present', app.getButton('Save'))

  await recorder.showCaption('Check the preview, then tap <b>Save</b>.')
  await recorder.recordFor(800)
  await gestures.tapElement(app.getButton('Save'))
  await recorder.recordTransition('push', app.getButton('Battery'))

  await recorder.showCaption(
    '<b>Tap any row</b> and Obiter reads aloud from there.'
  )
  await gestures.tapElement(app.getButton('Battery'))
  await recorder.recordFor(3200)

  await recorder.showCaption(
    'Tap the bar at the bottom to open the <b>Player</b>.'
  )
  await gestures.tapElement(app.getButton(/^Open player/))
  await recorder.recordTransition('present', app.getButton('Close player'))

  await recorder.showCaption(
    'The <b>highlight</b> follows each word as it is spoken.'
  )
  await recorder.recordFor(2500)

  await recorder.showCaption(
    'Move one <b>row</b> at a time, or jump a whole <b>section</b>.'
  )
  await gestures.tapElement(app.getButton('Next row'))
  await recorder.recordFor(1200)
  await gestures.tapElement(app.getButton('Next section'))
  await recorder.recordFor(1200)

  await recorder.showCaption(
    '<b>Lock your phone</b> and go. Obiter keeps reading.'
  )

  await recorder.showCaption('<b>Pause</b> any time.<br>Your place is saved.')
  await gestures.tapElement(app.getButton('Pause'))
  await recorder.recordFor(1200)
})
