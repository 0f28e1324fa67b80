import { CONTENT_DIRECTORY } from '../../src/content/contentDirectory.js'
import { readIngredientTable, type Ingredient } from '../../src/content/ingredientTable.js'
import { listRecipePaths, readRecipeFile, type RecipeFile } from '../../src/content/recipeFile.js'

export type Tag = Ingredient['tags'][number]

export const ingredientTable = readIngredientTable(CONTENT_DIRECTORY)

/** Read without `loadRecipes`, which also requires the images. */
export const recipes = listRecipePaths(CONTENT_DIRECTORY).map((path) =>
  readRecipeFile(path, ingredientTable),
)

export function listTags(recipe: RecipeFile): Tag[] {
  return recipe.ingredients.flatMap(({ ingredient }) => ingredient.tags)
}

/** Runs `findProblems` on every recipe and prefixes each problem with the recipe's id. */
export function collectProblems(findProblems: (recipe: RecipeFile) => string[]): string[] {
  return recipes.flatMap((recipe) =>
    findProblems(recipe).map((problem) => `${recipe.id}: ${problem}`),
  )
}
