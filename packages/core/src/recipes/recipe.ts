import type { Nutrition, Recipe, RecipeIngredient } from '@steadyfork/api-client'
import { z } from 'zod'

export type { Nutrition, Recipe, RecipeIngredient }
export type MealType = Recipe['mealType']
export type RecipeTag = Recipe['tags'][number]
export type RecipesById = ReadonlyMap<string, Recipe>

export const MEAL_TYPES: MealType[] = ['breakfast', 'lunch', 'dinner', 'snack']
export const MAX_SERVINGS = 16

export const favouriteSchema = z.object({
  recipeId: z.string().min(1),
  createdAt: z.iso.datetime(),
})

export type Favourite = z.infer<typeof favouriteSchema>

export function mapRecipesById(recipes: Recipe[]): RecipesById {
  return new Map(recipes.map((recipe) => [recipe.id, recipe]))
}
