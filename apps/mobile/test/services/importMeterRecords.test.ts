import { installRadio } from '../fakes/blePlxModule'
import type { Database } from '../../src/storage/database'
import { deleteMeter, listMeters } from '../../src/storage/meterRepository'
import type { StoredRecord } from '../fakes/GattPeripheral'
import { createTestDatabase } from '../fakes/sqlite'
import { NOW } from '../support/builders'
import { listAllReadings, runImport } from '../support/meterImport'
import { buildHistory, encodeMgdl, MEAL_CODES } from '../support/meterPackets'

const REPORT_ALL = [0x01, 0x01]
const AFTER_RESET = '2027-01-10T08:00:00'
const CONTROL_TEST: StoredRecord = { sequenceNumber: 2, typeAndLocation: 0x4a }

let database: Database

beforeEach(async () => {
  jest.useRealTimers()
  database = await createTestDatabase()
  jest.useFakeTimers()
})

async function importRecords(records: StoredRecord[]) {
  installRadio({ records })
  return (await runImport(database)).summary
}

describe('a first import', () => {
  it('stores a record as a meter reading', async () => {
    await importRecords([{ sequenceNumber: 4, concentration: encodeMgdl(143) }])

    expect(await listAllReadings(database)).toMatchObject([
      { valueMgdl: 143, source: 'meter', meterId: 'Roche:925:92500001', meterSequence: 4 },
    ])
  })

  it('stores a history of 1,000 records with their contexts', async () => {
    await importRecords(
      buildHistory(1000).map((record) => ({ ...record, mealCode: MEAL_CODES.fasting })),
    )

    const readings = await listAllReadings(database)
    expect(
      readings.filter((reading) => 'context' in reading && reading.context === 'fasting'),
    ).toHaveLength(1000)
  })

  it('pairs an empty meter', async () => {
    await importRecords([])

    expect(await listMeters(database)).toMatchObject([{ lastSequence: null, lastSyncedAt: NOW }])
  })

  it('reports its progress against the count of the meter', async () => {
    const onProgress = jest.fn()
    installRadio({ records: buildHistory(3) })

    await runImport(database, { onProgress })

    expect(onProgress).toHaveBeenLastCalledWith({ receivedCount: 3, expectedCount: 3 })
  })

  it('advances lastSequence past a skipped record', async () => {
    await importRecords([...buildHistory(2), CONTROL_TEST])

    expect(await listMeters(database)).toMatchObject([{ lastSequence: 2 }])
  })

  it('names HI and LO results without storing them', async () => {
    const summary = await importRecords([
      { sequenceNumber: 0, baseTime: '2027-01-11T08:00:00', sensorStatus: 1 << 5 },
      { sequenceNumber: 1, baseTime: '2027-01-12T09:00:00', sensorStatus: 1 << 6 },
    ])

    expect(summary?.outOfRangeResults).toEqual([
      { limit: 'high', meterTime: '2027-01-11T08:00:00' },
      { limit: 'low', meterTime: '2027-01-12T09:00:00' },
    ])
    expect(await listAllReadings(database)).toEqual([])
  })

  it('keeps a reading with a time fault and reports it', async () => {
    const summary = await importRecords([{ sensorStatus: 1 << 11 }])

    expect(summary).toMatchObject({ newCount: 1, hasTimeFault: true })
  })

  it('rejects and disconnects when storage fails', async () => {
    const radio = installRadio({ records: buildHistory(3) })
    await database.execute('PRAGMA query_only = ON')

    await expect(runImport(database)).rejects.toThrow('readonly')
    expect(radio.isConnected).toBe(false)
  })
})

describe('a later import', () => {
  it('finds sequence 0 on a meter that was empty', async () => {
    await importRecords([])

    expect((await importRecords(buildHistory(1)))?.newCount).toBe(1)
  })

  it('does not report the requested last record as a duplicate', async () => {
    await importRecords(buildHistory(2))

    expect(await importRecords(buildHistory(5))).toMatchObject({ newCount: 3, duplicateCount: 0 })
  })

  it('counts the duplicates of a meter that ignores the range', async () => {
    await importRecords(buildHistory(2))
    installRadio({ records: buildHistory(5), rangeHandling: 'ignores' })

    expect((await runImport(database)).summary).toMatchObject({ newCount: 3, duplicateCount: 2 })
  })

  it('keeps one reading at its original time after a change of time zone', async () => {
    await importRecords([{ baseTime: '2027-01-12T08:15:00' }])

    await runImport(database, {
      readPhoneClock: () => ({ nowMs: Date.parse(NOW), resolveUtcOffsetMinutes: () => -300 }),
    })

    expect(await listAllReadings(database)).toMatchObject([
      { takenAt: '2027-01-12T08:15:00.000Z', utcOffsetMinutes: 0 },
    ])
  })

  it('numbers each meter separately', async () => {
    await importRecords(buildHistory(51))
    installRadio({ records: buildHistory(4), serialNumber: 'B' })

    expect((await runImport(database)).summary?.newCount).toBe(4)
  })

  it('adds nothing after the meter is forgotten and paired again', async () => {
    await importRecords(buildHistory(3))
    await deleteMeter(database, 'Roche:925:92500001')

    expect(await importRecords(buildHistory(3))).toMatchObject({ newCount: 0, duplicateCount: 3 })
  })

  it('skips a future record for good and names it once', async () => {
    const firstSummary = await importRecords([{ baseTime: '2027-01-14T08:00:00' }])

    const { summary } = await runImport(database, {
      readPhoneClock: () => ({ nowMs: Date.parse('2027-02-01'), resolveUtcOffsetMinutes: () => 0 }),
    })

    expect(firstSummary?.futureTimes).toEqual(['2027-01-14T08:00:00'])
    expect(summary).toMatchObject({ newCount: 0, futureTimes: [] })
  })

  it.each([
    ['was a control test', [...buildHistory(2), CONTROL_TEST], 'SELECT 1'],
    ['was edited', buildHistory(3), "UPDATE readings SET takenAt = '2027-01-05T10:00:00.000Z'"],
    ['was deleted', buildHistory(3), 'DELETE FROM readings WHERE meterSequence = 2'],
  ])('changes and rereads nothing when the last record %s', async (_name, records, editSql) => {
    await importRecords(records)
    await database.execute(editSql)
    const expectedReadings = await listAllReadings(database)
    const radio = installRadio({ records })

    expect((await runImport(database)).summary?.newCount).toBe(0)
    expect(radio.peripheral.requests).not.toContainEqual(REPORT_ALL)
    expect(await listAllReadings(database)).toEqual(expectedReadings)
  })
})

describe('after a reset at sequence 20', () => {
  beforeEach(() => importRecords(buildHistory(21)))

  it.each([25, 4])('all %i records of the meter are new', async (newCount) => {
    const summary = await importRecords(buildHistory(newCount, AFTER_RESET))

    expect(summary).toMatchObject({ newCount, duplicateCount: 0 })
  })

  it('lastSequence follows the new numbering', async () => {
    await importRecords(buildHistory(4, AFTER_RESET))

    expect(await listMeters(database)).toMatchObject([{ lastSequence: 3 }])
  })

  it.each([
    ['the transfer that reveals it', undefined],
    ['the full transfer', REPORT_ALL],
  ])('a disconnection during %s loses no record', async (_name, requestBytes) => {
    const records = buildHistory(25, AFTER_RESET)
    installRadio({ records, interruption: { packetCount: 2, kind: 'disconnect', requestBytes } })
    await runImport(database)

    await importRecords(records)

    expect(await listAllReadings(database)).toHaveLength(21 + 25)
  })
})

describe('a disconnection', () => {
  it('keeps two of five records, and the next import adds three', async () => {
    installRadio({ records: buildHistory(5), interruption: { packetCount: 2, kind: 'disconnect' } })

    expect(await runImport(database)).toMatchObject({
      failure: 'connection_lost',
      summary: { newCount: 2 },
    })
    expect((await importRecords(buildHistory(5)))?.newCount).toBe(3)
  })

  it('does not count as a sync', async () => {
    installRadio({ records: buildHistory(5), interruption: { packetCount: 2, kind: 'disconnect' } })

    await runImport(database)

    expect(await listMeters(database)).toMatchObject([{ lastSequence: 1, lastSyncedAt: null }])
  })

  it('leaves a record whose context it cut off for the next import', async () => {
    const records = buildHistory(2).map((record) => ({ ...record, mealCode: MEAL_CODES.fasting }))
    installRadio({ records, interruption: { packetCount: 3, kind: 'disconnect' } })
    await runImport(database)

    await importRecords(records)

    expect(await listAllReadings(database)).toMatchObject([
      { context: 'fasting' },
      { context: 'fasting' },
    ])
  })
})
