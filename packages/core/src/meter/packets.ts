// The byte layouts of Glucose Service 1.0.1, sections 3.1 and 3.2.
import { hasBit, readUint16, readUint8, toSigned } from './bytes'
import { addMinutes, parseDateTime, type MeterTime } from './meterTime'

const MEASUREMENT_FLAG_BITS = { timeOffset: 0, sample: 1, molar: 2, status: 3, contextFollows: 4 }
const CONTEXT_FLAG_BITS = { carbohydrate: 0, meal: 1, extendedFlags: 7 }

/** The byte count of the field that each context flag adds, by bit index. */
const CONTEXT_FIELD_LENGTHS = [3, 1, 1, 3, 3, 0, 2, 1]

/** Both packets start with the flags and the sequence number. */
const HEADER_LENGTH = 3
const BASE_TIME_END = 10

export interface Sample {
  /** An SFLOAT, in mol/L when `isMolar` and otherwise in kg/L. */
  concentration: number
  isMolar: boolean
  type: number
  location: number
}

export interface Measurement {
  sequenceNumber: number
  meterTime: MeterTime | null
  timeOffsetMinutes: number
  sample: Sample | null
  sensorStatus: number
  isContextAnnounced: boolean
}

export function readSequenceNumber(packet: Uint8Array): number | null {
  return packet.length < HEADER_LENGTH ? null : readUint16(packet, 1)
}

function getMeasurementLayout(flags: number) {
  const sampleIndex = BASE_TIME_END + (hasBit(flags, MEASUREMENT_FLAG_BITS.timeOffset) ? 2 : 0)
  const statusIndex = sampleIndex + (hasBit(flags, MEASUREMENT_FLAG_BITS.sample) ? 3 : 0)
  const length = statusIndex + (hasBit(flags, MEASUREMENT_FLAG_BITS.status) ? 2 : 0)
  return { sampleIndex, statusIndex, length }
}

function readSample(packet: Uint8Array, index: number, flags: number): Sample {
  const typeAndLocation = readUint8(packet, index + 2)
  return {
    concentration: readUint16(packet, index),
    isMolar: hasBit(flags, MEASUREMENT_FLAG_BITS.molar),
    type: typeAndLocation & 0x0f,
    location: typeAndLocation >> 4,
  }
}

/** Returns null when `packet` is shorter than its flags require. */
export function parseMeasurement(
  packet: Uint8Array,
  previousTimeOffsetMinutes: number,
): Measurement | null {
  const flags = readUint8(packet, 0)
  const { sampleIndex, statusIndex, length } = getMeasurementLayout(flags)
  if (packet.length < length) return null

  const baseTime = parseDateTime(packet.subarray(HEADER_LENGTH, BASE_TIME_END))
  // An omitted offset is unchanged since the previous record of the transfer (section 3.4.3.4).
  const timeOffsetMinutes = hasBit(flags, MEASUREMENT_FLAG_BITS.timeOffset)
    ? toSigned(readUint16(packet, BASE_TIME_END), 16)
    : previousTimeOffsetMinutes

  return {
    sequenceNumber: readUint16(packet, 1),
    meterTime: baseTime && addMinutes(baseTime, timeOffsetMinutes),
    timeOffsetMinutes,
    sample: hasBit(flags, MEASUREMENT_FLAG_BITS.sample)
      ? readSample(packet, sampleIndex, flags)
      : null,
    sensorStatus: hasBit(flags, MEASUREMENT_FLAG_BITS.status) ? readUint16(packet, statusIndex) : 0,
    isContextAnnounced: hasBit(flags, MEASUREMENT_FLAG_BITS.contextFollows),
  }
}

/** Returns a copy of the measurement `packet` with only the sensor status bits in `mask`. */
export function maskSensorStatus(packet: Uint8Array, mask: number): Uint8Array {
  const { statusIndex, length } = getMeasurementLayout(readUint8(packet, 0))
  const maskBytes = [mask & 0xff, mask >> 8]
  return packet.map((byte, index) =>
    index >= statusIndex && index < length ? byte & (maskBytes[index - statusIndex] ?? 0) : byte,
  )
}

/** Returns null when the context `packet` is shorter than its flags require. */
export function parseContext(
  packet: Uint8Array,
): { sequenceNumber: number; mealCode: number | null } | null {
  const flags = readUint8(packet, 0)
  const getFieldLength = (bitIndex: number) =>
    hasBit(flags, bitIndex) ? (CONTEXT_FIELD_LENGTHS[bitIndex] ?? 0) : 0
  const length = CONTEXT_FIELD_LENGTHS.reduce(
    (sum, _fieldLength, bitIndex) => sum + getFieldLength(bitIndex),
    HEADER_LENGTH,
  )
  if (packet.length < length) return null

  const mealIndex =
    HEADER_LENGTH +
    getFieldLength(CONTEXT_FLAG_BITS.extendedFlags) +
    getFieldLength(CONTEXT_FLAG_BITS.carbohydrate)
  return {
    sequenceNumber: readUint16(packet, 1),
    mealCode: hasBit(flags, CONTEXT_FLAG_BITS.meal) ? readUint8(packet, mealIndex) : null,
  }
}
