import { test as baseTest, expect } from '@playwright/test'
import { App, NOW } from './App'
import { API_URL } from './ports'

/** Opens a fresh installation on Welcome, and fails the test on any console warning or error. */
export const test = baseTest.extend<{ app: App }>({
  async app({ page }, provideFixture) {
    const problems: string[] = []
    page.on('pageerror', (error) => problems.push(error.message))
    page.on('console', (message) => {
      const isProblem = ['warning', 'error'].includes(message.type())
      // Chromium itself logs every request that a test fails on purpose.
      if (isProblem && !message.text().startsWith('Failed to load resource'))
        problems.push(message.text())
    })

    await page.addInitScript(
      (switches) => {
        for (const [name, value] of Object.entries(switches)) localStorage[name] ??= value
      },
      { apiUrl: API_URL, fixedTime: NOW },
    )
    // Playwright would retry a covered click at other scroll positions, which alters the captures.
    const doubleTapGuard = page.getByTestId('double-tap-guard').first()
    await page.addLocatorHandler(doubleTapGuard, () =>
      doubleTapGuard.waitFor({ state: 'detached' }),
    )
    await page.goto('/')
    await provideFixture(new App(page))

    expect(problems).toEqual([])
  },
})

export { expect }
