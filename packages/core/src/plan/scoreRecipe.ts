import { getWeekday, type CalendarDate } from '../calendar'
import type { Recipe } from '../recipes'

const FRESH_AISLES = ['produce', 'dairy', 'meat_fish']
const WEEKEND_DAYS = [0, 6]
const QUICK_MINUTES = { breakfast: 15, snack: 15, lunch: 20, dinner: 35 }

// One point is the cost of buying one more fresh ingredient.
const FAVOURITE_BONUS = 4
const PENALTY_PER_CARB_GRAM = 0.25
const PENALTY_PER_SLOW_MINUTE = 0.08
const PENALTY_PER_PROTEIN_REPEAT = 0.7
const SAME_DAY_PROTEIN_PENALTY = 3
const PENALTY_PER_RECIPE_REPEAT = 6

export interface SlotContext {
  date: CalendarDate
  /** The carbohydrate that would bring the day to the weekly average. */
  idealCarbsG: number
  weekRecipes: Recipe[]
  dayRecipes: Recipe[]
  weekFreshIngredients: ReadonlySet<string>
  favouriteIds: ReadonlySet<string>
}

export function listFreshIngredients(recipe: Recipe): string[] {
  return recipe.ingredients
    .filter(({ aisle }) => FRESH_AISLES.includes(aisle))
    .map(({ name }) => name)
}

/** Rates how well `recipe` fits a slot, given the rest of the week. Higher is better. */
export function scoreRecipe(recipe: Recipe, context: SlotContext): number {
  const hasSameProtein = (other: Recipe) =>
    recipe.mainProtein !== null && other.mainProtein === recipe.mainProtein
  const isWeekend = WEEKEND_DAYS.includes(getWeekday(context.date))

  const newFreshCount = listFreshIngredients(recipe).filter(
    (name) => !context.weekFreshIngredients.has(name),
  ).length
  const carbGapG = Math.abs(recipe.nutritionPerServing.carbsG - context.idealCarbsG)
  const slowMinutes = isWeekend
    ? 0
    : Math.max(0, recipe.prepMinutes - QUICK_MINUTES[recipe.mealType])
  const proteinRepeatCount = context.weekRecipes.filter(hasSameProtein).length
  const recipeRepeatCount = context.weekRecipes.filter((other) => other.id === recipe.id).length

  return (
    (context.favouriteIds.has(recipe.id) ? FAVOURITE_BONUS : 0) -
    newFreshCount -
    carbGapG * PENALTY_PER_CARB_GRAM -
    slowMinutes * PENALTY_PER_SLOW_MINUTE -
    proteinRepeatCount * PENALTY_PER_PROTEIN_REPEAT -
    (context.dayRecipes.some(hasSameProtein) ? SAME_DAY_PROTEIN_PENALTY : 0) -
    recipeRepeatCount * PENALTY_PER_RECIPE_REPEAT
  )
}
