import { findEntryRecipe, getEntryTitle, type PlanEntry } from '../plan'
import type { RecipesById } from '../recipes'
import type { LinkedMeal } from './reading'

export function createLinkedMeal(entry: PlanEntry, recipesById: RecipesById): LinkedMeal {
  const recipe = findEntryRecipe(entry, recipesById)
  return {
    recipeId: entry.recipeId,
    title: getEntryTitle(entry, recipesById),
    carbsG: recipe ? Math.round(recipe.nutritionPerServing.carbsG) : null,
  }
}

/** Recipes are compared by id, and free-text meals by title. */
export function isSameMeal(left: LinkedMeal, right: LinkedMeal): boolean {
  return left.recipeId === right.recipeId && (left.recipeId !== null || left.title === right.title)
}
