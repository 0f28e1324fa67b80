// Prints the per-serving nutrients and limit violations of recipe files, without a database.
import { basename } from 'node:path'
import { program } from 'commander'
import { findLimitViolations } from '../src/content/catalogueLimits.js'
import { CONTENT_DIRECTORY } from '../src/content/contentDirectory.js'
import { describeError } from '../src/content/ContentError.js'
import { readIngredientTable } from '../src/content/ingredientTable.js'
import { listRecipePaths, readRecipeFile } from '../src/content/recipeFile.js'
import { computeServingNutrients } from '../src/content/recipeNutrition.js'

program.argument('[files...]', 'recipe files; the default is every recipe').parse()

const table = readIngredientTable(CONTENT_DIRECTORY)
const paths = program.args.length > 0 ? program.args : listRecipePaths(CONTENT_DIRECTORY)

for (const path of paths) {
  try {
    const recipe = readRecipeFile(path, table)
    const nutrients = computeServingNutrients(recipe)
    const { kcal, carbsG, fibreG, proteinG, satFatG, sodiumMg } = nutrients
    const figures = Object.entries({ kcal, carbsG, fibreG, proteinG, satFatG, sodiumMg })
      .map(([name, value]) => `${name} ${Math.round(value)}`)
      .join(', ')
    const violations = findLimitViolations(recipe.mealType, nutrients)
    if (violations.length > 0) throw new Error(`${violations.join('; ')} (${figures})`)
    console.log(`ok   ${recipe.id}: ${figures}`)
  } catch (error) {
    console.log(`FAIL ${basename(path)}: ${describeError(error)}`)
    process.exitCode = 1
  }
}
