import { RecordAssembler, type MeterCapabilities } from '../../src'
import {
  ALL_FEATURES,
  buildContextPacket,
  buildMeasurementPacket,
  MEAL_CODES,
} from '../support/meterPackets'

const ANNOUNCING_PACKET = buildMeasurementPacket({ isContextAnnounced: true })
const FASTING_PACKET = buildContextPacket(MEAL_CODES.fasting)

function createAssembler(capabilities: Partial<MeterCapabilities> = {}) {
  return new RecordAssembler({
    features: ALL_FEATURES,
    canSendKetoneResults: false,
    ...capabilities,
  })
}

it('holds a measurement until its announced context arrives', () => {
  const assembler = createAssembler()

  expect(assembler.addMeasurement(ANNOUNCING_PACKET)).toBeNull()
  expect(assembler.addContext(FASTING_PACKET)?.decoded).toMatchObject({ context: 'fasting' })
})

it('joins a context that arrives before its measurement', () => {
  const assembler = createAssembler()

  assembler.addContext(FASTING_PACKET)

  expect(assembler.addMeasurement(ANNOUNCING_PACKET)?.decoded).toMatchObject({ context: 'fasting' })
})

it('uses "other" for a context that never came', () => {
  const assembler = createAssembler()

  assembler.addMeasurement(ANNOUNCING_PACKET)

  expect(assembler.flushPendingRecords()).toMatchObject([{ decoded: { context: 'other' } }])
})

it('skips a record without its context when it could be a ketone result', () => {
  const assembler = createAssembler({ canSendKetoneResults: true })

  assembler.addMeasurement(ANNOUNCING_PACKET)

  expect(assembler.flushPendingRecords()).toMatchObject([{ decoded: { outcome: 'unreadable' } }])
})

it('does not make a resume point of a record behind a pending one', () => {
  const assembler = createAssembler()

  assembler.addMeasurement(ANNOUNCING_PACKET)

  const record = assembler.addMeasurement(buildMeasurementPacket({ sequenceNumber: 8 }))
  expect(record?.isResumePoint).toBe(false)
})

it('carries the time offset over to the next record', () => {
  const assembler = createAssembler()

  assembler.addMeasurement(buildMeasurementPacket({ timeOffsetMinutes: 60 }))

  const record = assembler.addMeasurement(
    buildMeasurementPacket({ baseTime: '2027-01-12T10:00:00' }),
  )
  expect(record?.meterTime).toBe('2027-01-12T11:00:00')
})

it('ignores a fault bit that the meter does not list as a feature', () => {
  const packet = buildMeasurementPacket({ sensorStatus: 1 << 10 })

  expect(createAssembler({ features: 0 }).addMeasurement(packet)?.decoded.outcome).toBe('valid')
})

it('honours HI even when the meter does not list it as a feature', () => {
  const packet = buildMeasurementPacket({ sensorStatus: 1 << 5 })

  expect(createAssembler({ features: 0 }).addMeasurement(packet)?.exceededLimit).toBe('high')
})

it('keeps the sequence number of a truncated packet', () => {
  const record = createAssembler().addMeasurement(buildMeasurementPacket().slice(0, 5))

  expect(record).toMatchObject({ sequenceNumber: 7, decoded: { outcome: 'unreadable' } })
})
