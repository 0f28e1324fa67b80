import { roundToDecimals } from '../text'
import type { Recipe, RecipeIngredient } from './recipe'

const TEASPOONS_PER_TABLESPOON = 3
const MAX_FRACTIONAL_PIECE_COUNT = 3

const FRACTIONS = [
  { value: 0, glyph: '' },
  { value: 1 / 8, glyph: '⅛' },
  { value: 1 / 4, glyph: '¼' },
  { value: 1 / 3, glyph: '⅓' },
  { value: 1 / 2, glyph: '½' },
  { value: 2 / 3, glyph: '⅔' },
  { value: 3 / 4, glyph: '¾' },
  { value: 1, glyph: '' },
]

export function scaleIngredients(recipe: Recipe, servings: number): RecipeIngredient[] {
  return recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    quantity: (ingredient.quantity * servings) / recipe.baseServings,
  }))
}

export function getIngredientName({ name, pluralName, quantity }: RecipeIngredient): string {
  return pluralName && roundToDecimals(quantity, 1) > 1 ? pluralName : name
}

function formatFraction(quantity: number): string {
  const whole = Math.floor(quantity)
  const getDistance = (fraction: { value: number }) => Math.abs(whole + fraction.value - quantity)
  // Zero is no amount to cook with, and an eighth is noise beside a whole number.
  const nearest = FRACTIONS.filter(({ value }) => value !== (whole === 0 ? 0 : 1 / 8)).reduce(
    (best, fraction) => (getDistance(fraction) < getDistance(best) ? fraction : best),
  )
  const wholePart = whole + Math.floor(nearest.value)
  return `${wholePart || ''}${nearest.glyph}`
}

function readsBetterInTablespoons(teaspoonCount: number): boolean {
  const halfTablespoonCount = roundToDecimals((2 * teaspoonCount) / TEASPOONS_PER_TABLESPOON, 2)
  return (
    halfTablespoonCount >= 6 || (halfTablespoonCount >= 2 && Number.isInteger(halfTablespoonCount))
  )
}

/** Rounds a quantity to what a cook would write: ½ piece, 1½ tbsp, 150 g. */
export function formatQuantity(
  quantity: number,
  unit: string,
  formatNumber: (value: number) => string,
): { amount: string; unit: string } {
  if (unit === 'tsp' && readsBetterInTablespoons(quantity)) {
    return { amount: formatFraction(quantity / TEASPOONS_PER_TABLESPOON), unit: 'tbsp' }
  }
  if (unit === 'piece' && quantity > MAX_FRACTIONAL_PIECE_COUNT) {
    return { amount: formatNumber(Math.ceil(roundToDecimals(quantity, 1))), unit }
  }
  if (unit === 'tsp' || unit === 'piece') return { amount: formatFraction(quantity), unit }

  const isWholeNumberUnit = (unit === 'g' || unit === 'ml') && quantity >= 1
  return { amount: formatNumber(roundToDecimals(quantity, isWholeNumberUnit ? 0 : 2)), unit }
}
