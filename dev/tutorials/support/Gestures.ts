import type { Locator } from '@playwright/test'
import type { NumberRange } from '@/utils/snapToRange'
import type { Recorder } from './Recorder'
import { SCREEN_SIZE } from './videoFormat'

const GESTURE_LEAD_MS = 450
const HOLD_DURATION_MS = 330
const PRESS_DURATION_MS = 100
const DRAG_DURATION_MS = 750
const KEYSTROKE_DURATION_MS = 70
const SWIPE_START_X = 120
const SWIPE_DISTANCE = 140
const SLIDER_THUMB_WIDTH = 20

type Point = { x: number; y: number }

/**
 * Performs and records gestures under a finger indicator. It uses the mouse,
 * because Chromium takes a touch held during a slow capture as a long press.
 */
export class Gestures {
  constructor(private readonly recorder: Recorder) {}

  async tapElement(target: Locator): Promise<void> {
    await this.pressPoint(await this.findCenter(target))
    await this.releasePointer()
  }

  async swipeRight(target: Locator): Promise<void> {
    const { y } = await this.findCenter(target)
    await this.dragHorizontally({ x: SWIPE_START_X, y }, SWIPE_DISTANCE)
  }

  async dragSlider(
    label: string,
    { min, max }: NumberRange,
    { from, to }: { from: number; to: number }
  ): Promise<void> {
    const slider = this.recorder.page.getByRole('slider', { name: label })
    const center = await this.findCenter(slider)
    const { width } = (await slider.boundingBox())!
    const pointsPerUnit = (width - SLIDER_THUMB_WIDTH) / (max - min)
    const x = center.x + (from - (min + max) / 2) * pointsPerUnit
    await this.dragHorizontally({ x, y: center.y }, (to - from) * pointsPerUnit)
  }

  async typeText(text: string): Promise<void> {
    for (const character of text) {
      await this.recorder.page.keyboard.type(character)
      await this.recorder.recordFor(KEYSTROKE_DURATION_MS)
    }
  }

  /** Lets running animations end first, since they may move `target`. */
  private async findCenter(target: Locator): Promise<Point> {
    await this.recorder.waitUntilVisible(target)
    await this.recorder.recordFor(GESTURE_LEAD_MS)
    const { x, y, width, height } = (await target.boundingBox())!
    return { x: x + width / 2, y: y + height / 2 }
  }

  private async dragHorizontally(
    start: Point,
    distance: number
  ): Promise<void> {
    await this.pressPoint(start)
    await this.recorder.recordFor(DRAG_DURATION_MS, (progress) =>
      this.movePointer({ x: start.x + distance * progress, y: start.y })
    )
    await this.recorder.recordFor(HOLD_DURATION_MS)
    await this.releasePointer()
  }

  private async movePointer({ x, y }: Point): Promise<void> {
    await this.recorder.page.mouse.move(x, y)
    await this.recorder.compositor.setProperties({
      fingerX: x / SCREEN_SIZE.width,
      fingerY: y / SCREEN_SIZE.height,
    })
  }

  private async pressPoint(point: Point): Promise<void> {
    await this.movePointer(point)
    await this.recorder.fadeProperty('fingerOpacity', 1)
    await this.recorder.recordFor(HOLD_DURATION_MS)
    await this.recorder.page.mouse.down()
    await this.recorder.recordFor(PRESS_DURATION_MS)
  }

  /** Records nothing after the release, so that a transition can follow. */
  private async releasePointer(): Promise<void> {
    await this.recorder.fadeProperty('fingerOpacity', 0)
    await this.recorder.page.mouse.up()
  }
}
