import type { ReadingContext } from '../glucose'
import type { MeterTime } from './meterTime'
import { parseContext, parseMeasurement, type Sample } from './packets'
import { evaluateSample } from './sampleResult'

const CONTROL_SOLUTION_TYPE = 10
const CONTROL_SOLUTION_LOCATION = 4

/** Reserved by the standard. i-SENS meters use it to mark a ketone result. */
const KETONE_MEAL_CODE = 6
const CONTEXTS_BY_MEAL_CODE = new Map<number | null, ReadingContext>([
  [1, 'before_meal'],
  [2, 'after_meal'],
  [3, 'fasting'],
  [5, 'bedtime'],
])

export type DecodedGlucoseRecord =
  | {
      outcome: 'valid'
      sequenceNumber: number
      localDateTime: MeterTime
      valueMgdl: number
      context: ReadingContext
    }
  | { outcome: 'control_solution' | 'unreadable' | 'out_of_range' }

function isControlSolution({ type, location }: Sample): boolean {
  // CareSens meters put the type code in the location nibble.
  return (
    type === CONTROL_SOLUTION_TYPE ||
    location === CONTROL_SOLUTION_LOCATION ||
    location === CONTROL_SOLUTION_TYPE
  )
}

/** Decodes a Glucose Measurement (0x2A18) with its Context (0x2A34). Never throws. */
export function decodeGlucoseRecord(packets: {
  measurement: Uint8Array
  context?: Uint8Array
  previousTimeOffsetMinutes?: number
}): DecodedGlucoseRecord {
  const measurement = parseMeasurement(packets.measurement, packets.previousTimeOffsetMinutes ?? 0)
  if (!measurement) return { outcome: 'unreadable' }
  const { sequenceNumber, meterTime, sample } = measurement
  if (sample && isControlSolution(sample)) return { outcome: 'control_solution' }

  const context = packets.context && parseContext(packets.context)
  const mealCode = context?.sequenceNumber === sequenceNumber ? context.mealCode : null
  if (mealCode === KETONE_MEAL_CODE || meterTime === null) return { outcome: 'unreadable' }

  const result = evaluateSample(measurement)
  if (result === null) return { outcome: 'unreadable' }
  if (typeof result !== 'number') return { outcome: 'out_of_range' }
  return {
    outcome: 'valid',
    sequenceNumber,
    localDateTime: meterTime,
    valueMgdl: result,
    context: CONTEXTS_BY_MEAL_CODE.get(mealCode) ?? 'other',
  }
}
