import { z } from 'zod'
import { MAX_SERVINGS, type Recipe, type RecipesById } from '../recipes'
import { SLOTS } from './slots'

export const MAX_FREE_TEXT_LENGTH = 80

export const planEntrySchema = z.object({
  id: z.string().min(1),
  date: z.iso.date(),
  slot: z.literal(SLOTS),
  recipeId: z.string().nullable(),
  freeText: z.string().max(MAX_FREE_TEXT_LENGTH).nullable(),
  servings: z.int().min(1).max(MAX_SERVINGS),
  /** Leftovers add nothing to the shopping list. */
  isLeftover: z.boolean(),
})

export type PlanEntry = z.infer<typeof planEntrySchema>
export type PlanPosition = Pick<PlanEntry, 'date' | 'slot'>

/** Plan entries with the recipes that they refer to. */
export interface Plan {
  entries: PlanEntry[]
  recipesById: RecipesById
}

export function findEntryAt(
  entries: PlanEntry[],
  { date, slot }: PlanPosition,
): PlanEntry | undefined {
  return entries.find((entry) => entry.date === date && entry.slot === slot)
}

export function findEntryRecipe(entry: PlanEntry, recipesById: RecipesById): Recipe | undefined {
  return entry.recipeId === null ? undefined : recipesById.get(entry.recipeId)
}

export function getEntryTitle(entry: PlanEntry, recipesById: RecipesById): string {
  return findEntryRecipe(entry, recipesById)?.title ?? entry.freeText ?? ''
}

/** Sums one person's carbohydrate, in the whole grams that each meal displays. */
export function sumCarbs(
  entries: PlanEntry[],
  recipesById: RecipesById,
): { carbsG: number; isIncomplete: boolean } {
  const recipes = entries.map((entry) => findEntryRecipe(entry, recipesById))
  return {
    carbsG: recipes.reduce(
      (sum, recipe) => sum + Math.round(recipe?.nutritionPerServing.carbsG ?? 0),
      0,
    ),
    isIncomplete: recipes.includes(undefined),
  }
}
