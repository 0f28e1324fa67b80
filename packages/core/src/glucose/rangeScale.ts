import { classifyGlucose, type GlucoseSettings, type GlucoseStatus } from './classifyGlucose'
import { READING_LIMITS } from './glucoseInput'

/** The fraction of the scale's width that each status takes, whatever the target range is. */
export const SCALE_FRACTIONS: Record<GlucoseStatus, number> = {
  low: 0.18,
  in_range: 0.5,
  high: 0.32,
}
const SCALE_MAX_MGDL = 400

/** Returns a fraction from 0 to 1 that lies in the segment of the value's status. */
export function getScalePosition(valueMgdl: number, settings: GlucoseSettings): number {
  const { targetLow, targetHigh } = settings
  const status = classifyGlucose(valueMgdl, settings)
  const { start, minMgdl, maxMgdl } = {
    low: { start: 0, minMgdl: READING_LIMITS.minMgdl, maxMgdl: targetLow },
    in_range: { start: SCALE_FRACTIONS.low, minMgdl: targetLow, maxMgdl: targetHigh },
    high: { start: 1 - SCALE_FRACTIONS.high, minMgdl: targetHigh, maxMgdl: SCALE_MAX_MGDL },
  }[status]
  const segmentFraction = Math.min(1, Math.max(0, (valueMgdl - minMgdl) / (maxMgdl - minMgdl)))
  return start + segmentFraction * SCALE_FRACTIONS[status]
}
