import { listDates, type CalendarDate, type DateRange } from '../calendar'
import type { Profile } from '../profile'
import { filterSuitableRecipes, type FoodProfile, type Recipe } from '../recipes'
import { findEntryAt, findEntryRecipe, type Plan, type PlanPosition } from './planEntry'
import { listFreshIngredients, scoreRecipe } from './scoreRecipe'
import type { RandomSource } from './seededRandom'
import { listSlots, SLOT_MEAL_TYPES, type Slot } from './slots'

// Scoring a sample bounds the work for any catalogue size. With the jitter, it varies the weeks.
const SAMPLE_SIZE = 120
const MAX_SCORE_JITTER = 1.5

export interface PlanningInput {
  /** The week as it stands. */
  plan: Plan
  catalogue: Recipe[]
  profile: FoodProfile & Pick<Profile, 'mealsPerDay'>
  favouriteIds: ReadonlySet<string>
  random: RandomSource
}

export interface SuggestedMeal extends PlanPosition {
  recipe: Recipe
}

function listRecipeMeals({ entries, recipesById }: Plan): SuggestedMeal[] {
  return entries.flatMap((entry) => {
    const recipe = findEntryRecipe(entry, recipesById)
    return recipe ? [{ date: entry.date, slot: entry.slot, recipe }] : []
  })
}

/** Returns a function that ranks the suitable recipes for a position, best first. */
function createRanker({ catalogue, profile, favouriteIds, random }: PlanningInput) {
  const suitableRecipes = filterSuitableRecipes(catalogue, profile)

  function buildPool(slot: Slot) {
    const recipes = suitableRecipes.filter((recipe) => recipe.mealType === SLOT_MEAL_TYPES[slot])
    const totalCarbsG = recipes.reduce((sum, recipe) => sum + recipe.nutritionPerServing.carbsG, 0)
    return { recipes, meanCarbsG: totalCarbsG / Math.max(1, recipes.length) }
  }
  const pools = {
    0: buildPool(0),
    1: buildPool(1),
    2: buildPool(2),
    3: buildPool(3),
    4: buildPool(4),
  }

  return function rankRecipes({ date, slot }: PlanPosition, meals: SuggestedMeal[]): Recipe[] {
    const dayMeals = meals.filter((meal) => meal.date === date)
    const daySurplusG = dayMeals.reduce(
      (sum, meal) => sum + meal.recipe.nutritionPerServing.carbsG - pools[meal.slot].meanCarbsG,
      0,
    )
    const weekRecipes = meals.map((meal) => meal.recipe)
    const context = {
      date,
      favouriteIds,
      weekRecipes,
      dayRecipes: dayMeals.map((meal) => meal.recipe),
      weekFreshIngredients: new Set(weekRecipes.flatMap(listFreshIngredients)),
      idealCarbsG: pools[slot].meanCarbsG - daySurplusG,
    }

    // Breakfasts and snacks may return on another day; lunches and dinners may not.
    const isMainMeal = ['lunch', 'dinner'].includes(SLOT_MEAL_TYPES[slot])
    const excludedIds = new Set((isMainMeal ? weekRecipes : context.dayRecipes).map(({ id }) => id))
    const candidates = pools[slot].recipes.filter(({ id }) => !excludedIds.has(id))

    return candidates
      .filter(({ id }) => favouriteIds.has(id) || random() < SAMPLE_SIZE / candidates.length)
      .map((recipe) => ({
        recipe,
        score: scoreRecipe(recipe, context) + random() * MAX_SCORE_JITTER,
      }))
      .sort((left, right) => right.score - left.score)
      .map(({ recipe }) => recipe)
  }
}

/** Lists the profile's slots of `week` that hold no meal, from `today` on. */
export function listEmptyPositions(
  { entries }: Plan,
  { mealsPerDay }: Pick<Profile, 'mealsPerDay'>,
  week: DateRange,
  today: CalendarDate,
): PlanPosition[] {
  return listDates(week)
    .filter((date) => date >= today)
    .flatMap((date) => listSlots(mealsPerDay).map((slot) => ({ date, slot })))
    .filter((position) => !findEntryAt(entries, position))
}

/** Chooses a recipe for each empty slot of `week` from `today` on. */
export function fillWeek(
  input: PlanningInput,
  week: DateRange,
  today: CalendarDate,
): { meals: SuggestedMeal[]; unfilledCount: number } {
  const emptyPositions = listEmptyPositions(input.plan, input.profile, week, today)
  const rankRecipes = createRanker(input)
  const existingMeals = listRecipeMeals(input.plan)
  const meals: SuggestedMeal[] = []
  for (const position of emptyPositions) {
    const [recipe] = rankRecipes(position, [...existingMeals, ...meals])
    if (recipe) meals.push({ ...position, recipe })
  }
  return { meals, unfilledCount: emptyPositions.length - meals.length }
}

/** Ranks the alternatives to the meal at `position`, best first. */
export function suggestAlternatives(input: PlanningInput, position: PlanPosition): Recipe[] {
  const currentRecipeId = findEntryAt(input.plan.entries, position)?.recipeId
  const otherMeals = listRecipeMeals(input.plan).filter(
    ({ date, slot }) => date !== position.date || slot !== position.slot,
  )
  return createRanker(input)(position, otherMeals).filter(({ id }) => id !== currentRecipeId)
}
