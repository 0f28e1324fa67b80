import type { ReceivedRecord } from '@steadyfork/core'
import { MeterError, type MeterClient } from '../../src/native/meterClient'
import { createBackup, restoreBackup } from '../../src/services/backUpAndRestore'
import { importMeterRecords } from '../../src/services/importMeterRecords'
import type { Database } from '../../src/storage/database'
import { saveProfile } from '../../src/storage/profileRepository'
import { readUserRecords } from '../../src/storage/userRecordsRepository'
import { createFakeMeterClient, FAKE_METER } from '../fakes/meterClient'
import { createTestDatabase } from '../fakes/sqlite'
import { buildProfile, NOW } from '../support/builders'

/** Up to ten records of one date, numbered from 0. */
function buildRecords(recordCount: number, date = '2027-01-10'): ReceivedRecord[] {
  return Array.from({ length: recordCount }, (_, sequenceNumber) => {
    const meterTime = `${date}T0${sequenceNumber}:00:00`
    return {
      sequenceNumber,
      meterTime,
      timeOffsetMinutes: 0,
      decoded: {
        outcome: 'valid',
        sequenceNumber,
        localDateTime: meterTime,
        valueMgdl: 126,
        context: 'other',
      },
      exceededLimit: null,
      hasTimeFault: false,
      isResumePoint: true,
    }
  })
}

/** Imports from a meter that sends only the requested range. */
async function importRecords(
  database: Database,
  records: ReceivedRecord[],
  { isInterrupted = false } = {},
) {
  const baseClient = createFakeMeterClient()
  const meterClient: MeterClient = {
    ...baseClient,
    connect: async (bleAddress, signal) => ({
      ...(await baseClient.connect(bleAddress, signal)),
      async readRecords({ fromSequence, onRecords }) {
        await onRecords(records.slice(fromSequence ?? 0))
        if (isInterrupted) throw new MeterError('connection_lost')
        return fromSequence === null ? 'all' : 'requested_range'
      },
    }),
  }
  await importMeterRecords(FAKE_METER, {
    database,
    meterClient,
    readPhoneClock: () => ({ nowMs: Date.parse(NOW), resolveUtcOffsetMinutes: () => 0 }),
    signal: new AbortController().signal,
    onProgress: () => undefined,
  })
}

async function createDatabaseWithImport(records: ReceivedRecord[]): Promise<Database> {
  const database = await createTestDatabase()
  await saveProfile(database, buildProfile())
  await importRecords(database, records)
  return database
}

async function restoreFrom(source: Database, target: Database): Promise<void> {
  await restoreBackup(target, await createBackup(source, new Date(NOW)), 'user')
}

const countReadings = async (database: Database) =>
  (await readUserRecords(database)).readings.length

describe('a restore and a meter import', () => {
  it('give each reading once when the new phone imports first', async () => {
    const newPhone = await createDatabaseWithImport(buildRecords(5))

    await restoreFrom(await createDatabaseWithImport(buildRecords(5)), newPhone)

    expect(await countReadings(newPhone)).toBe(5)
  })

  it('give each reading once when the new phone restores first', async () => {
    const newPhone = await createTestDatabase()
    await restoreFrom(await createDatabaseWithImport(buildRecords(3)), newPhone)

    await importRecords(newPhone, buildRecords(5))

    expect(await countReadings(newPhone)).toBe(5)
  })

  it('leave out a reading that was deleted before the backup', async () => {
    const oldPhone = await createDatabaseWithImport(buildRecords(3))
    await oldPhone.execute('DELETE FROM readings WHERE meterSequence = 2')
    const newPhone = await createTestDatabase()
    await restoreFrom(oldPhone, newPhone)

    await importRecords(newPhone, buildRecords(3))

    expect(await countReadings(newPhone)).toBe(2)
  })
})

describe('after a reset of the numbering that one phone has imported in part', () => {
  const RECORDS_AFTER_RESET = buildRecords(5, '2027-01-12')
  let outdatedPhone: Database
  let interruptedPhone: Database

  beforeEach(async () => {
    outdatedPhone = await createDatabaseWithImport(buildRecords(3))
    interruptedPhone = await createDatabaseWithImport(buildRecords(3))
    await importRecords(interruptedPhone, RECORDS_AFTER_RESET, { isInterrupted: true })
  })

  it('restored records do not hide the reset from a stored meter', async () => {
    await restoreFrom(interruptedPhone, outdatedPhone)

    await importRecords(outdatedPhone, RECORDS_AFTER_RESET)

    expect(await countReadings(outdatedPhone)).toBe(8)
  })

  it('the records of a forgotten meter do not hide the reset from a restored meter', async () => {
    await interruptedPhone.execute('DELETE FROM meters')
    await restoreFrom(outdatedPhone, interruptedPhone)

    await importRecords(interruptedPhone, RECORDS_AFTER_RESET)

    expect(await countReadings(interruptedPhone)).toBe(8)
  })
})
