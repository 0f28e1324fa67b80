import {
  buildMeterId,
  hasClockDrifted,
  SequenceTracker,
  summarizeImport,
  type ImportSummary,
  type Meter,
  type PhoneClock,
} from '@steadyfork/core'
import {
  MeterError,
  type MeterClient,
  type MeterConnection,
  type MeterFailure,
  type NearbyMeter,
} from '../native/meterClient'
import type { Database } from '../storage/database'
import { findMeter, saveMeter } from '../storage/meterRepository'
import { MeterRecordWriter } from './MeterRecordWriter'

export interface ImportProgress {
  receivedCount: number
  expectedCount: number | null
}

export interface ImportOptions {
  database: Database
  meterClient: MeterClient
  readPhoneClock: () => PhoneClock
  signal: AbortSignal
  onProgress: (progress: ImportProgress) => void
}

/** An import that fails after its first record has both a failure and a summary. */
export type ImportResult =
  | { failure: MeterFailure | null; summary: ImportSummary; hasClockDrifted: boolean }
  | { failure: MeterFailure; summary: null }

async function loadMeter(
  { name, bleAddress }: NearbyMeter,
  { identity }: MeterConnection,
  { database, readPhoneClock }: ImportOptions,
): Promise<Meter> {
  const id = buildMeterId(identity, bleAddress)
  const storedMeter = await findMeter(database, id)
  if (storedMeter) return { ...storedMeter, bleAddress }

  const pairedAt = new Date(readPhoneClock().nowMs).toISOString()
  return {
    id,
    name: name || identity.model,
    bleAddress,
    lastSequence: null,
    pairedAt,
    lastSyncedAt: null,
  }
}

/** Reads from `fromSequence`, or everything if the numbering was reset. Returns `lastSequence`. */
async function transferRecords(
  connection: MeterConnection,
  writer: MeterRecordWriter,
  fromSequence: number | null,
  options: ImportOptions,
): Promise<number | null> {
  const tracker = new SequenceTracker(fromSequence)
  const progress: ImportProgress = { receivedCount: 0, expectedCount: null }
  const scope = await connection.readRecords({
    fromSequence,
    onExpectedCount(recordCount) {
      progress.expectedCount = recordCount
      options.onProgress({ ...progress })
    },
    async onRecords(records) {
      await writer.saveRecords(records, tracker, options.readPhoneClock())
      progress.receivedCount += records.length
      options.onProgress({ ...progress })
    },
  })

  // Unsolicited records may be only the newest, so the next import must not start after them.
  if (scope === 'unsolicited') return tracker.getResumeSequence()
  return scope === 'requested_range' && tracker.isNumberingReset()
    ? transferRecords(connection, writer, null, options)
    : tracker.getFinalSequence()
}

/** Returns the failure of a MeterError, and rethrows any other error. */
function getFailure(error: unknown): MeterFailure {
  if (error instanceof MeterError) return error.failure
  throw error
}

async function importFromConnection(
  target: NearbyMeter,
  connection: MeterConnection,
  options: ImportOptions,
): Promise<ImportResult> {
  const clockAtConnection = options.readPhoneClock()
  const meter = await loadMeter(target, connection, options)
  const writer = new MeterRecordWriter(options.database, meter)

  let failure: MeterFailure | null = null
  try {
    const lastSequence = await transferRecords(connection, writer, meter.lastSequence, options)
    const lastSyncedAt = new Date(options.readPhoneClock().nowMs).toISOString()
    await saveMeter(options.database, { ...meter, lastSequence, lastSyncedAt })
  } catch (error) {
    failure = getFailure(error)
    if (writer.entries.length === 0) return { failure, summary: null }
  }

  const { clockTime } = connection
  const timeOffsetMinutes = writer.entries[writer.entries.length - 1]?.record.timeOffsetMinutes ?? 0
  return {
    failure,
    summary: summarizeImport(writer.entries, meter.lastSequence),
    hasClockDrifted:
      clockTime !== null && hasClockDrifted(clockTime, timeOffsetMinutes, clockAtConnection),
  }
}

async function connectAndImport(
  target: NearbyMeter,
  options: ImportOptions,
): Promise<ImportResult> {
  let connection: MeterConnection | undefined
  try {
    connection = await options.meterClient.connect(target.bleAddress, options.signal)
    return await importFromConnection(target, connection, options)
  } catch (error) {
    return { failure: getFailure(error), summary: null }
  } finally {
    await connection?.disconnect()
  }
}

/** Pairs with `target` and stores its records as they arrive. Rejects only when storage fails. */
export async function importMeterRecords(
  target: NearbyMeter,
  options: ImportOptions,
): Promise<ImportResult> {
  const result = await connectAndImport(target, options)
  // Android can drop the link on which it has just bonded.
  const shouldReconnect = result.failure === 'connection_lost' && result.summary === null
  return shouldReconnect ? connectAndImport(target, options) : result
}
