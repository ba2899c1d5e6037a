import type { Locator, Page } from '@playwright/test'

const SWIPE_STEP_COUNT = 10
// Without a rest Chromium starts a fling, which swallows the next tap.
const SWIPE_REST_MS = 150

type ButtonName = string | RegExp

/** Operates the browser preview as a user would. */
export class PreviewApp {
  readonly spokenTexts: string[] = []

  constructor(readonly page: Page) {}

  async openApp(): Promise<void> {
    await this.page.exposeFunction('recordUtterance', (text: string) =>
      this.spokenTexts.push(text)
    )
    await this.page.addInitScript(
      "addEventListener('utterance', ({ detail }) => recordUtterance(detail.text))"
    )
    await this.page.goto('/')
  }

  getButton(name: ButtonName): Locator {
    return this.page.getByRole('button', { name, exact: true }).first()
  }

  /** Screens below the top one stay in the DOM, so hidden text is skipped. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .first()
  }

  async pressButtons(...names: ButtonName[]): Promise<void> {
    for (const name of names) await this.getButton(name).tap()
  }

  async openOutline(title: string): Promise<void> {
    await this.getText(title).tap()
  }

  async pickFile(
    fileName: string,
    content: string | Buffer,
    buttonName = 'Import'
  ): Promise<void> {
    const chooserPromise = this.page.waitForEvent('filechooser')
    await this.pressButtons(buttonName)
    const chooser = await chooserPromise
    await chooser.setFiles({
      name: fileName,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })
  }

  /** Imports a file from the Library and stays on its Outline screen. */
  async importOutline(
    fileName: string,
    content: string | Buffer
  ): Promise<void> {
    await this.pickFile(fileName, content)
    await this.pressButtons('Save')
    await this.getButton('Outline options').waitFor()
  }

  /** Answers the consent page that the button named `buttonName` opens. */
  async authorizeDropbox(
    answer: 'Allow' | 'Cancel',
    buttonName = 'Connect'
  ): Promise<void> {
    const popupPromise = this.page.waitForEvent('popup')
    await this.pressButtons(buttonName)
    const popup = await popupPromise
    await popup.getByRole('button', { name: answer }).dispatchEvent('click')
  }

  /** Drags a finger sideways. `onHold` runs before the finger lifts. */
  async swipeElement(
    target: Locator,
    distance: number,
    onHold?: () => Promise<void>
  ): Promise<void> {
    await target.scrollIntoViewIfNeeded()
    const box = (await target.boundingBox())!
    const startX = box.x + (box.width - distance) / 2
    const y = box.y + box.height / 2
    const session = await this.page.context().newCDPSession(this.page)

    for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: startX + (distance * step) / SWIPE_STEP_COUNT, y }],
      })
    }
    await this.page.waitForTimeout(SWIPE_REST_MS)
    await onHold?.()
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    })
    await session.detach()
  }

  /** Presses a button of the simulation panel, which is hidden at phone size. */
  async simulateEvent(label: string): Promise<void> {
    await this.page.locator('#panel').getByText(label).dispatchEvent('click')
  }

  async setStoreMode(mode: string): Promise<void> {
    await this.page
      .getByLabel('Purchase outcome')
      .selectOption(mode, { force: true })
  }
}
