import { describe, expect, it } from 'vitest'
import { CONTENT_DIRECTORY } from '../../src/content/contentDirectory.js'
import { readIngredientTable } from '../../src/content/ingredientTable.js'
import { listRecipePaths, readRecipeFile, type RecipeFile } from '../../src/content/recipeFile.js'
import { findAppearance } from '../../tools/illustrator/appearance/findAppearance.js'
import type { LayoutName } from '../../tools/illustrator/dish/Dish.js'
import { composeScene } from '../../tools/illustrator/scene/composeScene.js'

const MAIN_INGREDIENT_GRAMS_PER_SERVING = 15
const CATALOGUE_TIMEOUT_MS = 240_000

const table = readIngredientTable(CONTENT_DIRECTORY)

function buildRecipe(layout: LayoutName, gramsByName: Record<string, number>): RecipeFile {
  const ingredients = Object.entries(gramsByName).map(([name, grams]) => {
    const ingredient = table.get(name)
    if (!ingredient) throw new Error(`unknown ingredient "${name}"`)
    return { ingredient, grams, quantity: grams / ingredient.gramsPerUnit }
  })
  return {
    id: 'test-dish',
    title: 'Test dish',
    mealType: 'lunch',
    cuisine: 'Everyday',
    prepMinutes: 10,
    servings: 1,
    steps: ['Serve.'],
    ingredients,
    illustration: { layout, blended: [] },
  }
}

function countPlacements(recipe: RecipeFile, ingredientName: string): number {
  return composeScene(recipe).filter(({ ingredientNames }) =>
    ingredientNames.includes(ingredientName),
  ).length
}

function listUndrawnMainIngredients(recipe: RecipeFile): string[] {
  const drawnNames = new Set(composeScene(recipe).flatMap(({ ingredientNames }) => ingredientNames))
  return recipe.ingredients
    .filter(({ grams }) => grams / recipe.servings >= MAIN_INGREDIENT_GRAMS_PER_SERVING)
    .map(({ ingredient }) => ingredient.name)
    .filter((name) => !drawnNames.has(name))
    .map((name) => `${recipe.id}: ${name}`)
}

describe('findAppearance', () => {
  it('covers every row of the ingredient table', () => {
    expect([...table.keys()].filter((name) => !findAppearance(name))).toEqual([])
  })
})

describe('composeScene', () => {
  it('draws every main ingredient of every recipe', { timeout: CATALOGUE_TIMEOUT_MS }, () => {
    const recipes = listRecipePaths(CONTENT_DIRECTORY)
      .map((path) => readRecipeFile(path, table))
      .filter(({ illustration }) => illustration)

    expect(recipes.flatMap(listUndrawnMainIngredients)).toEqual([])
  })

  it.each([
    ['plate', 'brown basmati rice'],
    ['grain_bowl', 'quinoa'],
    ['pilaf', 'bulgur wheat'],
    ['noodles', 'soba noodles'],
    ['pasta', 'wholewheat penne'],
  ] as const)(
    'doubles the starch in a %s layout when the weight of %s doubles',
    (layout, starch) => {
      const smallCount = countPlacements(
        buildRecipe(layout, { broccoli: 250, [starch]: 25 }),
        starch,
      )
      const largeCount = countPlacements(
        buildRecipe(layout, { broccoli: 250, [starch]: 50 }),
        starch,
      )

      expect(largeCount / smallCount).toBeCloseTo(2, 0)
    },
  )

  it.each([1, 2])('draws %i slices of toast for a serving of that many', (sliceCount) => {
    const recipe = buildRecipe('toast', { 'slice of rye bread': 40 * sliceCount, avocado: 60 })

    expect(countPlacements(recipe, 'slice of rye bread')).toBe(sliceCount)
  })

  it('serves an ingredient that the layout does not use in a side dish', () => {
    const recipe = buildRecipe('soup', { carrot: 140, 'slice of rye bread': 40 })

    expect(countPlacements(recipe, 'slice of rye bread')).toBe(1)
  })
})
