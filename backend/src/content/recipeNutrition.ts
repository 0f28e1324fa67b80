import type { Nutrition, ProteinGroup } from '../recipes/schemas.js'
import type { Nutrients } from './ingredientTable.js'
import type { RecipeFile } from './recipeFile.js'

const SALT_GRAMS_PER_SODIUM_MG = 2.5 / 1000

type RecipeAmounts = Pick<RecipeFile, 'ingredients' | 'servings'>

export function computeServingNutrients({ ingredients, servings }: RecipeAmounts): Nutrients {
  const sumNutrient = (nutrient: keyof Nutrients) =>
    ingredients.reduce(
      (sum, { ingredient, grams }) => sum + (ingredient.per100g[nutrient] * grams) / 100,
      0,
    ) / servings

  return {
    kcal: sumNutrient('kcal'),
    carbsG: sumNutrient('carbsG'),
    sugarsG: sumNutrient('sugarsG'),
    freeSugarsG: sumNutrient('freeSugarsG'),
    fibreG: sumNutrient('fibreG'),
    fatG: sumNutrient('fatG'),
    satFatG: sumNutrient('satFatG'),
    proteinG: sumNutrient('proteinG'),
    sodiumMg: sumNutrient('sodiumMg'),
  }
}

const roundToTenth = (value: number) => Math.round(value * 10) / 10

export function convertToPublishedNutrition(nutrients: Nutrients): Nutrition {
  return {
    kcal: Math.round(nutrients.kcal),
    carbsG: roundToTenth(nutrients.carbsG),
    // Some USDA rows give more sugars than available carbohydrate.
    sugarsG: roundToTenth(Math.min(nutrients.sugarsG, nutrients.carbsG)),
    fibreG: roundToTenth(nutrients.fibreG),
    fatG: roundToTenth(nutrients.fatG),
    satFatG: roundToTenth(nutrients.satFatG),
    proteinG: roundToTenth(nutrients.proteinG),
    saltG: roundToTenth(nutrients.sodiumMg * SALT_GRAMS_PER_SODIUM_MG),
  }
}

/** Returns the protein group that contributes the most protein. */
export function findMainProtein({ ingredients }: RecipeAmounts): ProteinGroup | null {
  const proteinByGroup = new Map<ProteinGroup, number>()
  for (const { ingredient, grams } of ingredients) {
    const group = ingredient.proteinGroup
    if (group)
      proteinByGroup.set(
        group,
        (proteinByGroup.get(group) ?? 0) + ingredient.per100g.proteinG * grams,
      )
  }
  const [largest] = [...proteinByGroup].sort(([, left], [, right]) => right - left)
  return largest?.[0] ?? null
}
