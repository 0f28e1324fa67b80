import { MINUTE_MS } from '../calendar'
import type { GlucoseReading } from '../glucose'
import { buildMeterReadingId, type MeterRecord } from './meter'
import { addMinutes, convertToEpochMs, type MeterTime } from './meterTime'
import type { ReceivedRecord } from './RecordAssembler'

const MAX_FUTURE_MS = 5 * MINUTE_MS
const MAX_CLOCK_DRIFT_MS = 15 * MINUTE_MS

export interface PhoneClock {
  nowMs: number
  /** Returns the UTC offset that the phone's zone has at the wall-clock time `meterTime`. */
  resolveUtcOffsetMinutes: (meterTime: MeterTime) => number
}

/** Converts a record that no earlier import received. Only a valid, past record has a reading. */
export function convertNewRecord(
  meterId: string,
  { decoded }: ReceivedRecord,
  { nowMs, resolveUtcOffsetMinutes }: PhoneClock,
): { outcome: MeterRecord['outcome']; reading?: GlucoseReading } {
  if (decoded.outcome !== 'valid') return { outcome: decoded.outcome }

  const { sequenceNumber, localDateTime: meterTime, valueMgdl, context } = decoded
  const utcOffsetMinutes = resolveUtcOffsetMinutes(meterTime)
  const takenAtMs = convertToEpochMs(meterTime, utcOffsetMinutes)
  if (takenAtMs > nowMs + MAX_FUTURE_MS) return { outcome: 'future' }

  return {
    outcome: 'imported',
    reading: {
      id: buildMeterReadingId({ meterId, sequenceNumber, meterTime }),
      type: 'glucose',
      takenAt: new Date(Math.min(takenAtMs, nowMs)).toISOString(),
      utcOffsetMinutes,
      note: null,
      valueMgdl,
      context,
      source: 'meter',
      meterId,
      meterSequence: sequenceNumber,
      meal: null,
    },
  }
}

/**
 * A meter's clock characteristic holds either its displayed time or, like a Contour's UTC base
 * time, a time that the records' `timeOffsetMinutes` completes. It has drifted if neither fits.
 */
export function hasClockDrifted(
  clockTime: MeterTime,
  timeOffsetMinutes: number,
  { nowMs, resolveUtcOffsetMinutes }: PhoneClock,
): boolean {
  return [clockTime, addMinutes(clockTime, timeOffsetMinutes)].every(
    (time) =>
      Math.abs(convertToEpochMs(time, resolveUtcOffsetMinutes(time)) - nowMs) > MAX_CLOCK_DRIFT_MS,
  )
}
