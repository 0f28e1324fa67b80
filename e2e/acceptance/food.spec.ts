import type { App } from '../support/App'
import { API_URL } from '../support/ports'
import { expect, test } from '../support/test'

const LACTOSE_RECIPE = 'Broccoli and Cheddar soup'

const searchRecipes = (app: App, query: string) =>
  app.getByRole('searchbox', 'Dish or ingredient').fill(query)

/** The fixture's flatbreads serve 2 and take 200 g of flour. */
async function selectFlatbreads(app: App) {
  await searchRecipes(app, 'flatbreads')
  await expect(app.getByText('1 shown · 0 hidden')).toBeVisible()
  await app.pressButton(/^Herb flatbreads/)
}

async function planFlatbreads(app: App, day: string) {
  await app.pressButton(`Add Dinner, ${day}`)
  await selectFlatbreads(app)
  await expect(app.getByRole('button', `Dinner, ${day}, Herb flatbreads`)).toBeVisible()
}

async function buildList(app: App) {
  await app.pressButton('Build shopping list')
  await app.pressButton('Build list')
}

test('Acceptance check 1: the profile filter hides recipes with lactose', async ({ app }) => {
  await app.startAsNewUser({ intolerances: ['Lactose'] })
  await app.openTab('Recipes')
  await expect(app.getByText('22 shown · 8 hidden')).toBeVisible()
  await searchRecipes(app, LACTOSE_RECIPE)
  await expect(app.getByText('No recipes found')).toBeVisible()

  await app.getByRole('switch', 'Hide recipes conflicting with my profile').click()

  await expect(
    app.getByRole('button', new RegExp(`^${LACTOSE_RECIPE} Contains lactose`)),
  ).toBeVisible()
})

test('Acceptance check 5: two dinners of 4 servings need 800 g of flour', async ({ app }) => {
  await app.startAsNewUser()
  await app.openTab('Recipes')
  await selectFlatbreads(app)
  await app.pressButton('Increase: Servings')
  await app.pressButton('Increase: Servings')
  for (const date of ['2027-01-14', '2027-01-15']) {
    await app.pressButton('Add to plan')
    await app.pickDateOrTime('Date', date)
    await app.pressButton('Add to plan')
    await expect(app.getByRole('button', 'Cook')).toBeVisible()
  }
  await app.pressButton('Back')

  await app.openTab('Plan')
  await buildList(app)

  await expect(app.getByRole('checkbox', /flour/i)).toHaveAccessibleName('Flour 800 g')
})

test('Acceptance check 6: a rebuild keeps manual and checked items', async ({ app }) => {
  await app.startAsNewUser()
  await app.openTab('Plan')
  await planFlatbreads(app, 'Wed 13 Jan')
  await buildList(app)
  await app.fillField('Add an item', 'Green tea')
  await app.pressButton('Add to list')
  await app.getByRole('checkbox', 'Flour 200 g').click()
  await expect(app.getByText('1 of 4 in the basket')).toBeVisible()
  await app.pressButton('Back')

  await buildList(app)

  await expect(app.getByRole('checkbox', 'Green tea')).toBeVisible()
  await expect(app.getByRole('checkbox', 'Flour 200 g')).toBeChecked()
  await app.pressButton('Clear checked')
  await expect(app.getByRole('checkbox', 'Flour 200 g')).toBeHidden()
})

test('Acceptance check 11: the plan, its recipe and its list work offline', async ({ app }) => {
  await app.startAsNewUser()
  await app.openTab('Plan')
  await planFlatbreads(app, 'Wed 13 Jan')

  await app.goOffline()
  await app.page.reload()

  await app.openTab('Plan')
  await app.pressButton('Dinner, Wed 13 Jan, Herb flatbreads')
  await app.pressButton('View recipe')
  await expect(app.getByText(/^Roll into thin rounds/)).toBeVisible()
  await app.pressButton('Back')
  await buildList(app)
  await expect(app.getByRole('checkbox', 'Flour 200 g')).toBeVisible()
})

test('a full week and its shopping list take four taps', async ({ app }) => {
  await app.setSwitch('fixedTime', '2027-01-11T07:30:00.000Z')
  await app.returnToForeground()
  await app.startAsNewUser()

  await app.openTab('Plan')
  await app.pressButton('Fill my week')
  await expect(app.getByText('21 meals added.')).toBeVisible()
  await app.pressButton('Build shopping list')
  await app.pressButton('Build list')

  await expect(app.getByText(/^0 of \d\d+ in the basket$/)).toBeVisible()
})

test('leftovers add nothing to the shopping list', async ({ app }) => {
  await app.startAsNewUser()
  await app.openTab('Plan')
  await planFlatbreads(app, 'Wed 13 Jan')
  await planFlatbreads(app, 'Thu 14 Jan')

  await app.pressButton('Dinner, Thu 14 Jan, Herb flatbreads')
  await app.getByRole('switch', 'Leftovers').click()
  await app.pressButton('Close')
  await buildList(app)

  await expect(app.getByRole('checkbox', /flour/i)).toHaveAccessibleName('Flour 200 g')
})

test('the catalogue syncs again when the app returns to the foreground', async ({ app }) => {
  await app.page.route(`${API_URL}/recipes*`, (route) => route.abort())
  await app.signIn()
  await app.completeOnboarding()
  await app.openTab('Recipes')
  await expect(app.getByText('Recipes need a first connection.')).toBeVisible()
  await app.page.unroute(`${API_URL}/recipes*`)

  await app.suspendAndResume()

  await expect(app.getByText('30 shown · 0 hidden')).toBeVisible()
})

test('a double tap on Back leaves one screen', async ({ app }) => {
  await app.startAsNewUser()
  await app.openTab('Recipes')
  await selectFlatbreads(app)
  await app.pressButton('Cook')

  await app.getByRole('button', 'Back').dblclick({ delay: 50 })

  await expect(app.getByRole('button', 'Cook')).toBeVisible()
})

test('a double tap on an empty slot selects no recipe', async ({ app }) => {
  await app.startAsNewUser()
  await app.openTab('Plan')

  await app.getByRole('button', 'Add Dinner, Wed 13 Jan').dblclick({ delay: 50 })
  await app.pressButton('Back')

  await expect(app.getByRole('button', 'Add Dinner, Wed 13 Jan')).toBeVisible()
})

test('Home moves to the next day when the app stays open past midnight', async ({ app }) => {
  await app.startAsNewUser()

  await app.setSwitch('fixedTime', '2027-01-14T00:01:00.000Z')

  await expect(app.getByText('Thursday 14 January')).toBeVisible()
})

for (const [timezoneId, instant] of [
  ['Europe/Vienna', '2027-06-07T22:30:00Z'],
  ['America/Los_Angeles', '2027-06-09T06:30:00Z'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId })

    test('a dinner added near midnight stays on the local date', async ({ app }) => {
      await app.setSwitch('fixedTime', instant)
      await app.returnToForeground()
      await app.startAsNewUser()
      await app.openTab('Recipes')
      await selectFlatbreads(app)

      await app.pressButton('Add to plan')
      await app.pickDateOrTime('Date', '2027-06-08')
      await expect(app.getByRole('button', 'Date Today')).toBeVisible()
      await app.pressButton('Add to plan')

      await expect(app.getByText('Added to Dinner, Tue 8 Jun.')).toBeVisible()
    })
  })
}
