import { defineConfig } from '@playwright/test'
import {
  API_URL,
  BACKEND_ENVIRONMENT,
  findChromiumPath,
  PREVIEW_URL,
} from './e2e/support/environment'

const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel error'
const START_TIMEOUT_MS = 300_000

export default defineConfig({
  outputDir: 'output/playwright',
  reporter: 'list',
  // The tests share the Dropbox stand-in's one directory.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      testMatch: '*.scenes.ts',
      timeout: 0,
    },
    {
      name: 'tutorials',
      testDir: 'dev/tutorials',
      testMatch: '*.recording.ts',
      timeout: 0,
    },
    {
      name: 'bench',
      testDir: 'bench/preview',
      testMatch: '*.bench.ts',
      timeout: 0,
    },
  ],
  webServer: [
    {
      command: 'npx tsx dev/launcher/backend.ts',
      env: BACKEND_ENVIRONMENT,
      url: `${API_URL}/health/ready`,
      timeout: START_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
    },
    {
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${BACKEND_ENVIRONMENT.PREVIEW_PORT} --strictPort`,
      env: { VITE_API_URL: API_URL },
      url: PREVIEW_URL,
      timeout: START_TIMEOUT_MS,
    },
  ],
})
