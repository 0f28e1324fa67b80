import type { App } from '../support/App'
import { expect, test } from '../support/test'

async function openShoppingList(app: App) {
  await app.openTab('Plan')
  await app.pressButton('Shopping list')
}

async function signOut(app: App) {
  await app.pressButton('Back')
  await app.openTab('Home')
  await app.pressButton('Settings')
  await app.pressButton(/^Sign out/)
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click()
}

test('two accounts on one phone keep their records apart', async ({ app }) => {
  await app.startAsNewUser()
  await openShoppingList(app)
  await app.fillField('Add an item', 'Green tea')
  await app.pressButton('Add to list')
  await expect(app.getByRole('checkbox', 'Green tea')).toBeVisible()
  await signOut(app)

  await app.signIn(`second-${app.email}`)
  await app.completeOnboarding()
  await openShoppingList(app)
  await expect(app.getByText('Your list is empty')).toBeVisible()
  await signOut(app)

  await app.signIn()
  await openShoppingList(app)
  await expect(app.getByRole('checkbox', 'Green tea')).toBeVisible()
})

test('the test login signs in on the dev server', async ({ app }) => {
  await app.requestCode('demo@steadyfork.test')

  await app.fillField('Six-digit code', '123456')

  await expect(app.getByRole('heading', 'Let’s start with you')).toBeVisible()
})

test('Welcome scrolls to the unchecked notice on a small screen', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 480 })

  await app.pressButton('Sign in or sign up')

  await expect(app.getByRole('checkbox', /not a medical device/)).toBeInViewport({ ratio: 1 })
})
