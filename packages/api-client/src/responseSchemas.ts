// Runtime checks of the generated types. Unknown fields are dropped, so the server may add some.
import { z } from 'zod'
import type { Article, CataloguePage, Product, Recipe, SignInResult } from './types'

function createNutritionSchema<Value extends z.ZodType>(value: Value) {
  return z.object({
    kcal: value,
    carbsG: value,
    sugarsG: value,
    fibreG: value,
    fatG: value,
    satFatG: value,
    proteinG: value,
    saltG: value,
  })
}

export const recipeSchema = z.object({
  id: z.string(),
  title: z.string(),
  imageUrl: z.string(),
  imageKind: z.enum(['illustration', 'photo']),
  mealType: z.enum(['breakfast', 'lunch', 'dinner', 'snack']),
  cuisine: z.string(),
  prepMinutes: z.int(),
  baseServings: z.int().positive(),
  ingredients: z.array(
    z.object({
      name: z.string(),
      pluralName: z.string().optional(),
      quantity: z.number(),
      unit: z.string(),
      aisle: z.enum(['produce', 'dairy', 'meat_fish', 'grocery', 'frozen', 'other']),
    }),
  ),
  steps: z.array(z.string()),
  nutritionPerServing: createNutritionSchema(z.number()),
  mainProtein: z
    .enum([
      'poultry',
      'beef',
      'pork',
      'lamb',
      'fish',
      'shellfish',
      'egg',
      'dairy',
      'soy',
      'pulse',
      'nut',
    ])
    .nullable(),
  tags: z.array(
    z.enum([
      'gluten',
      'lactose',
      'egg',
      'nuts',
      'fish',
      'shellfish',
      'soy',
      'meat',
      'pork',
      'animal_rennet',
    ]),
  ),
  reviewedBy: z.string().optional(),
  version: z.int(),
}) satisfies z.ZodType<Recipe>

export const articleSchema = z.object({
  id: z.string(),
  slug: z.string(),
  language: z.enum(['en', 'fr']),
  section: z.enum(['diet', 'diabetes']),
  position: z.int(),
  icon: z.string(),
  title: z.string(),
  summary: z.string(),
  body: z.string(),
  updatedAt: z.string(),
}) satisfies z.ZodType<Article>

export const productSchema = z.object({
  barcode: z.string(),
  name: z.string(),
  brand: z.string().nullable(),
  category: z
    .enum(['general', 'beverage', 'fat_oil_nuts_seeds', 'red_meat', 'cheese', 'water'])
    .nullable(),
  basis: z.enum(['as_sold', 'prepared']),
  per100g: createNutritionSchema(z.number().nullable()),
  grade: z.enum(['A', 'B', 'C', 'D', 'E']).optional(),
}) satisfies z.ZodType<Product>

export const signInResultSchema = z.object({
  token: z.string(),
  userId: z.string(),
  isNew: z.boolean(),
}) satisfies z.ZodType<SignInResult>

/** The body of a 204. A captive portal's HTML page must not count as success. */
export const emptyBodySchema = z.literal('')

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<CataloguePage<Item>> {
  return z.object({
    items: z.array(itemSchema),
    withdrawnIds: z.array(z.string()),
    nextCursor: z.string(),
    hasMore: z.boolean(),
    remainingCount: z.int(),
    importId: z.string().nullable(),
    isReset: z.boolean(),
  })
}
