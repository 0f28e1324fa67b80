import type { MealType } from '../recipes/schemas.js'
import type { Nutrients } from './ingredientTable.js'

const LIMITED_NUTRIENTS = ['kcal', 'carbsG', 'freeSugarsG', 'satFatG', 'sodiumMg'] as const
const MAIN_MEAL_LIMITS = { kcal: 650, carbsG: 60, freeSugarsG: 5, satFatG: 7, sodiumMg: 750 }

const SERVING_LIMITS: Record<MealType, typeof MAIN_MEAL_LIMITS> = {
  breakfast: { kcal: 450, carbsG: 45, freeSugarsG: 5, satFatG: 7, sodiumMg: 650 },
  lunch: MAIN_MEAL_LIMITS,
  dinner: MAIN_MEAL_LIMITS,
  snack: { kcal: 250, carbsG: 20, freeSugarsG: 4, satFatG: 3, sodiumMg: 320 },
}

const FIBRE_RULE_THRESHOLD_CARBS_G = 15
const MIN_FIBRE_TO_CARBS_RATIO = 0.1

export function findLimitViolations(mealType: MealType, serving: Nutrients): string[] {
  const limits = SERVING_LIMITS[mealType]
  const violations = LIMITED_NUTRIENTS.filter(
    (nutrient) => serving[nutrient] > limits[nutrient],
  ).map(
    (nutrient) =>
      `${nutrient} is ${serving[nutrient].toFixed(1)}, above the ${mealType} limit of ${limits[nutrient]}`,
  )
  const minFibreG = serving.carbsG * MIN_FIBRE_TO_CARBS_RATIO
  if (serving.carbsG > FIBRE_RULE_THRESHOLD_CARBS_G && serving.fibreG < minFibreG) {
    violations.push(
      `fibreG is ${serving.fibreG.toFixed(1)}, below the minimum of ${minFibreG.toFixed(1)}`,
    )
  }
  return violations
}
