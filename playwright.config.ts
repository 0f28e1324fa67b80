import { defineConfig } from '@playwright/test'
import { findChromium } from './e2e/support/findChromium'
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/ports'

// Screenshots show the real catalogue; the acceptance checks use the small fixture.
const dataSource = process.env.E2E_DATA ?? 'fixtures'

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 600_000 },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: `npm run dev --prefix backend -- --temporary --data ${dataSource} --port ${API_PORT}`,
      url: `${API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    { command: `sirv dev/dist --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`, url: PREVIEW_URL },
  ],
})
