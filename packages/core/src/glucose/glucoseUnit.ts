import { roundToDecimals } from '../text'

export const GLUCOSE_UNITS = ['mgdl', 'mmol'] as const
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number]

export const MGDL_PER_MMOL = 18
export const GLUCOSE_DECIMAL_COUNTS: Record<GlucoseUnit, number> = { mgdl: 0, mmol: 1 }

export function convertToDisplayUnit(valueMgdl: number, unit: GlucoseUnit): number {
  return roundToDecimals(
    unit === 'mmol' ? valueMgdl / MGDL_PER_MMOL : valueMgdl,
    GLUCOSE_DECIMAL_COUNTS[unit],
  )
}

const MMOL_REGION_CODES =
  'AU CA CH CN CZ DK FI GB HK HR HU IE IS LT LV MY NL NO NZ RU SE SG SI SK UA ZA'.split(' ')

/** The unit that onboarding preselects. The user always confirms it. */
export function suggestGlucoseUnit(regionCode: string | null): GlucoseUnit {
  return regionCode && MMOL_REGION_CODES.includes(regionCode) ? 'mmol' : 'mgdl'
}
