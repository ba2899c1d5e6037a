import { expect, type Locator, type Page } from '@playwright/test'
import type { FrameCompositor, Transition } from './FrameCompositor'
import { FRAME_DURATION_MS } from './videoFormat'

const CARD_DURATION_MS = 1600
const FADE_DURATION_MS = 170
const TRANSITION_DURATION_MS = 370
const LAYOUT_DURATION_MS = 100
const CAPTION_LEAD_MS = 1100
const READING_MS_PER_CHARACTER = 50

function applyEasing(fraction: number): number {
  return (1 - Math.cos(Math.PI * fraction)) / 2
}

/**
 * Records a page frame by frame. The page's clock is paused and advances only
 * by the duration of each frame, so pacing is independent of the machine.
 */
export class Recorder {
  private captionEndMs = 0

  constructor(
    public page: Page,
    readonly compositor: FrameCompositor
  ) {}

  private get elapsedMs(): number {
    return this.compositor.frameCount * FRAME_DURATION_MS
  }

  /** Records the title card. Steps before this call are not in the video. */
  async startRecording(): Promise<void> {
    const pageTimeMs = await this.page.evaluate(() => Date.now())
    await this.page.clock.pauseAt(pageTimeMs + 10_000)
    const session = await this.page.context().newCDPSession(this.page)
    await session.send('Animation.setPlaybackRate', { playbackRate: 0 })

    await this.recordFor(CARD_DURATION_MS)
    await this.fadeProperty('cardOpacity', 0)
  }

  async showClosingCard(label: string, title: string): Promise<void> {
    await this.finishCaption()
    await this.compositor.setHtml('cardLabel', label)
    await this.compositor.setHtml('cardTitle', title)
    await this.fadeProperty('cardOpacity', 1)
    await this.recordFor(CARD_DURATION_MS)
  }

  /** Replaces the caption once it has been read. `<b>` highlights words. */
  async showCaption(html: string): Promise<void> {
    await this.finishCaption()
    await this.compositor.setHtml('caption', html)
    await this.fadeProperty('captionOpacity', 1)
    await this.recordFor(CAPTION_LEAD_MS)
    const characterCount = html.replace(/<\/?b>/g, '').length
    this.captionEndMs =
      this.elapsedMs + characterCount * READING_MS_PER_CHARACTER
  }

  /** `onFrame` runs before each frame, with an eased progress that ends at 1. */
  async recordFor(
    durationMs: number,
    onFrame?: (progress: number) => Promise<void>
  ): Promise<void> {
    const frameCount = Math.round(durationMs / FRAME_DURATION_MS)
    for (let index = 1; index <= frameCount; index += 1) {
      await onFrame?.(applyEasing(index / frameCount))
      await this.recordFrame()
    }
  }

  async recordUntilVisible(target: Locator, timeoutMs = 15_000): Promise<void> {
    const deadlineMs = this.elapsedMs + timeoutMs
    while (!(await target.isVisible())) {
      if (this.elapsedMs > deadlineMs)
        throw new Error(
          `${target} is not visible after ${timeoutMs} ms of video`
        )
      await this.recordFrame()
    }
  }

  async fadeProperty(name: string, finalOpacity: 0 | 1): Promise<void> {
    await this.recordFor(FADE_DURATION_MS, (progress) =>
      this.compositor.setProperties({
        [name]: finalOpacity === 1 ? progress : 1 - progress,
      })
    )
  }

  /**
   * Slides to the screen that contains `target`, which may be in another page.
   * The preview changes screens without the native stack's animation.
   */
  async recordTransition(
    transition: Transition,
    target: Locator
  ): Promise<void> {
    this.page = target.page()
    // Otherwise an element under the last tap shows its hover style.
    await this.page.mouse.move(0, 0)
    await this.waitUntilVisible(target)
    await this.page.clock.runFor(LAYOUT_DURATION_MS)
    await this.compositor.prepareTransition(transition)
    await this.captureScreen()
    await this.recordFor(TRANSITION_DURATION_MS, (transitionProgress) =>
      this.compositor.setProperties({ transitionProgress })
    )
  }

  /** Waits without recording, for work that takes real time, such as a request. */
  async waitUntilVisible(target: Locator): Promise<void> {
    await expect(async () => {
      await this.page.clock.runFor(FRAME_DURATION_MS)
      await expect(target).toBeVisible({ timeout: 100 })
    }).toPass({ intervals: [100], timeout: 30_000 })
  }

  /** Records until the caption has been visible long enough to read. */
  private async finishCaption(): Promise<void> {
    await this.recordFor(this.captionEndMs - this.elapsedMs)
  }

  private async recordFrame(): Promise<void> {
    await this.page.clock.runFor(FRAME_DURATION_MS)
    const needsCapture = await this.page.evaluate(
      (durationMs) => advanceAnimations(durationMs),
      FRAME_DURATION_MS
    )
    if (needsCapture) await this.captureScreen()
    await this.compositor.appendFrame()
  }

  private async captureScreen(): Promise<void> {
    // Hiding the caret would mutate the DOM and so request another capture.
    const png = await this.page.screenshot({ caret: 'initial' })
    await this.compositor.setScreenImage(png)
  }
}
