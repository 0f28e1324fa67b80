import { z } from 'zod'
import { createPageSchema, syncQueryShape } from '../catalogue/schemas.js'

export const mealTypeSchema = z.enum(['breakfast', 'lunch', 'dinner', 'snack'])
export const aisleSchema = z.enum(['produce', 'dairy', 'meat_fish', 'grocery', 'frozen', 'other'])

/** A tag means "contains". `nuts` includes peanuts. */
export const recipeTagSchema = z.enum([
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
])

export const proteinGroupSchema = z.enum([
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

const nutritionSchema = z
  .strictObject({
    kcal: z.number(),
    carbsG: z.number().describe('Available carbohydrate, which excludes fibre.'),
    sugarsG: z.number(),
    fibreG: z.number(),
    fatG: z.number(),
    satFatG: z.number(),
    proteinG: z.number(),
    saltG: z.number(),
  })
  .meta({ id: 'Nutrition' })

const recipeIngredientSchema = z
  .strictObject({
    name: z.string(),
    pluralName: z.string().optional(),
    quantity: z.number(),
    unit: z.string(),
    aisle: aisleSchema,
  })
  .meta({ id: 'RecipeIngredient' })

export const recipeSchema = z
  .strictObject({
    id: z.string(),
    title: z.string(),
    imageUrl: z.string(),
    imageKind: z.enum(['illustration', 'photo']),
    mealType: mealTypeSchema,
    cuisine: z.string(),
    prepMinutes: z.int(),
    baseServings: z.int(),
    ingredients: z.array(recipeIngredientSchema),
    steps: z.array(z.string()),
    nutritionPerServing: nutritionSchema,
    mainProtein: proteinGroupSchema.nullable(),
    tags: z.array(recipeTagSchema),
    reviewedBy: z.string().optional(),
    version: z.int(),
  })
  .meta({ id: 'Recipe' })

export const recipeQuerySchema = z.object({
  since: z.coerce
    .number()
    .int()
    .min(0)
    .max(2 ** 31 - 1)
    .optional(),
  ...syncQueryShape,
})

export const recipePageSchema = createPageSchema(recipeSchema).meta({ id: 'RecipePage' })

export type MealType = z.infer<typeof mealTypeSchema>
export type ProteinGroup = z.infer<typeof proteinGroupSchema>
export type Nutrition = z.infer<typeof nutritionSchema>
export type Recipe = z.infer<typeof recipeSchema>

/** A recipe as stored. `imagePath` is relative to PUBLIC_URL. */
export type StoredRecipe = Omit<Recipe, 'version' | 'imageUrl'> & { imagePath: string }
