import { screen, waitFor } from '@testing-library/react-native'
import { listPlanEntries } from '../../src/storage/planRepository'
import {
  failWrites,
  fillField,
  longPressButton,
  openTab,
  pickDateOrTime,
  pickOption,
  pressButton,
  pressControl,
  waitUntilGone,
} from '../support/actions'
import {
  buildIngredient,
  buildPlanEntry,
  buildRecipe,
  buildShoppingItem,
  CURRENT_WEEK,
} from '../support/builders'
import { renderApp } from '../support/renderApp'
import { spyOnTextRenders } from '../support/spyOnTextRenders'

const SOUP = buildRecipe({
  title: 'Lentil soup',
  baseServings: 4,
  carbsG: 33,
  ingredients: [buildIngredient({ quantity: 300 })],
})
const CURRY = buildRecipe({ title: 'Curry' })
const PLANNED_SOUP = {
  recipes: [SOUP, CURRY],
  planEntries: [buildPlanEntry({ recipeId: SOUP.id, servings: 2 })],
}
const SOUP_CELL = /^Dinner, Wed,? 13 Jan, Lentil soup/

async function openPlan(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options)
  await openTab('Plan')
  return app
}

const findButton = (name: RegExp) => screen.findByRole('button', { name })

describe('the plan', () => {
  it('opens a recipe at the servings of its entry', async () => {
    await openPlan({ ...PLANNED_SOUP, profile: { householdSize: 6 } })

    await pressButton(SOUP_CELL)
    await pressButton('View recipe')

    expect(await screen.findByText('150 g')).toBeOnTheScreen()
    expect(screen.getByText('33 g')).toBeOnTheScreen()
  })

  it('takes a free-text meal', async () => {
    await openPlan({})

    await pressButton(/^Add Lunch, Thu/)
    await pressButton('Write your own meal')
    await fillField('What are you having?', 'Café')
    await pressButton('Save')

    expect(await findButton(/^Lunch, Thu.*Café/)).toBeOnTheScreen()
  })

  it('removes a meal on a long press, and restores it on Undo', async () => {
    await openPlan(PLANNED_SOUP)

    await longPressButton(SOUP_CELL)
    await findButton(/^Add Dinner, Wed/)
    await pressButton('Undo')

    expect(await findButton(SOUP_CELL)).toBeOnTheScreen()
  })

  it('asks before a recipe replaces a meal', async () => {
    const { database } = await renderApp(PLANNED_SOUP)
    await openTab('Recipes')
    await pressButton(/^Curry/)
    await pressButton('Add to plan')
    await screen.findByText(/Lentil soup is already planned/)

    await pressButton('Add to plan')
    await pressButton('Replace')

    await screen.findByText(/^Added to Dinner/)
    expect(await listPlanEntries(database, CURRENT_WEEK)).toMatchObject([{ recipeId: CURRY.id }])
  })

  it('moves a meal to another date and slot', async () => {
    await openPlan(PLANNED_SOUP)
    await pressButton(SOUP_CELL)
    await pressButton('Move')

    await pickDateOrTime('Date', '2027-01-15T12:00')
    await pickOption('Meal', 1)
    await pressButton('Move')

    expect(await findButton(/^Lunch, Fri.*Lentil soup/)).toBeOnTheScreen()
  })

  it('swaps a meal for a suggestion', async () => {
    await openPlan(PLANNED_SOUP)
    await pressButton(SOUP_CELL)

    await pressButton('Swap for a suggestion')
    await pressButton(/Curry/)

    expect(await findButton(/^Dinner, Wed.*Curry/)).toBeOnTheScreen()
  })

  it('says so when too few recipes fit the week', async () => {
    await openPlan({ recipes: [SOUP] })

    await pressButton('Fill my week')

    expect(
      await screen.findByText('1 meal added. Too few recipes fit your profile, so 14 stay empty.'),
    ).toBeOnTheScreen()
  })

  it('undoes a fill in one step', async () => {
    const { database } = await openPlan({ ...PLANNED_SOUP, recipes: [SOUP, CURRY, buildRecipe()] })

    await pressButton('Fill my week')
    await pressButton('Undo')

    await waitFor(async () =>
      expect(await listPlanEntries(database, CURRENT_WEEK)).toEqual(PLANNED_SOUP.planEntries),
    )
  })

  it('leads on to next week once the last day is filled', async () => {
    await openPlan({
      adapters: { getCurrentTime: () => new Date('2027-01-17T09:00:00Z') },
      profile: { mealsPerDay: 2 },
      recipes: [SOUP, buildRecipe({ title: 'Salad', mealType: 'lunch' })],
    })

    await pressButton('Fill my week')
    await pressButton('Fill next week')

    expect(await findButton(/^Dinner, Mon,? 18 Jan, Lentil soup/)).toBeOnTheScreen()
  })

  it('copies last week', async () => {
    await openPlan(PLANNED_SOUP)

    await pressButton('Next week')
    await pressButton('Copy last week')

    expect(await findButton(/^Dinner, Wed,? 20 Jan, Lentil soup/)).toBeOnTheScreen()
  })
})

describe('the shopping list', () => {
  async function openList(options: Parameters<typeof renderApp>[0]) {
    const app = await openPlan(options)
    await pressButton('Shopping list')
    return app
  }

  it('edits an item with a decimal comma', async () => {
    await openList({ shoppingItems: [buildShoppingItem({ name: 'Milk' })] })

    await pressButton('Edit Milk')
    await fillField('Quantity', '1,5')
    await fillField('Unit', 'l')
    await pressButton('Save')

    expect(await screen.findByRole('checkbox', { name: 'Milk 1.5 l' })).toBeOnTheScreen()
  })

  it('clears only the checked items', async () => {
    await openList({
      shoppingItems: [buildShoppingItem({ name: 'Milk' }), buildShoppingItem({ name: 'Tea' })],
    })

    await pressControl('checkbox', 'Milk')
    await pressButton('Clear checked')

    await waitUntilGone('Milk')
    expect(screen.getByText('Tea')).toBeOnTheScreen()
  })

  it('renders no other row or aisle again when an item is checked', async () => {
    const takeRenderedTexts = spyOnTextRenders()
    await openList({
      shoppingItems: [
        buildShoppingItem({ name: 'Milk', aisle: 'dairy' }),
        buildShoppingItem({ name: 'Tea', aisle: 'grocery' }),
      ],
    })
    await screen.findByText('Tea')
    takeRenderedTexts()

    await pressControl('checkbox', 'Milk')

    await screen.findByRole('checkbox', { name: 'Milk', checked: true })
    const itemTexts = ['Milk', 'Tea', 'Grocery']
    expect(takeRenderedTexts().filter((text) => itemTexts.includes(String(text)))).toEqual(['Milk'])
  })

  it('shares what is still to buy as text', async () => {
    const { adapters } = await openList({
      shoppingItems: [
        buildShoppingItem({ name: 'tea', quantity: 50, unit: 'g' }),
        buildShoppingItem({ checked: true }),
      ],
    })

    await pressButton('Share list')

    await waitFor(() =>
      expect(adapters.system.shareText).toHaveBeenCalledWith('Shopping list\n\nOther\n• Tea 50 g'),
    )
  })

  it('shows which meals need an item', async () => {
    await openPlan(PLANNED_SOUP)
    await pressButton('Build shopping list')
    await pressButton('Build list')

    await pressButton('Edit Red lentils')

    await screen.findByText('Needed for')
    expect(screen.getByText('Lentil soup')).toBeOnTheScreen()
  })

  it('shows a failed write and keeps the typed item', async () => {
    const { database } = await openList({})
    await failWrites(database)

    await fillField('Add an item', 'Tea')
    await pressButton('Add to list')

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen()
    expect(screen.getByDisplayValue('Tea')).toBeOnTheScreen()
  })
})
