import { setTimeout as delay } from 'node:timers/promises'
import { captureScreen } from '../support/captureScreen'
import { API_URL } from '../support/ports'
import { expect, test } from '../support/test'

const EMPTY_PAGE = {
  items: [],
  withdrawnIds: [],
  nextCursor: '0',
  hasMore: true,
  remainingCount: 1060,
  importId: null,
  isReset: false,
}

test('recipes', async ({ app }) => {
  await app.startAsNewUser({ intolerances: ['Lactose'] })
  await app.openTab('Recipes')
  await app
    .getByRole('button', /to favourites$/)
    .first()
    .click()
  await captureScreen(app, 'recipes')

  await app.pressButton('Favourites')
  await expect(app.getByRole('heading', 'Favourites')).toBeVisible()
  await captureScreen(app, 'favourites')
  await app.pressButton('Back')

  await app.pressButton('Filters')
  await captureScreen(app, 'recipes-filters')
  await app.pressButton('Close')

  await app.getByRole('searchbox', 'Dish or ingredient').fill('zzz')
  await expect(app.getByText('No recipes found')).toBeVisible()
  await captureScreen(app, 'recipes-no-match')

  await app.getByRole('searchbox', 'Dish or ingredient').fill('salmon')
  await app
    .getByRole('button', /salmon.* carbs$/i)
    .first()
    .click()
  await expect(app.getByRole('button', 'Cook')).toBeVisible()
  await captureScreen(app, 'recipe-detail')
  await app.getByText(/check labels for allergens/).scrollIntoViewIfNeeded()
  await captureScreen(app, 'recipe-method')

  await app.pressButton('Cook')
  await captureScreen(app, 'cooking')
  await app.pressButton('Back')
  await app.pressButton('Add to plan')
  await captureScreen(app, 'add-to-plan')
})

test('recipes before the first sync', async ({ app }) => {
  await app.page.route(`${API_URL}/recipes*`, (route) => route.abort())
  await app.signIn()
  await app.completeOnboarding()
  await app.openTab('Recipes')
  await expect(app.getByText('Recipes need a first connection.')).toBeVisible()
  await captureScreen(app, 'recipes-offline')

  // A request without any response would reach its timeout before the last variant.
  await app.page.route(`${API_URL}/recipes*`, async (route) => {
    await delay(2000)
    await route.fulfill({ json: EMPTY_PAGE })
  })
  await app.pressButton('Try again')
  await expect(app.getByText(/^Downloading recipes/)).toBeVisible()
  await captureScreen(app, 'recipes-loading')
  await app.page.unrouteAll({ behavior: 'ignoreErrors' })

  await app.pressButton('Favourites')
  await captureScreen(app, 'favourites-empty')
})

test('plan', async ({ app }) => {
  await app.startAsNewUser()
  await app.openTab('Plan')
  await expect(app.getByRole('button', 'Add Lunch, Tue 12 Jan')).toBeVisible()
  await captureScreen(app, 'plan-empty')

  await app.pressButton('Add Lunch, Tue 12 Jan')
  await captureScreen(app, 'meal-picker')
  await app.pressButton('Write your own meal')
  await app.fillField('What are you having?', 'Lunch at the café')
  await captureScreen(app, 'plan-free-text')
  await app.pressButton('Save')
  await expect(app.getByRole('button', /Lunch at the café/)).toBeVisible()
  await app.loadSampleData()
  await app.openTab('Plan')
  await expect(app.getByRole('button', /^Dinner, Wed 13 Jan/)).toBeVisible()
  await captureScreen(app, 'plan')

  await app.pressButton(/^Dinner, Wed 13 Jan/)
  await captureScreen(app, 'plan-meal-menu')
  await app.pressButton('Swap for a suggestion')
  await expect(app.getByRole('button', 'More ideas')).toBeVisible()
  await captureScreen(app, 'plan-swap')
  await app.pressButton('Close')
  await app.pressButton(/^Dinner, Wed 13 Jan/)
  await app.pressButton('Move')
  await captureScreen(app, 'plan-move')
})

test('plan on the last day of the week', async ({ app }) => {
  await app.setSwitch('fixedTime', '2027-01-17T07:30:00.000Z')
  await app.returnToForeground()
  await app.startAsNewUser()
  await app.openTab('Plan')
  await app.pressButton('Fill my week')
  await expect(app.getByText('3 meals added.')).toBeVisible()
  await captureScreen(app, 'plan-last-day')
})

test('shopping', async ({ app }) => {
  await app.startAsNewUser()
  await app.loadSampleData()
  await app.openTab('Plan')
  await app.pressButton('Shopping list')
  await expect(app.getByText('Your list is empty')).toBeVisible()
  await captureScreen(app, 'shopping-empty')

  await app.pressButton('Build shopping list')
  await expect(app.getByText(/meals to shop for$/)).toBeVisible()
  await captureScreen(app, 'shopping-build')
  await app.pressButton('Build list')
  await app.getByRole('checkbox', /./).nth(1).click()
  await app.getByRole('checkbox', /./).nth(3).click()
  await captureScreen(app, 'shopping')

  await app
    .getByRole('button', /^Edit /)
    .first()
    .click()
  await captureScreen(app, 'shopping-edit')
})
