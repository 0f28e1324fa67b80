import type { ProductNutrition } from '@steadyfork/api-client'
import { z } from 'zod'

const barcodeSchema = z.string().regex(/^(\d{8}|\d{13})$/)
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
  grade: z.enum(['A', 'B', 'C', 'D', 'E', 'unknown']),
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
