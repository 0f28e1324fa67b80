import type { Product, ProductNutrition } from '@steadyfork/api-client'
import { z } from 'zod'
import { FOOD_BARCODE_PATTERN } from './barcode'
import { estimateProductGrade } from './estimateGrade'

export const PRODUCT_GRADES = ['A', 'B', 'C', 'D', 'E'] as const

const barcodeSchema = z.string().regex(FOOD_BARCODE_PATTERN)
const nutrientSchema = z.number().min(0).nullable()

const productNutritionSchema = z.object({
  kcal: nutrientSchema,
  carbsG: nutrientSchema,
  sugarsG: nutrientSchema,
  fibreG: nutrientSchema,
  fatG: nutrientSchema,
  satFatG: nutrientSchema,
  proteinG: nutrientSchema,
  saltG: nutrientSchema,
}) satisfies z.ZodType<ProductNutrition>

/** The history holds each barcode once, so the barcode is the id. */
export const scannedProductSchema = z.object({
  barcode: barcodeSchema,
  name: z.string().min(1),
  brand: z.string().nullable(),
  grade: z.enum([...PRODUCT_GRADES, 'unknown']),
  gradeSource: z.enum(['server', 'estimate']),
  isDrink: z.boolean(),
  isPrepared: z.boolean(),
  isManual: z.boolean(),
  per100g: productNutritionSchema,
  scannedAt: z.iso.datetime(),
})

/** A barcode that was scanned without a connection. */
export const pendingScanSchema = z.object({ barcode: barcodeSchema, scannedAt: z.iso.datetime() })

export type { ProductNutrition }
export type ScannedProduct = z.infer<typeof scannedProductSchema>
export type PendingScan = z.infer<typeof pendingScanSchema>
export type ProductNutrient = keyof ProductNutrition
export type ProductGrade = ScannedProduct['grade']

export function convertToScannedProduct(product: Product, scannedAt: string): ScannedProduct {
  return {
    barcode: product.barcode,
    name: product.name,
    brand: product.brand,
    grade: product.grade ?? estimateProductGrade(product.per100g),
    gradeSource: product.grade ? 'server' : 'estimate',
    isDrink: product.category === 'beverage' || product.category === 'water',
    isPrepared: product.basis === 'prepared',
    isManual: false,
    per100g: product.per100g,
    scannedAt,
  }
}
