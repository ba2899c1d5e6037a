import { readFileSync } from 'node:fs'
import path from 'node:path'
import type { Page } from '@playwright/test'
import { PROJECT_DIRECTORY } from '../../../e2e/support/environment'

const FONT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src/assets/fonts')
const FILE_NAMES_BY_WEIGHT = {
  400: 'Inter-Regular.ttf',
  600: 'Inter-SemiBold.ttf',
}

/** Supplies Inter to an HTTP page, which cannot link to the local fonts.css. */
export async function loadInterFont(page: Page): Promise<void> {
  for (const [weight, fileName] of Object.entries(FILE_NAMES_BY_WEIGHT)) {
    const base64 = readFileSync(path.join(FONT_DIRECTORY, fileName), 'base64')
    await page.addStyleTag({
      content: `@font-face { font-family: Inter; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}) }`,
    })
  }
}
