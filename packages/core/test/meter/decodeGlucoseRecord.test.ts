import fc from 'fast-check'
import { convertToDisplayUnit, decodeGlucoseRecord } from '../../src'
import {
  buildContextPacket,
  buildMeasurementPacket,
  encodeMgdl,
  encodeSfloat,
  MEAL_CODES,
  type MeasurementFields,
} from '../support/meterPackets'

function decodeFields(fields: MeasurementFields, context?: Uint8Array) {
  return decodeGlucoseRecord({ measurement: buildMeasurementPacket(fields), context })
}

describe('a measurement', () => {
  it('decodes from literal bytes', () => {
    const measurement = Uint8Array.of(
      0x02,
      0x02,
      0x01,
      0xeb,
      0x07,
      1,
      12,
      8,
      15,
      9,
      0x2c,
      0xb1,
      0x11,
    )

    expect(decodeGlucoseRecord({ measurement })).toEqual({
      outcome: 'valid',
      sequenceNumber: 258,
      localDateTime: '2027-01-12T08:15:09',
      valueMgdl: 300,
      context: 'other',
    })
  })

  it.each([0, 65535])('has the unsigned sequence number %i', (sequenceNumber) => {
    expect(decodeFields({ sequenceNumber })).toMatchObject({ sequenceNumber })
  })

  it('is unreadable when it is shorter than its flags require', () => {
    const measurement = buildMeasurementPacket({ sensorStatus: 0 }).slice(0, -1)

    expect(decodeGlucoseRecord({ measurement })).toEqual({ outcome: 'unreadable' })
  })

  it('may have trailing bytes', () => {
    const measurement = Uint8Array.of(...buildMeasurementPacket(), 0xff, 0xff)

    expect(decodeGlucoseRecord({ measurement }).outcome).toBe('valid')
  })

  it('is unreadable without a concentration', () => {
    expect(decodeFields({ concentration: null }).outcome).toBe('unreadable')
  })
})

describe('the concentration', () => {
  it.each([
    [19, 'out_of_range'],
    [20, 'valid'],
    [600, 'valid'],
    [601, 'out_of_range'],
  ])('of %i mg/dL is %s', (valueMgdl, outcome) => {
    expect(decodeFields({ concentration: encodeMgdl(valueMgdl) }).outcome).toBe(outcome)
  })

  it('is scaled by its exponent', () => {
    expect(decodeFields({ concentration: encodeSfloat(1435, -6) })).toMatchObject({
      valueMgdl: 144,
    })
  })

  it('displays as on the meter for every value from 1.1 to 33.3 mmol/L', () => {
    for (let tenths = 11; tenths <= 333; tenths += 1) {
      const record = decodeFields({ isMolar: true, concentration: encodeSfloat(tenths, -4) })
      const valueMgdl = record.outcome === 'valid' ? record.valueMgdl : NaN

      expect(convertToDisplayUnit(valueMgdl, 'mmol')).toBe(tenths / 10)
    }
  })

  it.each([
    ['positive infinity', 0x07fe, 'out_of_range'],
    ['negative infinity', 0x0802, 'out_of_range'],
    ['NaN', 0x07ff, 'unreadable'],
    ['not representable', 0x0800, 'unreadable'],
    ['reserved', 0x0801, 'unreadable'],
    ['negative', encodeMgdl(-100), 'unreadable'],
  ])('that is %s yields no value', (_name, concentration, outcome) => {
    expect(decodeFields({ concentration })).toEqual({ outcome })
  })
})

describe('the time', () => {
  it('includes a negative offset that crosses the year', () => {
    const record = decodeFields({ baseTime: '2027-01-01T02:00:00', timeOffsetMinutes: -300 })

    expect(record).toMatchObject({ localDateTime: '2026-12-31T21:00:00' })
  })

  it.each([
    ['carries the previous offset over when it has none', undefined, '2027-01-12T09:00:00'],
    ['prefers its own offset of zero to the previous one', 0, '2027-01-12T08:15:00'],
  ])('%s', (_name, timeOffsetMinutes, localDateTime) => {
    const measurement = buildMeasurementPacket({ timeOffsetMinutes })

    expect(decodeGlucoseRecord({ measurement, previousTimeOffsetMinutes: 45 })).toMatchObject({
      localDateTime,
    })
  })

  it.each([
    '0000-01-12T08:00:00',
    '2027-13-12T08:00:00',
    '2027-01-00T08:00:00',
    '2027-02-29T08:00:00',
    '2027-01-12T24:00:00',
    '2027-01-12T08:60:00',
  ])('%s makes the record unreadable', (baseTime) => {
    expect(decodeFields({ baseTime }).outcome).toBe('unreadable')
  })
})

describe('the type and location byte', () => {
  it.each([
    ['the type', 0x1a],
    ['the location', 0x41],
    ['the CareSens location', 0xa1],
  ])('marks control solution in %s', (_name, typeAndLocation) => {
    expect(decodeFields({ typeAndLocation }).outcome).toBe('control_solution')
  })

  it('does not mistake venous plasma for control solution', () => {
    expect(decodeFields({ typeAndLocation: 0x14 }).outcome).toBe('valid')
  })
})

describe('the sensor status', () => {
  it.each([1, 2, 3, 4, 7, 8, 9, 10])('fault bit %i makes the record unreadable', (bitIndex) => {
    expect(decodeFields({ sensorStatus: 1 << bitIndex }).outcome).toBe('unreadable')
  })

  it.each([0, 11, 12, 15])('bit %i keeps the record', (bitIndex) => {
    expect(decodeFields({ sensorStatus: 1 << bitIndex }).outcome).toBe('valid')
  })

  it.each([5, 6])('HI or LO bit %i overrides a value in range', (bitIndex) => {
    expect(decodeFields({ sensorStatus: 1 << bitIndex }).outcome).toBe('out_of_range')
  })
})

describe('the context', () => {
  it.each([
    [MEAL_CODES.beforeMeal, 'before_meal'],
    [MEAL_CODES.afterMeal, 'after_meal'],
    [MEAL_CODES.fasting, 'fasting'],
    [MEAL_CODES.casual, 'other'],
    [MEAL_CODES.bedtime, 'bedtime'],
    [200, 'other'],
  ])('maps meal code %i to %s', (mealCode, context) => {
    expect(decodeFields({}, buildContextPacket(mealCode))).toMatchObject({ context })
  })

  it('makes a ketone result unreadable', () => {
    expect(decodeFields({}, buildContextPacket(MEAL_CODES.ketone)).outcome).toBe('unreadable')
  })

  it('has its meal after the extended flags and the carbohydrate', () => {
    const context = Uint8Array.of(0x83, 7, 0, 0x00, 0x01, 0x02, 0xd0, MEAL_CODES.fasting)

    expect(decodeFields({}, context)).toMatchObject({ context: 'fasting' })
  })

  it('is ignored when it belongs to another record', () => {
    const context = buildContextPacket(MEAL_CODES.fasting, 8)

    expect(decodeFields({ sequenceNumber: 7 }, context)).toMatchObject({ context: 'other' })
  })

  it('is ignored when it is shorter than its flags require', () => {
    const context = Uint8Array.of(0x42, 7, 0, MEAL_CODES.fasting)

    expect(decodeFields({}, context)).toMatchObject({ context: 'other' })
  })
})

it('yields no exception and no impossible reading from arbitrary bytes', () => {
  const anyBytes = fc.uint8Array({ maxLength: 24, size: 'max' })
  // Random bytes almost never hold a date, so half of the packets start with a valid one.
  const datedBytes = fc
    .tuple(fc.nat(255), anyBytes)
    .map(([flags, tail]) => Uint8Array.of(flags, ...buildMeasurementPacket().slice(1, 10), ...tail))

  fc.assert(
    fc.property(fc.oneof(anyBytes, datedBytes), anyBytes, (measurement, context) => {
      const record = decodeGlucoseRecord({ measurement, context })
      if (record.outcome !== 'valid') return true
      const { valueMgdl, localDateTime } = record
      const isInRange = Number.isInteger(valueMgdl) && valueMgdl >= 20 && valueMgdl <= 600
      return isInRange && !Number.isNaN(Date.parse(localDateTime))
    }),
    { seed: 1808, numRuns: 20_000 },
  )
})
