import { parseDecimal, roundToDecimals } from '../text'
import { convertToDisplayUnit, MGDL_PER_MMOL, type GlucoseUnit } from './glucoseUnit'

export interface GlucoseLimits {
  minMgdl: number
  maxMgdl: number
}

export const READING_LIMITS: GlucoseLimits = { minMgdl: 20, maxMgdl: 600 }
export const TARGET_LIMITS: GlucoseLimits = { minMgdl: 50, maxMgdl: 300 }

export type GlucoseInputError = 'empty' | 'not_a_number' | 'out_of_range' | 'too_many_decimals'

export function parseGlucoseInput(
  text: string,
  unit: GlucoseUnit,
  { minMgdl, maxMgdl }: GlucoseLimits = READING_LIMITS,
): { isValid: true; valueMgdl: number } | { isValid: false; reason: GlucoseInputError } {
  if (text.trim() === '') return { isValid: false, reason: 'empty' }
  const value = parseDecimal(text)
  if (value === null) return { isValid: false, reason: 'not_a_number' }
  if (value < convertToDisplayUnit(minMgdl, unit) || value > convertToDisplayUnit(maxMgdl, unit)) {
    return { isValid: false, reason: 'out_of_range' }
  }
  if (unit === 'mgdl') return { isValid: true, valueMgdl: Math.round(value) }
  if (value !== roundToDecimals(value, 1)) return { isValid: false, reason: 'too_many_decimals' }

  // 16.7 mmol/L is 300.6 mg/dL, so the rounded value can exceed the limit that it displays as.
  return { isValid: true, valueMgdl: Math.min(maxMgdl, Math.round(value * MGDL_PER_MMOL)) }
}
