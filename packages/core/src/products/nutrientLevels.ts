import { parseDecimal, roundToDecimals } from '../text'
import type { ProductNutrient, ScannedProduct } from './scannedProduct'

export type NutrientLevel = 'low' | 'medium' | 'high'
export type NutritionLabel = Pick<ScannedProduct, 'isDrink' | 'per100g'>

const RATED_NUTRIENTS = ['sugarsG', 'fatG', 'satFatG', 'saltG'] as const
type RatedNutrient = (typeof RATED_NUTRIENTS)[number]

// The UK front-of-pack thresholds. The first two apply to 100 g of food or 100 ml of drink.
const FOOD_THRESHOLDS = {
  sugarsG: { maxLowG: 5, maxMediumG: 22.5, maxPortionG: 27 },
  fatG: { maxLowG: 3, maxMediumG: 17.5, maxPortionG: 21 },
  satFatG: { maxLowG: 1.5, maxMediumG: 5, maxPortionG: 6 },
  saltG: { maxLowG: 0.3, maxMediumG: 1.5, maxPortionG: 1.8 },
}
const DRINK_THRESHOLDS: typeof FOOD_THRESHOLDS = {
  sugarsG: { maxLowG: 2.5, maxMediumG: 11.25, maxPortionG: 13.5 },
  fatG: { maxLowG: 1.5, maxMediumG: 8.75, maxPortionG: 10.5 },
  satFatG: { maxLowG: 0.75, maxMediumG: 2.5, maxPortionG: 3 },
  saltG: { maxLowG: 0.3, maxMediumG: 0.75, maxPortionG: 0.9 },
}

// The portion thresholds apply only to portions larger than these.
const LARGE_FOOD_PORTION_G = 100
const LARGE_DRINK_PORTION_ML = 150

/** In grams for a food and in millilitres for a drink, as every portion size is. */
export const PORTION_SIZE_LIMITS = { min: 1, max: 2000 }

function isRatedNutrient(nutrient: ProductNutrient): nutrient is RatedNutrient {
  return nutrient in FOOD_THRESHOLDS
}

function getThresholds({ isDrink }: NutritionLabel, nutrient: RatedNutrient) {
  return (isDrink ? DRINK_THRESHOLDS : FOOD_THRESHOLDS)[nutrient]
}

/** Returns null when the value is not given, or when the nutrient has no thresholds. */
export function classifyNutrient(
  label: NutritionLabel,
  nutrient: ProductNutrient,
): NutrientLevel | null {
  const valueG = label.per100g[nutrient]
  if (valueG === null || !isRatedNutrient(nutrient)) return null

  const { maxLowG, maxMediumG } = getThresholds(label, nutrient)
  if (valueG <= maxLowG) return 'low'
  return valueG <= maxMediumG ? 'medium' : 'high'
}

/** Returns null for text that is not a number within PORTION_SIZE_LIMITS. */
export function parsePortionSize(text: string): number | null {
  const size = parseDecimal(text)
  const { min, max } = PORTION_SIZE_LIMITS
  return size !== null && size >= min && size <= max ? size : null
}

export function scaleToPortion(valuePer100: number, portionSize: number): number {
  return roundToDecimals((valuePer100 * portionSize) / 100, 6)
}

export function findHighPortionNutrients(
  label: NutritionLabel,
  portionSize: number,
): ProductNutrient[] {
  if (portionSize <= (label.isDrink ? LARGE_DRINK_PORTION_ML : LARGE_FOOD_PORTION_G)) return []

  return RATED_NUTRIENTS.filter((nutrient) => {
    const valueG = label.per100g[nutrient]
    const { maxPortionG } = getThresholds(label, nutrient)
    return valueG !== null && scaleToPortion(valueG, portionSize) > maxPortionG
  })
}
