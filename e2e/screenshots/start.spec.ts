import { App } from '../support/App'
import { captureScreen } from '../support/captureScreen'
import { expect, test } from '../support/test'

test('sign-in and onboarding', async ({ app }) => {
  await expect(app.getByRole('button', 'Sign in or sign up')).toBeVisible()
  await captureScreen(app, 'welcome')

  await app.pressButton('Sign in or sign up')
  await captureScreen(app, 'welcome-notice-required')

  const code = await app.requestCode()
  await app.fillField('Six-digit code', code === '000000' ? '111111' : '000000')
  await expect(app.getByText(/isn’t right/)).toBeVisible()
  await captureScreen(app, 'sign-in-wrong-code')

  await app.pressButton('Back')
  await app.goOffline()
  await app.pressButton('Send my code')
  await expect(app.getByText(/^Needs connection/)).toBeVisible()
  await captureScreen(app, 'sign-in-offline')

  await app.goOnline()
  await app.page.reload()
  await app.signIn()
  await expect(app.getByRole('heading', 'Let’s start with you')).toBeVisible()
  await captureScreen(app, 'onboarding-1')

  await app.fillField('Upper target', '40')
  await captureScreen(app, 'onboarding-invalid-target')
  await app.fillField('Upper target', '10')

  await app.pressButton('Continue')
  await app.getByRole('checkbox', 'Lactose').click()
  await app.fillField('Add an ingredient', 'olives')
  await app.page.keyboard.press('Enter')
  await app.getByRole('heading', 'What do you eat?').scrollIntoViewIfNeeded()
  await captureScreen(app, 'onboarding-2')

  await app.pressButton('Continue')
  await captureScreen(app, 'onboarding-3')

  await app.pressButton('Start using Steadyfork')
  await expect(app.getByText('No meals planned')).toBeVisible()
  await captureScreen(app, 'home-empty')

  await app.loadSampleData()
  await expect(app.getByText(/carbs planned/)).toBeVisible()
  await captureScreen(app, 'home')
})

test('storage failure', async ({ app }) => {
  // Opening the device's data clears the token, which the stand-in keeps in localStorage.
  await app.page.addInitScript(() => {
    Storage.prototype.removeItem = () => {
      throw new Error('The storage is unavailable')
    }
  })
  await app.page.reload()
  await expect(app.getByText('We couldn’t open your data')).toBeVisible()
  await captureScreen(app, 'storage-failure')
})

// The `app` fixture would fail this test, because React logs the rendering error.
test('crash', async ({ page }) => {
  const app = new App(page)
  await page.addInitScript(() => localStorage.setItem('fixedTime', 'invalid'))
  await page.goto('/')
  await expect(app.getByText('Something went wrong')).toBeVisible()
  await captureScreen(app, 'crash')
})
