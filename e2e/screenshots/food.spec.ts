import { captureScreen } from '../support/captureScreen'
import { API_URL } from '../support/ports'
import { expect, test } from '../support/test'

test('recipes', async ({ app }) => {
  await app.startAsNewUser({ intolerances: ['Lactose'] })
  await app.openTab('Recipes')
  await app
    .getByRole('button', /to favourites$/)
    .first()
    .click()
  await captureScreen(app, 'recipes')

  await app.pressButton('Filters')
  await captureScreen(app, 'recipes-filters')
  await app.pressButton('Close')

  await app.getByRole('searchbox', 'Dish or ingredient').fill('zzz')
  await captureScreen(app, 'recipes-no-match')

  await app.getByRole('searchbox', 'Dish or ingredient').fill('salmon')
  await app
    .getByRole('button', /salmon.* carbs$/i)
    .first()
    .click()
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

  await app.page.route(`${API_URL}/recipes*`, () => undefined)
  await app.pressButton('Try again')
  await captureScreen(app, 'recipes-loading')

  await app.pressButton('Favourites')
  await captureScreen(app, 'favourites-empty')
})

test('plan', async ({ app }) => {
  await app.startAsNewUser()
  await app.openTab('Plan')
  await captureScreen(app, 'plan-empty')

  await app.pressButton('Add Lunch, Tue 12 Jan')
  await captureScreen(app, 'meal-picker')
  await app.pressButton('Write your own meal')
  await app.fillField('What are you having?', 'Lunch at the café')
  await app.pressButton('Save')
  await expect(app.getByRole('button', /Lunch at the café/)).toBeVisible()
  await app.loadSampleData()
  await app.openTab('Plan')
  await expect(app.getByRole('button', /^Dinner, Wed 13 Jan/)).toBeVisible()
  await captureScreen(app, 'plan')

  await app.pressButton(/^Dinner, Wed 13 Jan/)
  await captureScreen(app, 'plan-meal-menu')
  await app.pressButton('Swap for a suggestion')
  await captureScreen(app, 'plan-swap')
  await app.pressButton('Close')
  await app.pressButton(/^Dinner, Wed 13 Jan/)
  await app.pressButton('Move')
  await captureScreen(app, 'plan-move')
})

test('shopping', async ({ app }) => {
  await app.startAsNewUser()
  await app.loadSampleData()
  await app.openTab('Plan')
  await app.pressButton('Shopping list')
  await captureScreen(app, 'shopping-empty')

  await app.pressButton('Build shopping list')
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
