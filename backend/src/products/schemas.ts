import { z } from 'zod'

export const BARCODE_PATTERN = /^(\d{8}|\d{13})$/

export const gradeSchema = z.enum(['A', 'B', 'C', 'D', 'E'])
export const basisSchema = z.enum(['as_sold', 'prepared'])
export const categorySchema = z.enum([
  'general',
  'red_meat',
  'cheese',
  'fat_oil_nuts_seeds',
  'beverage',
  'water',
])

const productNutritionSchema = z
  .strictObject({
    kcal: z.number().nullable(),
    carbsG: z.number().nullable(),
    sugarsG: z.number().nullable(),
    fibreG: z.number().nullable(),
    fatG: z.number().nullable(),
    satFatG: z.number().nullable(),
    proteinG: z.number().nullable(),
    saltG: z.number().nullable(),
  })
  .meta({
    id: 'ProductNutrition',
    description: 'Per 100 g, or per 100 ml of a drink. A nutrient that is not given is null.',
  })

export const productSchema = z
  .strictObject({
    barcode: z.string(),
    name: z.string(),
    brand: z.string().nullable(),
    category: categorySchema.nullable(),
    basis: basisSchema.describe('Whether per100g describes the product as sold or as prepared.'),
    per100g: productNutritionSchema,
    grade: gradeSchema
      .optional()
      .describe("The partner's grade, or a computed one. Omitted when an input is missing."),
  })
  .meta({ id: 'Product' })

export const productParamsSchema = z.object({
  barcode: z.string().regex(BARCODE_PATTERN, 'must have 8 or 13 digits'),
})

export type Grade = z.infer<typeof gradeSchema>
export type Category = z.infer<typeof categorySchema>
export type Product = z.infer<typeof productSchema>

/** A product as imported and stored. At least one of `energyKj` and `kcal` is given. */
export interface StoredProduct extends Omit<Product, 'per100g' | 'grade'>, ProductNutrition {
  partnerGrade: Grade | null
  energyKj: number | null
  fruitVegLegumePercent: number | null
  hasSweetener: boolean
}

type ProductNutrition = z.infer<typeof productNutritionSchema>
