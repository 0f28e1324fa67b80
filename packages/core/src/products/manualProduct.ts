import { z } from 'zod'
import { parseDecimal } from '../text'
import { estimateProductGrade } from './estimateGrade'
import type { ProductNutrient, ProductNutrition, ScannedProduct } from './scannedProduct'

export const MAX_PRODUCT_NAME_LENGTH = 80

const MAX_KCAL = 900
const MAX_NUTRIENT_G = 100
// Rounded label values can total slightly more than 100 g.
const MAX_TOTAL_G = 105

/** The issue messages of manualProductSchema. */
export const MANUAL_PRODUCT_ERRORS = [
  'name_required',
  'value_required',
  'not_a_number',
  'energy_too_high',
  'weight_too_high',
  'sugars_exceed_carbs',
  'saturates_exceed_fat',
  'total_too_high',
] as const

type ManualProductError = (typeof MANUAL_PRODUCT_ERRORS)[number]

function createValueSchema(maxValue: number, rangeError: ManualProductError) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : (parseDecimal(text) ?? NaN)))
    .pipe(z.number('not_a_number').max(maxValue, rangeError).nullable())
}

function exceedsTotal(partG: number | null, totalG: number | null): boolean {
  return partG !== null && totalG !== null && partG > totalG
}

/** Omits fibre, which North American labels also count as carbohydrate. */
function sumWeights({ carbsG, sugarsG, fatG, satFatG, proteinG, saltG }: ProductNutrition): number {
  return (carbsG ?? sugarsG ?? 0) + (fatG ?? satFatG ?? 0) + (proteinG ?? 0) + (saltG ?? 0)
}

function describeIssue(nutrient: ProductNutrient, error: ManualProductError) {
  return { path: [nutrient], error }
}

const weightSchema = createValueSchema(MAX_NUTRIENT_G, 'weight_too_high')

const labelValuesSchema = z
  .object({
    kcal: createValueSchema(MAX_KCAL, 'energy_too_high'),
    carbsG: weightSchema,
    sugarsG: weightSchema,
    fibreG: weightSchema,
    fatG: weightSchema,
    satFatG: weightSchema,
    proteinG: weightSchema,
    saltG: weightSchema,
  })
  .refine(
    (values) => Object.values(values).some((value) => value !== null),
    describeIssue('carbsG', 'value_required'),
  )
  .refine(
    ({ sugarsG, carbsG }) => !exceedsTotal(sugarsG, carbsG),
    describeIssue('sugarsG', 'sugars_exceed_carbs'),
  )
  .refine(
    ({ satFatG, fatG }) => !exceedsTotal(satFatG, fatG),
    describeIssue('satFatG', 'saturates_exceed_fat'),
  )
  .refine((values) => sumWeights(values) <= MAX_TOTAL_G, describeIssue('carbsG', 'total_too_high'))

/** Parses the texts of the manual entry form. An empty value becomes null. */
export const manualProductSchema = z.object({
  name: z.string().trim().min(1, 'name_required').max(MAX_PRODUCT_NAME_LENGTH),
  isDrink: z.boolean(),
  per100g: labelValuesSchema,
})

export type ManualProductInput = z.input<typeof manualProductSchema>
export type ManualProduct = z.output<typeof manualProductSchema>

export function createManualProduct(
  barcode: string,
  entry: ManualProduct,
  scannedAt: string,
): ScannedProduct {
  return {
    ...entry,
    barcode,
    brand: null,
    // The formula is for foods: it gives a B to a drink with 11 g of sugar.
    grade: entry.isDrink ? 'unknown' : estimateProductGrade(entry.per100g),
    gradeSource: 'estimate',
    isPrepared: false,
    isManual: true,
    scannedAt,
  }
}
