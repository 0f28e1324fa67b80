import { captureScreen } from '../support/captureScreen'
import { expect, test } from '../support/test'

test('sign-in and onboarding', async ({ app }) => {
  await expect(app.getByRole('button', 'Sign in or sign up')).toBeVisible()
  await captureScreen(app, 'welcome')

  const code = await app.requestCode()
  await app.fillField('Six-digit code', code === '000000' ? '111111' : '000000')
  await expect(app.getByText(/isn’t right/)).toBeVisible()
  await captureScreen(app, 'sign-in-wrong-code')

  await app.pressButton('Back')
  await app.goOffline()
  await app.pressButton('Send my code')
  await captureScreen(app, 'sign-in-offline')

  await app.goOnline()
  await app.page.reload()
  await app.signIn()
  await app.fillField('First name (optional)', 'Margaret')
  await captureScreen(app, 'onboarding-1')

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
