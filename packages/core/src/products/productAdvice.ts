import { roundToDecimals } from '../text'
import { classifyNutrient, type NutritionLabel } from './nutrientLevels'

export type ProductAdvice =
  | 'sugary_drink'
  | 'mostly_sugar'
  | 'high_sugars'
  | 'high_carbs'
  | 'high_saturates_and_salt'
  | 'high_saturates'
  | 'high_salt'
  | 'incomplete'
  | 'some_sugars'
  | 'some_carbs'
  | 'low_carbs'

const MOSTLY_SUGAR_G = 50

// Cola and juice are only `medium` per 100 ml. At this value a 250 ml glass is close to `high`.
const SUGARY_DRINK_G = 5

// No labelling scheme rates carbohydrate, so these thresholds are the app's own.
const FOOD_CARB_THRESHOLDS = { maxLowG: 10, maxMediumG: 35 }
const DRINK_CARB_THRESHOLDS = { maxLowG: 2.5, maxMediumG: 10 }

/** Selects the one finding that matters most. Findings that affect glucose take precedence. */
export function selectProductAdvice(label: NutritionLabel): ProductAdvice {
  const { carbsG, sugarsG, satFatG, saltG } = label.per100g
  const carbThresholds = label.isDrink ? DRINK_CARB_THRESHOLDS : FOOD_CARB_THRESHOLDS
  const sugarLevel = classifyNutrient(label, 'sugarsG')
  const hasHighSaturates = classifyNutrient(label, 'satFatG') === 'high'
  const hasHighSalt = classifyNutrient(label, 'saltG') === 'high'

  if (sugarsG !== null && label.isDrink && sugarsG > SUGARY_DRINK_G) return 'sugary_drink'
  if (sugarsG !== null && sugarsG > MOSTLY_SUGAR_G) return 'mostly_sugar'
  if (sugarLevel === 'high') return 'high_sugars'
  if (carbsG !== null && carbsG > carbThresholds.maxMediumG) return 'high_carbs'
  if (hasHighSaturates && hasHighSalt) return 'high_saturates_and_salt'
  if (hasHighSaturates) return 'high_saturates'
  if (hasHighSalt) return 'high_salt'
  if (carbsG === null || sugarsG === null || satFatG === null || saltG === null) return 'incomplete'
  if (sugarLevel === 'medium') return 'some_sugars'
  return carbsG > carbThresholds.maxLowG ? 'some_carbs' : 'low_carbs'
}

/** Returns null when a value is not given, or when one is per 100 g and the other per 100 ml. */
export function calculateCarbDifference(
  first: NutritionLabel,
  second: NutritionLabel,
): number | null {
  if (first.isDrink !== second.isDrink) return null
  if (first.per100g.carbsG === null || second.per100g.carbsG === null) return null
  return roundToDecimals(first.per100g.carbsG - second.per100g.carbsG, 2)
}
