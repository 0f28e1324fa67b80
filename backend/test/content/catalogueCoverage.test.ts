import { describe, expect, it } from 'vitest'
import type { RecipeFile } from '../../src/content/recipeFile.js'
import { mealTypeSchema } from '../../src/recipes/schemas.js'
import { listTags, recipes, type Tag } from './catalogueRecipes.js'

const INTOLERANCE_TAGS: Tag[] = ['gluten', 'lactose', 'egg', 'nuts', 'fish', 'shellfish', 'soy']
const NON_VEGETARIAN_TAGS: Tag[] = ['meat', 'pork', 'fish', 'shellfish', 'animal_rennet']

function listRecipesWithout(excludedTags: Tag[]): RecipeFile[] {
  return recipes.filter((recipe) => !listTags(recipe).some((tag) => excludedTags.includes(tag)))
}

describe('the catalogue', () => {
  it('has at least 1,040 recipes', () => {
    expect(recipes.length).toBeGreaterThanOrEqual(1040)
  })

  it.each([
    ['breakfast', 200],
    ['lunch', 300],
    ['dinner', 380],
    ['snack', 160],
  ])('has enough %s recipes (%i)', (mealType, minimumCount) => {
    const matches = recipes.filter((recipe) => recipe.mealType === mealType)

    expect(matches.length).toBeGreaterThanOrEqual(minimumCount)
  })

  it('covers at least 50 cuisines', () => {
    const cuisines = new Set(recipes.map((recipe) => recipe.cuisine))

    expect(cuisines.size).toBeGreaterThanOrEqual(50)
  })

  it('has at least 400 vegetarian recipes', () => {
    expect(listRecipesWithout(NON_VEGETARIAN_TAGS).length).toBeGreaterThanOrEqual(400)
  })

  it('has at least 300 recipes that take 20 minutes or less', () => {
    const quickRecipes = recipes.filter((recipe) => recipe.prepMinutes <= 20)

    expect(quickRecipes.length).toBeGreaterThanOrEqual(300)
  })

  it.each(INTOLERANCE_TAGS)('has at least 500 recipes without %s', (tag) => {
    expect(listRecipesWithout([tag]).length).toBeGreaterThanOrEqual(500)
  })

  it.each(mealTypeSchema.options)(
    'has at least 14 %s recipes for a vegetarian with every intolerance',
    (mealType) => {
      const matches = listRecipesWithout([...NON_VEGETARIAN_TAGS, ...INTOLERANCE_TAGS]).filter(
        (recipe) => recipe.mealType === mealType,
      )

      expect(matches.length).toBeGreaterThanOrEqual(14)
    },
  )
})
