import { existsSync } from 'node:fs'
import path from 'node:path'

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..')
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output')

/** Separate from the defaults, so that `npm run dev` can keep running. */
export const BACKEND_ENVIRONMENT = {
  API_PORT: process.env.E2E_API_PORT ?? '8010',
  DROPBOX_PORT: process.env.E2E_DROPBOX_PORT ?? '8011',
  PREVIEW_PORT: process.env.E2E_PREVIEW_PORT ?? '5183',
  DATABASE_NAME: process.env.E2E_DATABASE_NAME ?? 'obiter_e2e',
  DATA_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'e2e-data'),
}

export const API_URL = `http://localhost:${BACKEND_ENVIRONMENT.API_PORT}`
export const PREVIEW_URL = `http://localhost:${BACKEND_ENVIRONMENT.PREVIEW_PORT}`

/** Returns undefined, for Playwright's own browser, when none is installed. */
export function findChromiumPath(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter)
  const candidatePaths = BROWSER_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name))
  )
  return process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync)
}
