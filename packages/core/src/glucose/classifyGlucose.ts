import { convertToDisplayUnit, type GlucoseUnit } from './glucoseUnit'

export type GlucoseStatus = 'low' | 'in_range' | 'high'

export interface GlucoseSettings {
  glucoseUnit: GlucoseUnit
  /** In mg/dL, as is `targetHigh`. */
  targetLow: number
  targetHigh: number
}

export function classifyGlucose(
  valueMgdl: number,
  { glucoseUnit, targetLow, targetHigh }: GlucoseSettings,
): GlucoseStatus {
  // Values that display alike (140 and 141 mg/dL are both 7.8 mmol/L) must get the same status.
  const displayValue = convertToDisplayUnit(valueMgdl, glucoseUnit)
  if (displayValue < convertToDisplayUnit(targetLow, glucoseUnit)) return 'low'
  return displayValue > convertToDisplayUnit(targetHigh, glucoseUnit) ? 'high' : 'in_range'
}
