import { screen } from '@testing-library/react-native'
import { withdrawItems } from '../../src/storage/catalogueRepository'
import { insertFavourite } from '../../src/storage/favouriteRepository'
import { buildPage } from '../fakes/server'
import { fillField, openTab, pressButton, pressControl, waitUntilGone } from '../support/actions'
import { buildIngredient, buildRecipe, NOW } from '../support/builders'
import { renderApp } from '../support/renderApp'
import { spyOnTextRenders } from '../support/spyOnTextRenders'

const TAB_LABELS = ['Home', 'Recipes', 'Plan', 'Diary', 'Learn']
const SOUP = buildRecipe({ title: 'Lentil soup', carbsG: 40 })
const GRATIN = buildRecipe({ title: 'Leek gratin', carbsG: 12, tags: ['lactose'] })

async function openRecipes(options: Parameters<typeof renderApp>[0]) {
  await renderApp(options)
  await openTab('Recipes')
}

describe('the recipe list', () => {
  it('hides recipes that conflict with the profile', async () => {
    await openRecipes({ recipes: [SOUP, GRATIN], profile: { intolerances: ['lactose'] } })

    expect(await screen.findByText('1 shown · 1 hidden')).toBeOnTheScreen()
    expect(screen.queryByText('Leek gratin')).toBeNull()
  })

  it('names the conflict when the filter is off', async () => {
    await openRecipes({ recipes: [GRATIN], profile: { intolerances: ['lactose'] } })

    await pressControl('switch', 'Hide recipes conflicting with my profile')

    expect(await screen.findByText('Contains lactose')).toBeOnTheScreen()
  })

  it('narrows as the user types', async () => {
    await openRecipes({ recipes: [SOUP, GRATIN] })

    await fillField('Dish or ingredient', 'leek')

    await waitUntilGone('Lentil soup')
    expect(await screen.findByText('Leek gratin')).toBeOnTheScreen()
  })

  it('renders no remaining card or chip again while the user types', async () => {
    const takeRenderedTexts = spyOnTextRenders()
    await openRecipes({ recipes: [SOUP, GRATIN] })
    await screen.findByText('Leek gratin')
    takeRenderedTexts()

    await fillField('Dish or ingredient', 'gratin')

    await screen.findByText('1 shown · 0 hidden')
    // The navigator renders the tab bar on a timer after a change of tab, whatever is typed.
    const screenTexts = takeRenderedTexts().filter((text) => !TAB_LABELS.includes(String(text)))
    expect(screenTexts).toEqual([
      'Hide recipes conflicting with my profile',
      // The list follows the field one render later.
      '2 shown · 0 hidden',
      '1 shown · 0 hidden',
    ])
  })

  it('filters by carbohydrate', async () => {
    await openRecipes({ recipes: [SOUP, GRATIN] })

    await pressButton('Filters')
    await pressControl('radio', '15 g')

    expect(await screen.findByRole('button', { name: 'Show 1 recipe' })).toBeOnTheScreen()
  })

  it('asks for a first connection when nothing is stored', async () => {
    await openRecipes({})

    expect(await screen.findByText('Recipes need a first connection.')).toBeOnTheScreen()
  })

  it('shows the first page, with progress, while the sync continues', async () => {
    const fetchPage = jest
      .fn()
      .mockResolvedValueOnce({
        status: 200,
        data: buildPage([SOUP], { hasMore: true, remainingCount: 3 }),
      })
      .mockReturnValue(new Promise(() => undefined))

    await openRecipes({ routes: { 'GET /recipes': fetchPage } })

    expect(await screen.findByText('Lentil soup')).toBeOnTheScreen()
    expect(screen.getByText('Downloading recipes: 1 of 4')).toBeOnTheScreen()
  })
})

describe('favourites', () => {
  it('list a recipe after its heart is pressed', async () => {
    await openRecipes({ recipes: [SOUP] })

    await pressButton('Add Lentil soup to favourites')
    await screen.findByRole('button', { name: 'Remove Lentil soup from favourites' })
    await pressButton('Favourites')

    await screen.findByRole('heading', { name: 'Favourites' })
    expect(await screen.findByText('Lentil soup')).toBeOnTheScreen()
  })

  it('keep a withdrawn recipe', async () => {
    await openRecipes({
      recipes: [SOUP, GRATIN],
      seed: (database) =>
        Promise.all([
          insertFavourite(database, { recipeId: SOUP.id, createdAt: NOW }),
          withdrawItems(database, 'recipe', [SOUP.id]),
        ]),
    })

    await pressButton('Favourites')

    expect(await screen.findByText('Lentil soup')).toBeOnTheScreen()
  })
})

describe('the recipe detail', () => {
  it('scales the ingredients to the household', async () => {
    const recipe = buildRecipe({
      baseServings: 2,
      ingredients: [buildIngredient({ quantity: 100 })],
    })
    await openRecipes({ recipes: [recipe], profile: { householdSize: 3 } })

    await pressButton(/^Lentil soup/)

    expect(await screen.findByText('150 g')).toBeOnTheScreen()
  })

  it('claims no review for a recipe without a reviewer', async () => {
    await openRecipes({ recipes: [SOUP] })

    await pressButton(/^Lentil soup/)

    expect(
      await screen.findByText(/published nutrition limits\. The image is an illustration/),
    ).toBeOnTheScreen()
    expect(screen.queryByText(/Reviewed by/)).toBeNull()
  })

  it('names the reviewer when there is one', async () => {
    await openRecipes({ recipes: [buildRecipe({ reviewedBy: 'the reviewer' })] })

    await pressButton(/^Lentil soup/)

    expect(await screen.findByText('Reviewed by the reviewer.')).toBeOnTheScreen()
  })

  it('cooks one step at a time', async () => {
    await openRecipes({ recipes: [buildRecipe({ steps: ['Rinse.', 'Simmer.'] })] })
    await pressButton(/^Lentil soup/)

    await pressButton('Cook')
    await pressButton('Next step')

    expect(await screen.findByText('Simmer.')).toBeOnTheScreen()
    expect(screen.queryByText('Rinse.')).toBeNull()
  })
})
