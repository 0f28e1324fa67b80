import fc from 'fast-check'
import {
  buildRecipeIndex,
  DEFAULT_RECIPE_FILTER,
  searchRecipes,
  type Recipe,
  type RecipeFilter,
} from '../../src'
import { buildIngredient, buildProfile, buildRecipe } from '../support/builders'

const CREPES = buildRecipe({ title: "One-Pot Cook's Crêpes" })

function findRecipes(recipes: Recipe[], filter: Partial<RecipeFilter>): Recipe[] {
  return searchRecipes(buildRecipeIndex(recipes, buildProfile()), {
    ...DEFAULT_RECIPE_FILTER,
    ...filter,
  }).recipes
}

describe('searchRecipes', () => {
  it.each(['one pot', 'cook’s', 'crepes', CREPES.title, 'crepes one', 'lentils'])(
    'finds the recipe by "%s"',
    (query) => {
      expect(findRecipes([CREPES], { query })).toEqual([CREPES])
    },
  )

  it.each(['%', 'cr%pes', 'cr_pes'])('treats no character of "%s" as a wildcard', (query) => {
    expect(findRecipes([CREPES], { query })).toEqual([])
  })

  it('finds any title that holds a letter by its full text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const title = `a ${text}`
        expect(findRecipes([buildRecipe({ title })], { query: title })).toHaveLength(1)
      }),
      { seed: 1 },
    )
  })

  it('ranks title matches before ingredient matches', () => {
    const stew = buildRecipe({ title: 'Stew', ingredients: [buildIngredient({ name: 'leek' })] })
    const pie = buildRecipe({ title: 'Leek pie' })

    expect(findRecipes([stew, pie], { query: 'leek' })).toEqual([pie, stew])
  })

  it('filters by meal type', () => {
    const snack = buildRecipe({ mealType: 'snack' })

    expect(findRecipes([buildRecipe({ mealType: 'lunch' }), snack], { mealType: 'snack' })).toEqual(
      [snack],
    )
  })

  it('includes a recipe at the time limit', () => {
    const quick = buildRecipe({ prepMinutes: 20 })

    expect(findRecipes([quick, buildRecipe({ prepMinutes: 21 })], { maxPrepMinutes: 20 })).toEqual([
      quick,
    ])
  })

  it('compares carbohydrate as the card displays it', () => {
    const displayedAs30 = buildRecipe({ carbsG: 30.4 })

    expect(findRecipes([displayedAs30, buildRecipe({ carbsG: 30.5 })], { maxCarbsG: 30 })).toEqual([
      displayedAs30,
    ])
  })
})
