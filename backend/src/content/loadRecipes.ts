import { createHash } from 'node:crypto'
import { existsSync, readFileSync } from 'node:fs'
import { join, relative } from 'node:path'
import type { StoredRecipe } from '../recipes/schemas.js'
import { findLimitViolations } from './catalogueLimits.js'
import { convertAll } from './ContentError.js'
import { readIngredientTable } from './ingredientTable.js'
import { listRecipePaths, readRecipeFile, type RecipeFile } from './recipeFile.js'
import {
  computeServingNutrients,
  convertToPublishedNutrition,
  findMainProtein,
} from './recipeNutrition.js'

/** The path includes a content hash, so clients can cache an image without expiry. */
function buildImagePath(file: RecipeFile, contentDirectory: string): string {
  const imagePath = `images/${file.photo ?? `${file.id}.webp`}`
  const absolutePath = join(contentDirectory, imagePath)
  if (!existsSync(absolutePath)) throw new Error(`${imagePath} is missing`)
  const contentHash = createHash('sha256').update(readFileSync(absolutePath)).digest('hex')
  return `${imagePath}?v=${contentHash.slice(0, 6)}`
}

function buildRecipe(file: RecipeFile, contentDirectory: string): StoredRecipe {
  const nutrients = computeServingNutrients(file)
  const violations = findLimitViolations(file.mealType, nutrients)
  if (violations.length > 0) throw new Error(violations.join('; '))

  return {
    id: file.id,
    title: file.title,
    imagePath: buildImagePath(file, contentDirectory),
    imageKind: file.photo ? 'photo' : 'illustration',
    mealType: file.mealType,
    cuisine: file.cuisine,
    prepMinutes: file.prepMinutes,
    baseServings: file.servings,
    ingredients: file.ingredients.map(
      ({ ingredient: { name, pluralName, unit, aisle }, quantity }) => ({
        name,
        pluralName,
        unit,
        aisle,
        quantity,
      }),
    ),
    steps: file.steps,
    nutritionPerServing: convertToPublishedNutrition(nutrients),
    mainProtein: findMainProtein(file),
    tags: [...new Set(file.ingredients.flatMap(({ ingredient }) => ingredient.tags))].sort(),
    reviewedBy: file.reviewedBy,
  }
}

export function loadRecipes(contentDirectory: string): StoredRecipe[] {
  const table = readIngredientTable(contentDirectory)
  return convertAll(
    listRecipePaths(contentDirectory),
    (path) => relative(contentDirectory, path),
    (path) => buildRecipe(readRecipeFile(path, table), contentDirectory),
  )
}
