import type { App } from '../support/App'
import { openSettingsRow } from '../support/backups'
import { expect, test } from '../support/test'

/** The SUPPORT_EMAIL of the dev server. */
const SUPPORT_INBOX_ADDRESS = 'support@steadyfork.test'
const LACTOSE_RECIPE_TITLE = 'Broccoli and Cheddar soup'

async function switchToFrench(app: App): Promise<void> {
  await openSettingsRow(app, /^Language/)
  await app.getByRole('radio', 'Français').click()
  await app.pressButton('Retour')
}

async function sendSupportMessage(app: App, message: string): Promise<void> {
  await openSettingsRow(app, /^Contact support/)
  await app.fillField('Your message', message)
  await app.pressButton('Send message')
}

test('a unit change shows on Home and in the diary at once', async ({ app }) => {
  await app.startAsNewUser({ unit: 'mg/dL' })
  await app.openTab('Diary')
  await app.pressButton('Add reading')
  await app.fillField('Glucose value', '126')
  await app.pressButton('Save')
  await expect(app.getByRole('button', /126\smg\/dL, In range/)).toBeVisible()
  await app.openTab('Home')

  await openSettingsRow(app, /^Units/)
  await app.pickOption('Glucose unit', 'mmol/L')
  await app.pressButton('Save')
  await expect(app.getByRole('heading', 'Settings')).toBeVisible()
  await app.pressButton('Back')

  await expect(app.getByText('7.0')).toBeVisible()
  await app.openTab('Diary')
  await expect(app.getByRole('button', /7\.0\smmol\/L, In range/)).toBeVisible()
})

test('a language change keeps conflicting recipes hidden', async ({ app }) => {
  await app.startAsNewUser({ intolerances: ['Lactose'] })
  await app.openTab('Recipes')
  await app.getByRole('searchbox', 'Dish or ingredient').fill(LACTOSE_RECIPE_TITLE)
  await expect(app.getByText('0 shown · 1 hidden')).toBeVisible()
  await app.openTab('Home')

  await switchToFrench(app)

  await app.getByRole('tab', 'Recettes').click()
  await expect(app.getByText('Affichées : 0 · masquées : 1')).toBeVisible()
})

test('articles follow the chosen language after a restart', async ({ app }) => {
  await app.startAsNewUser()
  await switchToFrench(app)

  await app.page.reload()

  await app.getByRole('tab', 'Conseils').click()
  await expect(app.getByText('La méthode de l’assiette')).toBeVisible()
})

test('a support message reaches the support inbox', async ({ app }) => {
  const message = `A question from ${app.email}`
  await app.startAsNewUser()

  await sendSupportMessage(app, message)

  await expect(app.getByRole('heading', 'Message sent')).toBeVisible()
  expect(await app.listMails(SUPPORT_INBOX_ADDRESS)).toContainEqual(
    expect.objectContaining({ text: expect.stringContaining(message) }),
  )
})

test('a failed support message is kept and offered as a pre-filled mail', async ({ app }) => {
  const message = 'My meter does not pair.'
  await app.startAsNewUser()
  await app.goOffline()

  await sendSupportMessage(app, message)
  await app.pressButton('Send by email instead')

  await expect(app.getByRole('textbox', 'Your message')).toHaveValue(message)
  await expect
    .poll(() => app.getLastSharedItem())
    .toEqual({
      kind: 'mail',
      name: 'support@steadyfork.example',
      content: `Steadyfork support\n\n${message}`,
    })
})

test('signing out returns to Welcome', async ({ app }) => {
  await app.startAsNewUser()
  await openSettingsRow(app, /^Sign out/)

  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()

  await expect(app.getByRole('button', 'Sign in or sign up')).toBeVisible()
})
