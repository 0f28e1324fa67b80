import { buildMeterReadingId, type MeterRecord, type UserRecords } from '../../src'
import { buildGlucoseReading, buildProfile, NOW } from './builders'

const READING_INTERVAL_MS = 6 * 3_600_000

export function buildUserRecords(overrides: Partial<UserRecords> = {}): UserRecords {
  return {
    profile: buildProfile(),
    readings: [],
    meters: [],
    meterRecords: [],
    planEntries: [],
    favourites: [],
    shoppingItems: [],
    scannedProducts: [],
    pendingScans: [],
    ...overrides,
  }
}

/** The records that an import of sequence numbers 0 to `readingCount - 1` leaves on a phone. */
export function buildImportedRecords(readingCount: number) {
  const meterId = 'acme/gluco-one/00012345'
  const meterRecords = Array.from({ length: readingCount }, (_, sequenceNumber): MeterRecord => {
    const time = new Date(Date.UTC(2016, 0, 1) + sequenceNumber * READING_INTERVAL_MS)
    return {
      meterId,
      sequenceNumber,
      meterTime: time.toISOString().slice(0, 19),
      outcome: 'imported',
    }
  })
  const readings = meterRecords.map((record) =>
    buildGlucoseReading({
      id: buildMeterReadingId(record),
      takenAt: `${record.meterTime}.000Z`,
      source: 'meter',
      meterId,
      meterSequence: record.sequenceNumber,
    }),
  )
  const meter = {
    id: meterId,
    name: 'Gluco One',
    bleAddress: 'address',
    lastSequence: readingCount - 1,
    pairedAt: NOW,
    lastSyncedAt: NOW,
  }
  return { meters: [meter], meterRecords, readings }
}
