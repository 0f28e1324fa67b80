import { installRadio, type RadioScript } from '../fakes/blePlxModule'
import type { Database } from '../../src/storage/database'
import { listMeters } from '../../src/storage/meterRepository'
import { createTestDatabase } from '../fakes/sqlite'
import { listAllReadings, mockAndroid, runImport } from '../support/meterImport'
import { buildHistory, MEAL_CODES } from '../support/meterPackets'

const REPORT_ALL = [0x01, 0x01]
const ABORT = [0x03, 0x00]
const READ_REFUSAL = { errorCode: 402, attErrorCode: 5 }
const THREE_NEW = { failure: null, summary: { newCount: 3 } }

let database: Database

beforeEach(async () => {
  jest.useRealTimers()
  database = await createTestDatabase()
  jest.useFakeTimers()
})
afterEach(() => jest.restoreAllMocks())

function installMeter(script: Partial<RadioScript> = {}) {
  return installRadio({ records: buildHistory(3), ...script })
}

describe('connecting', () => {
  it('gives up on a meter that is out of range', async () => {
    installMeter({ isOutOfRange: true })

    expect(await runImport(database)).toMatchObject({ failure: 'not_reachable' })
  })

  it.each([
    ['the serial number', [], 'Roche:925:92500001'],
    ['the system id when it has no serial number', ['180a/2a25'], 'Roche:925:0a1b'],
  ])('identifies the meter by %s', async (_name, missingCharacteristics, id) => {
    installMeter({ missingCharacteristics })

    await runImport(database)

    expect(await listMeters(database)).toMatchObject([{ id }])
  })

  it.each([
    ['has no control point in the glucose service', { missingCharacteristics: ['1808/2a52'] }],
    ['numbers its records in reverse', { manufacturer: 'TaiDoc Technology' }],
  ])('refuses a meter that %s', async (_name, script) => {
    installMeter(script)

    expect(await runImport(database)).toMatchObject({ failure: 'unsupported_meter' })
  })
})

describe('bonding', () => {
  it.each([
    ['read', READ_REFUSAL],
    ['monitor', { errorCode: 403 }],
    ['write', { errorCode: 401, androidErrorCode: 0x89 }],
  ])('repeats a %s that Android fails while it bonds', async (operation, error) => {
    mockAndroid(34)
    installMeter({ errors: { [operation]: Array(5).fill(error) } })

    expect(await runImport(database)).toMatchObject(THREE_NEW)
  })

  it('gives up when Android never bonds', async () => {
    mockAndroid(34)
    installMeter({ errors: { read: Array(100).fill(READ_REFUSAL) } })

    expect(await runImport(database)).toMatchObject({ failure: 'pairing_failed' })
  })

  it('does not prompt again after a refusal on iOS', async () => {
    installMeter({ errors: { read: [READ_REFUSAL] } })

    expect(await runImport(database)).toMatchObject({ failure: 'pairing_failed' })
  })

  it('does not list a meter whose pairing failed', async () => {
    installMeter({ errors: { write: [{ errorCode: 401, attErrorCode: 15 }] } })

    await runImport(database)

    expect(await listMeters(database)).toEqual([])
  })

  it('reconnects when the link drops before the first record', async () => {
    installMeter({ errors: { write: [{ errorCode: 201, attErrorCode: 19 }] } })

    expect(await runImport(database)).toMatchObject(THREE_NEW)
  })

  it('reconnects only once', async () => {
    installMeter({ errors: { write: Array(2).fill({ errorCode: 201 }) } })

    expect(await runImport(database)).toMatchObject({ failure: 'connection_lost' })
  })

  it('reports the stale pairing of iOS', async () => {
    installMeter({ errors: { connect: [{ errorCode: 200, iosErrorCode: 14 }] } })

    expect(await runImport(database)).toMatchObject({ failure: 'stale_pairing' })
  })
})

describe('the transfer completes when the meter', () => {
  it.each<[string, Partial<RadioScript>]>([
    [
      'refuses writes until all three subscriptions are active, 200 ms late',
      { subscriptionDelayMs: 200 },
    ],
    ['has lost a subscription', { lostSubscriptionCount: 1 }],
    [
      'is busy with a procedure',
      { errors: { write: [{ errorCode: 401, androidErrorCode: 0x80 }] } },
    ],
    ['cannot count its records', { countResponseCode: 0x02 }],
    ['ends with "no records found", as old CareSens firmware does', { reportResponseCode: 0x06 }],
    ['has its completion delivered before its last record', { isCompletionFirst: true }],
    ['has no context characteristic', { missingCharacteristics: ['1808/2a34'] }],
    ['takes longer than the timeout, but is never silent for it', { packetIntervalMs: 25_000 }],
  ])('%s', async (_name, script) => {
    installMeter(script)

    expect(await runImport(database)).toMatchObject(THREE_NEW)
  })
})

describe('a transfer', () => {
  it('requests everything when the meter refuses the range', async () => {
    const radio = installMeter({ records: buildHistory(1), rangeHandling: 'refuses' })
    await runImport(database)
    radio.script.records = buildHistory(4)

    expect(await runImport(database)).toMatchObject(THREE_NEW)
    expect(radio.peripheral.requests.slice(-2)).toEqual([[0x01, 0x03, 0x01, 0, 0], REPORT_ALL])
  })

  it.each([false, true])(
    'matches the context when isContextFirst is %s',
    async (isContextFirst) => {
      installMeter({ records: [{ mealCode: MEAL_CODES.bedtime }], isContextFirst })

      await runImport(database)

      expect(await listAllReadings(database)).toMatchObject([{ context: 'bedtime' }])
    },
  )

  it('skips an i-SENS record whose context never comes', async () => {
    installMeter({ manufacturer: 'i-SENS', records: [{ isContextAnnounced: true }] })

    expect((await runImport(database)).summary).toMatchObject({ newCount: 0, invalidCount: 1 })
  })

  it('times out on silence and keeps what it received', async () => {
    installMeter({ interruption: { packetCount: 2, kind: 'silence' } })

    expect(await runImport(database)).toMatchObject({
      failure: 'timeout',
      summary: { newCount: 2 },
    })
  })

  it('fails and keeps what it received when the meter reports a failure', async () => {
    installMeter({ reportResponseCode: 0x08 })

    expect(await runImport(database)).toMatchObject({ ...THREE_NEW, failure: 'transfer_failed' })
  })

  it('is aborted on the meter when it is cancelled', async () => {
    const radio = installMeter({ records: buildHistory(500) })
    const controller = new AbortController()
    setTimeout(() => controller.abort(), 1000)

    await runImport(database, { signal: controller.signal })

    expect(radio.peripheral.requests.at(-1)).toEqual(ABORT)
  })

  it('reports a meter clock that has drifted', async () => {
    installMeter({ clockTime: '2027-01-13T09:30:00' })

    expect(await runImport(database)).toMatchObject({ hasClockDrifted: true })
  })
})

describe('unsolicited records', () => {
  it.each<[string, Partial<RadioScript>]>([
    ['never answers', { isControlPointSilent: true }],
    ['refuses the procedures', { countResponseCode: 0x02 }],
  ])('are imported from a TRUE METRIX AIR that %s', async (_name, script) => {
    installRadio({ unsolicitedRecords: buildHistory(621), ...script })

    expect(await runImport(database)).toMatchObject({ failure: null, summary: { newCount: 621 } })
  })

  it('count once when the report repeats them', async () => {
    installMeter({ unsolicitedRecords: buildHistory(3).slice(2) })

    expect((await runImport(database)).summary).toMatchObject({ newCount: 3, duplicateCount: 0 })
  })

  it('do not make the next import skip older records', async () => {
    installMeter({ unsolicitedRecords: buildHistory(3).slice(2), isControlPointSilent: true })
    await runImport(database)
    installMeter()

    expect((await runImport(database)).summary?.newCount).toBe(2)
  })
})

describe('no connection, monitor or timer is left after', () => {
  it.each<[string, Partial<RadioScript>, number?]>([
    ['a complete import', {}],
    ['a timeout', { interruption: { packetCount: 1, kind: 'silence' } }],
    ['a disconnection', { interruption: { packetCount: 1, kind: 'disconnect' } }],
    ['a failed pairing', { errors: { read: [READ_REFUSAL] } }],
    ['a cancelled transfer', { records: buildHistory(500) }, 1000],
    ['a cancelled connection attempt', { isOutOfRange: true }, 1000],
  ])('%s', async (...[_name, script, cancelAfterMs]) => {
    const radio = installMeter(script)
    const controller = new AbortController()
    if (cancelAfterMs) setTimeout(() => controller.abort(), cancelAfterMs)

    await runImport(database, { signal: controller.signal })

    expect([radio.isConnected, radio.monitors.size, jest.getTimerCount()]).toEqual([false, 0, 0])
  })
})
