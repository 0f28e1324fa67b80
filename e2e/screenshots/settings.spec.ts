import { captureScreen } from '../support/captureScreen'
import { expect, test } from '../support/test'

test.beforeEach(async ({ app }) => {
  await app.startAsNewUser({ intolerances: ['Lactose'] })
  await app.pressButton('Settings')
})

test('settings', async ({ app }) => {
  await captureScreen(app, 'settings')

  await app.pressButton(/^Language/)
  await captureScreen(app, 'settings-language')

  await app.pressButton('Close')
  await app.pressButton(/^Appearance/)
  await captureScreen(app, 'settings-appearance')

  await app.pressButton('Close')
  await app.getByRole('button', 'Delete account').scrollIntoViewIfNeeded()
  await captureScreen(app, 'settings-end')

  await app.pressButton('Sign out')
  await captureScreen(app, 'settings-sign-out')
})

test('preferences and about', async ({ app }) => {
  await app.pressButton(/^Profile/)
  await captureScreen(app, 'settings-profile')

  await app.pressButton('Back')
  await app.pressButton(/^Units/)
  await captureScreen(app, 'settings-glucose')

  await app.pressButton('Back')
  await app.pressButton(/^About/)
  await captureScreen(app, 'about')

  await app.getByText('Lucide').scrollIntoViewIfNeeded()
  await captureScreen(app, 'about-end')
})

test('support', async ({ app }) => {
  await app.pressButton('Contact support')
  await captureScreen(app, 'support')

  await app.fillField('Your message', 'My meter does not appear when I try to pair it.')
  await app.goOffline()
  await app.pressButton('Send message')
  await expect(app.getByRole('button', 'Send by email instead')).toBeVisible()
  await captureScreen(app, 'support-failed')

  await app.goOnline()
  await app.pressButton('Send message')
  await expect(app.getByRole('heading', 'Message sent')).toBeVisible()
  await captureScreen(app, 'support-sent')
})
