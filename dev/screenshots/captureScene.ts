import path from 'node:path'
import { expect } from '@playwright/test'
import { MIN_TOUCH_SIZE } from '@/theme/metrics'
import { OUTPUT_DIRECTORY } from '../../e2e/support/environment'
import type { PreviewApp } from '../../e2e/support/PreviewApp'
import { findLayoutFaults } from './findLayoutFaults'
import { setFontScale } from './setFontScale'

const SETTLE_DURATION_MS = 300
const REGULAR_SIZE = { width: 390, height: 844 }
const SMALL_SIZE = { width: 320, height: 568 }
// Short enough for the compact layouts, which large text selects on a phone.
const LARGE_TEXT_SIZE = { width: 390, height: 716 }

const VARIANTS = [
  { name: 'dark', colorScheme: 'dark', size: REGULAR_SIZE, fontScale: 1 },
  { name: 'light', colorScheme: 'light', size: REGULAR_SIZE, fontScale: 1 },
  { name: 'small-dark', colorScheme: 'dark', size: SMALL_SIZE, fontScale: 1 },
  { name: 'small-light', colorScheme: 'light', size: SMALL_SIZE, fontScale: 1 },
  {
    name: 'large-text',
    colorScheme: 'light',
    size: LARGE_TEXT_SIZE,
    fontScale: 2,
  },
] as const

/** Captures the current screen in each variant and checks its layout. */
export async function captureScene(
  { page }: PreviewApp,
  sceneName: string,
  variantNames = VARIANTS.map(({ name }) => name)
): Promise<void> {
  for (const { name, colorScheme, size, fontScale } of VARIANTS) {
    if (!variantNames.includes(name)) continue

    await page.emulateMedia({ colorScheme })
    await page.setViewportSize(size)
    await page.evaluate(setFontScale, fontScale)
    await page.waitForTimeout(SETTLE_DURATION_MS)
    await page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        'screenshots',
        name,
        `${sceneName}.png`
      ),
    })

    const faults = await page.evaluate(findLayoutFaults, MIN_TOUCH_SIZE)
    expect.soft(faults, `${sceneName} in ${name}`).toEqual([])
  }
  await page.evaluate(setFontScale, 1)
  await page.setViewportSize(REGULAR_SIZE)
}
