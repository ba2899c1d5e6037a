import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import type { Page } from '@playwright/test'
import { lightColors } from '@/theme/colors'
import { PROJECT_DIRECTORY } from '../../../e2e/support/environment'
import { FRAME_RATE } from './videoFormat'

const FRAME_URL = pathToFileURL(path.join(__dirname, 'frame.html')).href
const ENCODER_PATH = path.join(__dirname, 'encode_video.py')

export type Transition = 'push' | 'pop' | 'present' | 'dismiss'

/** Lays out video frames in frame.html, captures them and encodes them. */
export class FrameCompositor {
  private readonly imagePaths: string[] = []
  /** Null when frame.html has changed since the last capture. */
  private currentImagePath: string | null = null

  constructor(
    private readonly page: Page,
    private readonly frameDirectory: string
  ) {}

  get frameCount(): number {
    return this.imagePaths.length
  }

  async loadLayout(coverColor: string): Promise<void> {
    await this.page.goto(FRAME_URL)
    await this.setProperties({
      coverColor,
      textColor: lightColors.onCover,
      trimColor: lightColors.coverTrim,
      highlightColor: lightColors.wordHighlight,
      bezelColor: lightColors.text,
    })
  }

  /** Sets custom properties that frame.css reads. */
  async setProperties(values: Record<string, string | number>): Promise<void> {
    this.currentImagePath = null
    await this.page.evaluate((entries) => {
      for (const [name, value] of entries)
        document.body.style.setProperty(`--${name}`, String(value))
    }, Object.entries(values))
  }

  async setHtml(elementId: string, html: string): Promise<void> {
    this.currentImagePath = null
    await this.page.locator(`#${elementId}`).evaluate((element, innerHtml) => {
      element.innerHTML = innerHtml
    }, html)
  }

  async setScreenImage(png: Buffer): Promise<void> {
    this.currentImagePath = null
    await this.page.evaluate((base64) => {
      const image = document.querySelector<HTMLImageElement>('#screen')!
      image.src = `data:image/png;base64,${base64}`
      return image.decode()
    }, png.toString('base64'))
  }

  /** Keeps the current screen image as the one that `transition` leaves. */
  async prepareTransition(transition: Transition): Promise<void> {
    this.currentImagePath = null
    await this.page.evaluate((className) => {
      const [previousImage, image] = Array.from(document.images)
      document.body.className = className
      previousImage.src = image.src
      return previousImage.decode()
    }, transition)
  }

  async appendFrame(): Promise<void> {
    this.currentImagePath ??= await this.captureImage()
    this.imagePaths.push(this.currentImagePath)
  }

  encodeVideo(outputPath: string): void {
    const listPath = path.join(this.frameDirectory, 'frames.json')
    const frameList = { frameRate: FRAME_RATE, imagePaths: this.imagePaths }
    writeFileSync(listPath, JSON.stringify(frameList))
    execFileSync(
      'poetry',
      ['run', 'python', ENCODER_PATH, listPath, outputPath],
      {
        cwd: path.join(PROJECT_DIRECTORY, 'server'),
      }
    )
  }

  private async captureImage(): Promise<string> {
    const imagePath = path.join(this.frameDirectory, `${this.frameCount}.jpg`)
    await this.page.screenshot({ path: imagePath, quality: 100 })
    return imagePath
  }
}
