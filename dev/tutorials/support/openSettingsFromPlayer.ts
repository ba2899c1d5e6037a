import type { PreviewApp } from '../../../e2e/support/PreviewApp'
import type { Gestures } from './Gestures'
import type { Recorder } from './Recorder'

export async function openSettingsFromPlayer(
  app: PreviewApp,
  recorder: Recorder,
  gestures: Gestures
): Promise<void> {
  await gestures.tapElement(app.getButton('Close player'))
  await recorder.recordTransition('dismiss', app.getButton('Outline options'))
  await gestures.tapElement(app.getButton('Back'))
  await recorder.recordTransition('pop', app.getButton('Settings'))
  await gestures.tapElement(app.getButton('Settings'))
  await recorder.recordTransition('push', app.getButton(/^Abbreviations/))
}
