import { classifyGlucose, type GlucoseSettings, type GlucoseStatus } from './classifyGlucose'
import { READING_CONTEXTS, type GlucoseReading, type ReadingContext } from './reading'

export const GLUCOSE_STATUSES: readonly GlucoseStatus[] = ['low', 'in_range', 'high']

export interface GlucoseStatistics {
  count: number
  /** Not rounded, so that it is rounded once, in the display unit. */
  meanMgdl: number
  minMgdl: number
  maxMgdl: number
  statusCounts: Record<GlucoseStatus, number>
  /** Whole percentages that total 100. */
  statusPercents: Record<GlucoseStatus, number>
}

export interface ContextStatistics extends GlucoseStatistics {
  context: ReadingContext
}

/** Rounds by the largest remainder method, which keeps the total at 100. */
function apportionPercents(counts: Record<GlucoseStatus, number>, totalCount: number) {
  const percents = { low: 0, in_range: 0, high: 0 }
  for (const status of GLUCOSE_STATUSES) {
    percents[status] = Math.floor((counts[status] * 100) / totalCount)
  }
  const getRemainder = (status: GlucoseStatus) => (counts[status] * 100) % totalCount
  const byRemainder = [...GLUCOSE_STATUSES].sort((a, b) => getRemainder(b) - getRemainder(a))
  const missingPercent = 100 - percents.low - percents.in_range - percents.high
  for (const status of byRemainder.slice(0, missingPercent)) percents[status] += 1
  return percents
}

/** Returns null when `readings` is empty. */
export function computeGlucoseStatistics(
  readings: GlucoseReading[],
  settings: GlucoseSettings,
): GlucoseStatistics | null {
  if (readings.length === 0) return null
  const values = readings.map((reading) => reading.valueMgdl)
  const statusCounts = { low: 0, in_range: 0, high: 0 }
  for (const value of values) statusCounts[classifyGlucose(value, settings)] += 1

  return {
    count: values.length,
    meanMgdl: values.reduce((sum, value) => sum + value) / values.length,
    minMgdl: values.reduce((min, value) => Math.min(min, value)),
    maxMgdl: values.reduce((max, value) => Math.max(max, value)),
    statusCounts,
    statusPercents: apportionPercents(statusCounts, values.length),
  }
}

/** Returns the contexts that have readings, in the order of READING_CONTEXTS. */
export function computeContextStatistics(
  readings: GlucoseReading[],
  settings: GlucoseSettings,
): ContextStatistics[] {
  return READING_CONTEXTS.flatMap((context) => {
    const contextReadings = readings.filter((reading) => reading.context === context)
    const statistics = computeGlucoseStatistics(contextReadings, settings)
    return statistics ? { ...statistics, context } : []
  })
}
