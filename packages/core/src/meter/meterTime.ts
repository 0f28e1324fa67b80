import { MINUTE_MS } from '../calendar'
import { readUint16, readUint8 } from './bytes'

/** A wall-clock time without a zone, as `2027-01-13T07:30:00`. */
export type MeterTime = string

const DATE_TIME_LENGTH = 7
const MIN_YEAR = 1970
const MAX_YEAR = 2999

/** Returns the epoch milliseconds that `meterTime` denotes in a zone at `utcOffsetMinutes`. */
export function convertToEpochMs(meterTime: MeterTime, utcOffsetMinutes: number): number {
  return Date.parse(`${meterTime}Z`) - utcOffsetMinutes * MINUTE_MS
}

export function addMinutes(meterTime: MeterTime, minuteCount: number): MeterTime {
  return new Date(convertToEpochMs(meterTime, -minuteCount)).toISOString().slice(0, 19)
}

/** Parses a GATT Date Time (0x2A08). Returns null for an unknown or impossible date. */
export function parseDateTime(bytes: Uint8Array): MeterTime | null {
  const year = readUint16(bytes, 0)
  if (bytes.length < DATE_TIME_LENGTH || year < MIN_YEAR || year > MAX_YEAR) return null

  const formatField = (index: number) => String(readUint8(bytes, index)).padStart(2, '0')
  const date = `${year}-${formatField(2)}-${formatField(3)}`
  const meterTime = `${date}T${formatField(4)}:${formatField(5)}:${formatField(6)}`
  if (Number.isNaN(convertToEpochMs(meterTime, 0))) return null
  // Date.parse rolls 30 February over into March, which the round trip exposes.
  return addMinutes(meterTime, 0) === meterTime ? meterTime : null
}
