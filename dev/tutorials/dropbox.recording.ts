import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { writeDropboxFile } from '../../e2e/support/dropboxDirectory'
import { loadInterFont } from './support/loadInterFont'
import { recordTutorial } from './support/recordTutorial'
import { SCREEN_SIZE } from './support/videoFormat'

const EDITOR_URL = pathToFileURL(path.join(__dirname, 'support/editor.html'))
const FILE_NAME = 'Contracts.txt'
const CONTRACTS_TEXT = `Offer
    Shows intent to be bound
    Terms are reasonably certain
Acceptance
    Mirror image rule: terms must match
    Mailbox rule: effective when sent
Consideration
    A bargained-for exchange`

recordTutorial(
  'dropbox',
  async ({ app, context, page, recorder, gestures }) => {
    const fileButton = app.getButton(/^Contracts\.txt/)
    const editorPage = await context.newPage()
    const editor = editorPage.getByRole('textbox')
    await editorPage.goto(EDITOR_URL.href)
    await editor.fill(CONTRACTS_TEXT)
    writeDropboxFile(FILE_NAME, CONTRACTS_TEXT)
    await app.getText('No outlines yet').waitFor()
    await recorder.startRecording()

    await recorder.showCaption(
      'In the Library, tap the <b>cloud</b>, then <b>Connect</b>.'
    )
    await gestures.tapElement(app.getButton('Dropbox'))
    await recorder.recordTransition('push', app.getButton('Connect'))
    await recorder.recordFor(1000)
    const popupPromise = page.waitForEvent('popup')
    await gestures.tapElement(app.getButton('Connect'))
    const consentPage = await popupPromise
    await consentPage.setViewportSize(SCREEN_SIZE)
    await loadInterFont(consentPage)
    const allowButton = consentPage.getByRole('button', { name: 'Allow' })
    await recorder.recordTransition('present', allowButton)

    await recorder.showCaption(
      'Sign in and tap <b>Allow</b>. Obiter sees only its own folder.'
    )
    await recorder.recordFor(1400)
    await gestures.tapElement(allowButton)
    await recorder.recordTransition('dismiss', app.getText('Up to date'))

    await recorder.showCaption(
      'Outlines you save to <b>Apps › Obiter</b> arrive on their own.'
    )
    await recorder.recordFor(1600)
    await gestures.tapElement(fileButton)
    await recorder.recordTransition('push', app.getButton('Offer'))

    await recorder.showCaption('Swipe to exclude what you know.')
    await gestures.swipeRight(app.getButton('Offer'))
    await recorder.recordFor(1200)

    await recorder.showCaption(
      'After class, <b>edit the file</b> on your laptop and save it.'
    )
    await recorder.recordTransition('present', editor)
    await recorder.recordFor(800)
    await gestures.typeText('\n    Past consideration does not count')
    await recorder.recordFor(1000)
    writeDropboxFile(FILE_NAME, await editor.inputValue())
    await recorder.recordTransition(
      'dismiss',
      app.getButton(/^Past consideration/)
    )

    await recorder.showCaption(
      'The <b>new row</b> arrives, and your exclusions stay as they were.'
    )
    await recorder.recordFor(3000)

    await recorder.showCaption(
      'To check for changes yourself, tap <b>Sync now</b>.'
    )
    await gestures.tapElement(app.getButton('Back'))
    await recorder.recordTransition('pop', app.getButton('Sync now'))
    await recorder.recordFor(1000)
    await gestures.tapElement(app.getButton('Sync now'))
    await recorder.recordFor(1500)
  }
)
