import { parseDecimal, roundToDecimals } from '../text'
import type { GlucoseInputError } from './glucoseInput'
import { HBA1C_LIMITS, type Hba1cReading, type Hba1cUnit } from './reading'

export type Hba1cValue = Pick<Hba1cReading, 'valuePercent' | 'valueMmolMol'>

export const HBA1C_DECIMAL_COUNTS: Record<Hba1cUnit, number> = { percent: 1, mmol_mol: 0 }

// The IFCC–NGSP master equations.
const convertToMmolMol = (valuePercent: number) => Math.round(10.93 * valuePercent - 23.5)
const convertToPercent = (valueMmolMol: number) => roundToDecimals(0.0915 * valueMmolMol + 2.15, 1)

/** Returns a value that was typed in mmol/mol unchanged, since a round trip through % is lossy. */
export function getHba1cValue({ valuePercent, valueMmolMol }: Hba1cValue, unit: Hba1cUnit): number {
  return unit === 'percent' ? valuePercent : (valueMmolMol ?? convertToMmolMol(valuePercent))
}

export function getOtherHba1cUnit(unit: Hba1cUnit): Hba1cUnit {
  return unit === 'percent' ? 'mmol_mol' : 'percent'
}

export function parseHba1cInput(
  text: string,
  unit: Hba1cUnit,
): { isValid: true; value: Hba1cValue } | { isValid: false; reason: GlucoseInputError } {
  if (text.trim() === '') return { isValid: false, reason: 'empty' }
  const value = parseDecimal(text)
  if (value === null) return { isValid: false, reason: 'not_a_number' }
  const { min, max } = HBA1C_LIMITS[unit]
  if (value < min || value > max) return { isValid: false, reason: 'out_of_range' }
  if (value !== roundToDecimals(value, HBA1C_DECIMAL_COUNTS[unit])) {
    return { isValid: false, reason: 'too_many_decimals' }
  }
  return {
    isValid: true,
    value:
      unit === 'percent'
        ? { valuePercent: value, valueMmolMol: null }
        : { valuePercent: convertToPercent(value), valueMmolMol: value },
  }
}
