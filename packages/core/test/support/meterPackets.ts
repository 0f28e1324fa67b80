import { RecordAssembler, type ReceivedRecord } from '../../src'

export const ALL_FEATURES = 0xffff
export const MEAL_CODES = {
  beforeMeal: 1,
  afterMeal: 2,
  fasting: 3,
  casual: 4,
  bedtime: 5,
  ketone: 6,
}

export interface MeasurementFields {
  sequenceNumber?: number
  baseTime?: string
  timeOffsetMinutes?: number
  /** An SFLOAT. Null omits the sample. */
  concentration?: number | null
  isMolar?: boolean
  typeAndLocation?: number
  sensorStatus?: number
  isContextAnnounced?: boolean
}

export function encodeUint16(value: number): number[] {
  return [value & 0xff, (value >> 8) & 0xff]
}

export function encodeSfloat(mantissa: number, exponent: number): number {
  return ((exponent & 0x0f) << 12) | (mantissa & 0x0fff)
}

export const encodeMgdl = (valueMgdl: number) => encodeSfloat(valueMgdl, -5)

/** Does not validate `dateTime`, so that a test can encode an impossible date. */
export function encodeDateTime(dateTime: string): number[] {
  const [year = 0, ...otherFields] = dateTime.split(/[-T:]/).map(Number)
  return [...encodeUint16(year), ...otherFields]
}

export function buildMeasurementPacket({
  sequenceNumber = 7,
  baseTime = '2027-01-12T08:15:00',
  timeOffsetMinutes,
  concentration = encodeMgdl(126),
  isMolar = false,
  typeAndLocation = 0x11,
  sensorStatus,
  isContextAnnounced = false,
}: MeasurementFields = {}): Uint8Array {
  const flags = [
    timeOffsetMinutes !== undefined,
    concentration !== null,
    isMolar,
    sensorStatus !== undefined,
    isContextAnnounced,
  ].reduce((bits, isSet, bitIndex) => bits | (Number(isSet) << bitIndex), 0)

  return Uint8Array.of(
    flags,
    ...encodeUint16(sequenceNumber),
    ...encodeDateTime(baseTime),
    ...(timeOffsetMinutes === undefined ? [] : encodeUint16(timeOffsetMinutes)),
    ...(concentration === null ? [] : [...encodeUint16(concentration), typeAndLocation]),
    ...(sensorStatus === undefined ? [] : encodeUint16(sensorStatus)),
  )
}

export function buildContextPacket(mealCode: number, sequenceNumber = 7): Uint8Array {
  return Uint8Array.of(0x02, ...encodeUint16(sequenceNumber), mealCode)
}

export function buildReceivedRecord(fields: MeasurementFields = {}): ReceivedRecord {
  const assembler = new RecordAssembler({ features: ALL_FEATURES, canSendKetoneResults: false })
  const record = assembler.addMeasurement(buildMeasurementPacket(fields))
  if (!record) throw new Error('buildReceivedRecord does not support isContextAnnounced')
  return record
}

/** Records numbered from 0, one minute apart. */
export function buildHistory(
  recordCount: number,
  startTime = '2027-01-01T08:00:00',
): MeasurementFields[] {
  return Array.from({ length: recordCount }, (_, index) => ({
    sequenceNumber: index,
    baseTime: new Date(Date.parse(`${startTime}Z`) + index * 60_000).toISOString().slice(0, 19),
  }))
}
