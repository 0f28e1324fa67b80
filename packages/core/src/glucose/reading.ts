import { z } from 'zod'
import { READING_LIMITS } from './glucoseInput'

export const READING_CONTEXTS = [
  'fasting',
  'before_meal',
  'after_meal',
  'bedtime',
  'other',
] as const
export const HBA1C_UNITS = ['percent', 'mmol_mol'] as const
export const HBA1C_LIMITS = { percent: { min: 4, max: 15 }, mmol_mol: { min: 20, max: 140 } }
export const MAX_NOTE_LENGTH = 500

/** A copy of the meal's facts, which outlives later changes to the plan or the catalogue. */
const linkedMealSchema = z.object({
  recipeId: z.string().nullable(),
  title: z.string(),
  carbsG: z.number().nullable(),
})

const commonShape = {
  id: z.string().min(1),
  /** Always with milliseconds and Z, so that text order is time order. */
  takenAt: z.iso.datetime({ precision: 3 }),
  utcOffsetMinutes: z.int().min(-720).max(840),
  note: z.string().max(MAX_NOTE_LENGTH).nullable(),
}

export const glucoseReadingSchema = z.object({
  ...commonShape,
  type: z.literal('glucose'),
  valueMgdl: z.int().min(READING_LIMITS.minMgdl).max(READING_LIMITS.maxMgdl),
  context: z.enum(READING_CONTEXTS),
  source: z.enum(['manual', 'meter']),
  meterId: z.string().nullable(),
  meterSequence: z.int().nullable(),
  meal: linkedMealSchema.nullable(),
})

export const hba1cReadingSchema = z.object({
  ...commonShape,
  type: z.literal('hba1c'),
  valuePercent: z.number().min(HBA1C_LIMITS.percent.min).max(HBA1C_LIMITS.percent.max),
  /** Set only when the value was typed in mmol/mol. */
  valueMmolMol: z.int().min(HBA1C_LIMITS.mmol_mol.min).max(HBA1C_LIMITS.mmol_mol.max).nullable(),
})

export const readingSchema = z.discriminatedUnion('type', [
  glucoseReadingSchema,
  hba1cReadingSchema,
])

export type ReadingContext = (typeof READING_CONTEXTS)[number]
export type Hba1cUnit = (typeof HBA1C_UNITS)[number]
export type LinkedMeal = z.infer<typeof linkedMealSchema>
export type GlucoseReading = z.infer<typeof glucoseReadingSchema>
export type Hba1cReading = z.infer<typeof hba1cReadingSchema>
export type Reading = z.infer<typeof readingSchema>

export function isGlucoseReading(reading: Reading): reading is GlucoseReading {
  return reading.type === 'glucose'
}
