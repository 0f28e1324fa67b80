import { z } from 'zod'
import { GLUCOSE_UNITS, HBA1C_UNITS, TARGET_LIMITS, type GlucoseUnit } from '../glucose'

export const INTOLERANCES = [
  'gluten',
  'lactose',
  'egg',
  'nuts',
  'fish',
  'shellfish',
  'soy',
] as const
export const DIET_STYLES = ['none', 'vegetarian', 'pescatarian', 'no_pork'] as const
export const MEALS_PER_DAY_OPTIONS = [2, 3, 4, 5] as const
export const MAX_HOUSEHOLD_SIZE = 8
export const MAX_NAME_LENGTH = 40

const targetSchema = z.int().min(TARGET_LIMITS.minMgdl).max(TARGET_LIMITS.maxMgdl)

/** The part of the profile that the user edits. */
export const preferencesSchema = z
  .object({
    firstName: z.string().trim().max(MAX_NAME_LENGTH),
    glucoseUnit: z.enum(GLUCOSE_UNITS),
    hba1cUnit: z.enum(HBA1C_UNITS),
    targetLow: targetSchema,
    targetHigh: targetSchema,
    intolerances: z.array(z.enum(INTOLERANCES)),
    dietStyle: z.enum(DIET_STYLES),
    dislikes: z.array(z.string().max(MAX_NAME_LENGTH)),
    mealsPerDay: z.literal(MEALS_PER_DAY_OPTIONS),
    householdSize: z.int().min(1).max(MAX_HOUSEHOLD_SIZE),
  })
  .refine(({ targetLow, targetHigh }) => targetLow < targetHigh, {
    path: ['targetHigh'],
    message: 'targetHigh must be greater than targetLow',
  })

export const profileSchema = preferencesSchema.safeExtend({
  id: z.string().min(1),
  userId: z.string(),
  disclaimerAcceptedAt: z.iso.datetime(),
})

export type Intolerance = (typeof INTOLERANCES)[number]
export type DietStyle = (typeof DIET_STYLES)[number]
export type MealsPerDay = (typeof MEALS_PER_DAY_OPTIONS)[number]
export type Preferences = z.infer<typeof preferencesSchema>
export type Profile = z.infer<typeof profileSchema>

export function createDefaultPreferences(glucoseUnit: GlucoseUnit): Preferences {
  return {
    firstName: '',
    glucoseUnit,
    hba1cUnit: 'percent',
    targetLow: 70,
    targetHigh: 180,
    intolerances: [],
    dietStyle: 'none',
    dislikes: [],
    mealsPerDay: 3,
    householdSize: 2,
  }
}
