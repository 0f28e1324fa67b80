import { describe, expect, it } from 'vitest'
import { findLimitViolations } from '../../src/content/catalogueLimits.js'
import type { Nutrients } from '../../src/content/ingredientTable.js'
import { computeServingNutrients } from '../../src/content/recipeNutrition.js'
import { collectProblems, recipes } from './catalogueRecipes.js'

function computeMean(mealType: string, nutrient: keyof Nutrients): number {
  const values = recipes
    .filter((recipe) => recipe.mealType === mealType)
    .map((recipe) => computeServingNutrients(recipe)[nutrient])
  return values.reduce((sum, value) => sum + value, 0) / values.length
}

describe('every recipe', () => {
  it('is within the per-serving limits of its meal type', () => {
    const violations = collectProblems((recipe) =>
      findLimitViolations(recipe.mealType, computeServingNutrients(recipe)),
    )

    expect(violations).toEqual([])
  })
})

describe.each(['lunch', 'dinner'])('the mean %s serving', (mealType) => {
  it('has at least 350 kcal', () => {
    expect(computeMean(mealType, 'kcal')).toBeGreaterThanOrEqual(350)
  })

  it('has at least 8 g of fibre', () => {
    expect(computeMean(mealType, 'fibreG')).toBeGreaterThanOrEqual(8)
  })

  it('has at most 5 g of saturated fat', () => {
    expect(computeMean(mealType, 'satFatG')).toBeLessThanOrEqual(5)
  })

  it('has at most 600 mg of sodium', () => {
    expect(computeMean(mealType, 'sodiumMg')).toBeLessThanOrEqual(600)
  })
})
