import { readdirSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { parse } from 'yaml'
import { z } from 'zod'
import { mealTypeSchema } from '../recipes/schemas.js'
import type { Ingredient, IngredientTable } from './ingredientTable.js'

const TEASPOONS_PER_TABLESPOON = 3
const RECIPE_ID_PATTERN = /^[a-z0-9]+(-[a-z0-9]+)*$/
const AMOUNT_PATTERN = /^(\d+(?:\.\d+)?)(?: (g|ml|tsp|tbsp))?$/

const layoutSchema = z.enum([
  'plate',
  'grain_bowl',
  'salad',
  'soup',
  'stew',
  'stir_fry',
  'noodles',
  'pasta',
  'pilaf',
  'traybake',
  'gratin',
  'stuffed',
  'patties',
  'meatballs',
  'skewers',
  'skillet_eggs',
  'omelette',
  'scramble',
  'toast',
  'sandwich',
  'wrap',
  'tacos',
  'lettuce_cups',
  'flatbread',
  'pancakes',
  'muffins',
  'porridge',
  'yogurt_bowl',
  'smoothie',
  'dip',
  'bites',
  'bars',
  'nibbles',
  'snack_plate',
])

const recipeFileSchema = z.strictObject({
  title: z.string().min(1).max(60),
  mealType: mealTypeSchema,
  cuisine: z.string().min(1),
  prepMinutes: z.int().positive(),
  servings: z.int().min(1).max(16),
  ingredients: z.record(z.string(), z.coerce.string()),
  steps: z.array(z.string().min(1)).min(1),
  illustration: z
    .strictObject({ layout: layoutSchema, blended: z.array(z.string()).default([]) })
    .optional(),
  photo: z
    .string()
    .regex(/^[\w-]+\.(jpe?g|png|webp)$/, 'expected a file name in images/')
    .optional(),
  reviewedBy: z.string().min(1).optional(),
})

export interface MeasuredIngredient {
  ingredient: Ingredient
  /** In the ingredient's shopping unit, for all servings. */
  quantity: number
  grams: number
}

export type RecipeFile = Omit<z.infer<typeof recipeFileSchema>, 'ingredients'> & {
  id: string
  ingredients: MeasuredIngredient[]
}

function measureIngredient(
  name: string,
  amount: string,
  table: IngredientTable,
): MeasuredIngredient {
  const ingredient = table.get(name)
  if (!ingredient) throw new Error(`unknown ingredient "${name}"`)

  const [, number, writtenUnit = 'piece'] = AMOUNT_PATTERN.exec(amount) ?? []
  const isTablespoon = writtenUnit === 'tbsp'
  const unit = isTablespoon ? 'tsp' : writtenUnit
  const quantity = Number(number) * (isTablespoon ? TEASPOONS_PER_TABLESPOON : 1)
  if (!(quantity > 0) || unit !== ingredient.unit) {
    throw new Error(
      `"${name}: ${amount}" must be a positive amount in the unit "${ingredient.unit}"`,
    )
  }
  return { ingredient, quantity, grams: quantity * ingredient.gramsPerUnit }
}

export function listRecipePaths(contentDirectory: string): string[] {
  const recipeDirectory = join(contentDirectory, 'recipes')
  return readdirSync(recipeDirectory)
    .filter((fileName) => !fileName.startsWith('.'))
    .map((fileName) => join(recipeDirectory, fileName))
}

export function readRecipeFile(path: string, table: IngredientTable): RecipeFile {
  const id = basename(path, '.yaml')
  if (!RECIPE_ID_PATTERN.test(id))
    throw new Error('the file name must be a lower-case slug plus .yaml')

  const file = recipeFileSchema.parse(parse(readFileSync(path, 'utf8')))
  if (!file.illustration && !file.photo) throw new Error('either illustration or photo is required')
  const unlistedName = file.illustration?.blended.find((name) => !(name in file.ingredients))
  if (unlistedName) throw new Error(`illustration.blended: "${unlistedName}" is not in ingredients`)

  const ingredients = Object.entries(file.ingredients).map(([name, amount]) =>
    measureIngredient(name, amount, table),
  )
  return { ...file, id, ingredients }
}
