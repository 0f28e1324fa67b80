import { buildSearchText, searchEntries, type Searchable } from '../text'
import { findProfileConflicts, type FoodProfile } from './profileConflicts'
import type { MealType, Recipe } from './recipe'

export interface RecipeIndexEntry extends Searchable {
  recipe: Recipe
  isSuitable: boolean
}

export interface RecipeFilter {
  query: string
  mealType: MealType | null
  maxPrepMinutes: number | null
  maxCarbsG: number | null
  hidesConflicts: boolean
}

export const DEFAULT_RECIPE_FILTER: RecipeFilter = {
  query: '',
  mealType: null,
  maxPrepMinutes: null,
  maxCarbsG: null,
  hidesConflicts: true,
}

/** Does the work that depends on the catalogue and the profile once, instead of per keystroke. */
export function buildRecipeIndex(recipes: Recipe[], profile: FoodProfile): RecipeIndexEntry[] {
  const searchTextsByName = new Map<string, string>()

  return recipes.map((recipe) => {
    const titleText = buildSearchText(recipe.title)
    const ingredientTexts = recipe.ingredients.map(({ name, pluralName = '' }) => {
      const searchText = searchTextsByName.get(name) ?? buildSearchText(`${name} ${pluralName}`)
      searchTextsByName.set(name, searchText)
      return searchText
    })
    return {
      recipe,
      titleText,
      fullText: titleText + ingredientTexts.join(''),
      isSuitable: findProfileConflicts(recipe, profile).length === 0,
    }
  })
}

export function searchRecipes(index: RecipeIndexEntry[], filter: RecipeFilter) {
  const { mealType, maxPrepMinutes, maxCarbsG } = filter
  const matches = searchEntries(index, filter.query).filter(
    ({ recipe }) =>
      (mealType === null || recipe.mealType === mealType) &&
      (maxPrepMinutes === null || recipe.prepMinutes <= maxPrepMinutes) &&
      // Cards show whole grams, and a card that reads 30 g must pass a limit of 30.
      (maxCarbsG === null || Math.round(recipe.nutritionPerServing.carbsG) <= maxCarbsG),
  )
  const entries = filter.hidesConflicts ? matches.filter((entry) => entry.isSuitable) : matches
  return {
    recipes: entries.map((entry) => entry.recipe),
    hiddenCount: matches.length - entries.length,
  }
}
