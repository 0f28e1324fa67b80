import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { parse } from 'csv-parse/sync'
import { z } from 'zod'
import { aisleSchema, proteinGroupSchema, recipeTagSchema } from '../recipes/schemas.js'
import { ContentError, convertAll } from './ContentError.js'

const decimalSchema = z
  .string()
  .regex(/^\d+(\.\d+)?$/, 'expected a number with a decimal point')
  .transform(Number)

const ingredientRowSchema = z
  .object({
    name: z.string().min(1),
    plural_name: z.string(),
    aisle: aisleSchema,
    unit: z.enum(['g', 'ml', 'tsp', 'piece']),
    grams_per_unit: decimalSchema,
    tags: z
      .string()
      .transform((text) => text.split(' ').filter(Boolean))
      .pipe(z.array(recipeTagSchema)),
    protein_group: z.union([proteinGroupSchema, z.literal('')]),
    has_free_sugars: z.enum(['0', '1']),
    kcal: decimalSchema,
    carbs_total_g: decimalSchema,
    fibre_g: decimalSchema,
    sugars_g: decimalSchema,
    fat_g: decimalSchema,
    sat_fat_g: decimalSchema,
    protein_g: decimalSchema,
    sodium_mg: decimalSchema,
    usda_id: z.string().regex(/^\d{5}$/, 'expected five digits'),
  })
  .transform((row) => ({
    name: row.name,
    pluralName: row.plural_name || undefined,
    aisle: row.aisle,
    unit: row.unit,
    gramsPerUnit: row.grams_per_unit,
    tags: row.tags,
    proteinGroup: row.protein_group || null,
    per100g: {
      kcal: row.kcal,
      // USDA carbohydrate includes fibre.
      carbsG: Math.max(0, row.carbs_total_g - row.fibre_g),
      sugarsG: row.sugars_g,
      freeSugarsG: row.has_free_sugars === '1' ? row.sugars_g : 0,
      fibreG: row.fibre_g,
      fatG: row.fat_g,
      satFatG: row.sat_fat_g,
      proteinG: row.protein_g,
      sodiumMg: row.sodium_mg,
    },
  }))

export type Ingredient = z.infer<typeof ingredientRowSchema>
export type Nutrients = Ingredient['per100g']
export type IngredientTable = ReadonlyMap<string, Ingredient>

interface CsvRow {
  record: unknown
  info: { lines: number }
}

export function readIngredientTable(contentDirectory: string): IngredientTable {
  const rows = parse<CsvRow>(readFileSync(join(contentDirectory, 'ingredients.csv')), {
    bom: true,
    columns: true,
    info: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  })
  const ingredients = convertAll(
    rows,
    (row) => `ingredients.csv line ${row.info.lines}`,
    (row) => ingredientRowSchema.parse(row.record),
  )
  const table = new Map(ingredients.map((ingredient) => [ingredient.name, ingredient]))
  const duplicates = ingredients.filter((ingredient) => table.get(ingredient.name) !== ingredient)
  if (duplicates.length > 0) {
    throw new ContentError(
      duplicates.map(({ name }) => `ingredients.csv: duplicate name "${name}"`),
    )
  }
  return table
}
