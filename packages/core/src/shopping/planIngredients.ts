import type { DateRange } from '../calendar'
import { findEntryRecipe, type Plan, type PlanEntry } from '../plan'
import {
  getIngredientName,
  scaleIngredients,
  type RecipeIngredient,
  type RecipesById,
} from '../recipes'
import { roundToDecimals } from '../text'
import type { ShoppingItem } from './shoppingItem'

// Removes floating-point residue (0.1 + 0.2) and nothing that a kitchen can measure.
const QUANTITY_DECIMAL_COUNT = 6

/** The tab sorts before any letter or space, so the units of one name stay adjacent. */
function buildMergeKey({ name, unit }: RecipeIngredient): string {
  return `${name.trim()}\t${unit.trim()}`.toLowerCase()
}

function listEntryIngredients(entry: PlanEntry, recipesById: RecipesById): RecipeIngredient[] {
  const recipe = findEntryRecipe(entry, recipesById)
  return recipe && !entry.isLeftover ? scaleIngredients(recipe, entry.servings) : []
}

export function sumPlanIngredients(
  entries: PlanEntry[],
  recipesById: RecipesById,
): RecipeIngredient[] {
  const totals = new Map<string, RecipeIngredient>()
  for (const ingredient of entries.flatMap((entry) => listEntryIngredients(entry, recipesById))) {
    const mergeKey = buildMergeKey(ingredient)
    const total = totals.get(mergeKey) ?? {
      ...ingredient,
      name: ingredient.name.trim(),
      quantity: 0,
    }
    totals.set(mergeKey, { ...total, quantity: total.quantity + ingredient.quantity })
  }
  return [...totals.values()].map((total) => ({
    ...total,
    quantity: roundToDecimals(total.quantity, QUANTITY_DECIMAL_COUNT),
  }))
}

export function isBuiltForRange({ origin }: ShoppingItem, range: DateRange): boolean {
  return origin?.startDate === range.startDate && origin.endDate === range.endDate
}

/** Returns what the plan needs, less what is already checked for the same range. */
export function buildPlanItems(
  plan: Plan,
  range: DateRange,
  existingItems: ShoppingItem[],
): Omit<ShoppingItem, 'id' | 'createdAt'>[] {
  const boughtItems = existingItems.filter((item) => item.checked && isBuiltForRange(item, range))

  return sumPlanIngredients(plan.entries, plan.recipesById).flatMap((ingredient) => {
    const mergeKey = buildMergeKey(ingredient)
    const boughtQuantity = boughtItems
      .filter((item) => item.origin?.mergeKey === mergeKey)
      .reduce((sum, item) => sum + (item.quantity ?? ingredient.quantity), 0)
    const quantity = roundToDecimals(ingredient.quantity - boughtQuantity, QUANTITY_DECIMAL_COUNT)
    if (quantity <= 0) return []

    const { unit, aisle } = ingredient
    const name = getIngredientName({ ...ingredient, quantity })
    return [
      {
        name,
        quantity,
        unit,
        aisle,
        checked: false,
        source: 'plan',
        origin: { ...range, mergeKey },
      },
    ]
  })
}

/** Returns the plan entries that need the ingredient, each with its share. */
export function findIngredientUses(
  plan: Plan,
  mergeKey: string,
): { entry: PlanEntry; ingredient: RecipeIngredient }[] {
  return plan.entries.flatMap((entry) =>
    sumPlanIngredients([entry], plan.recipesById)
      .filter((ingredient) => buildMergeKey(ingredient) === mergeKey)
      .map((ingredient) => ({ entry, ingredient })),
  )
}
