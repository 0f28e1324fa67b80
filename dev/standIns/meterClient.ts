// A simulated meter, driven by the `bluetooth` and `meter` switches. Like some real meters, it
// ignores the requested range, so a second sync reports duplicates.
import { addDays, type ReadingContext, type ReceivedRecord } from '@steadyfork/core'
import { getPhoneDate } from '@steadyfork/mobile/src/i18n/phoneTime'
import {
  MeterError,
  type MeterClient,
  type RecordRequest,
} from '@steadyfork/mobile/src/native/meterClient'
import { readSwitch } from '../switches'
import { getCurrentTime } from './clock'
import { recordSharedItem } from './sharedItems'

const STEP_MS = 250
const EMPTY_SCAN_MS = 2_000
const RECORD_COUNT_BEFORE_DROP = 2

type Result = [valueMgdl: number, context: ReadingContext] | 'control_solution' | 'high' | 'low'
type StoredRecord = [dayOffset: number, time: string, result: Result]

const READINGS: StoredRecord[] = [
  [-2, '07:10', [118, 'fasting']],
  [-2, '20:35', [172, 'after_meal']],
  [-1, '07:25', [109, 'fasting']],
  [-1, '12:15', [134, 'before_meal']],
  [-1, '22:05', [126, 'bedtime']],
]

const SKIPPED_RECORDS: StoredRecord[] = [
  [-1, '22:10', 'control_solution'],
  [-1, '22:20', 'high'],
  [-1, '22:30', 'low'],
  [30, '08:00', [121, 'fasting']],
]

function decodeResult(
  result: Result,
  sequenceNumber: number,
  localDateTime: string,
): ReceivedRecord['decoded'] {
  if (result === 'control_solution') return { outcome: result }
  if (typeof result === 'string') return { outcome: 'out_of_range' }
  const [valueMgdl, context] = result
  return { outcome: 'valid', sequenceNumber, localDateTime, valueMgdl, context }
}

function buildRecord(
  [dayOffset, time, result]: StoredRecord,
  sequenceNumber: number,
): ReceivedRecord {
  const meterTime = `${addDays(getPhoneDate(getCurrentTime()), dayOffset)}T${time}:00`
  return {
    sequenceNumber,
    meterTime,
    timeOffsetMinutes: 0,
    decoded: decodeResult(result, sequenceNumber, meterTime),
    exceededLimit: result === 'high' || result === 'low' ? result : null,
    hasTimeFault: false,
    isResumePoint: true,
  }
}

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs))
}

/** Waits one step, and then for as long as the `meter` switch is `pausingValue`. */
async function waitForStep(signal: AbortSignal, pausingValue?: string): Promise<void> {
  do await sleep(STEP_MS)
  while (readSwitch('meter') === pausingValue && !signal.aborted)
}

function assertBluetoothReady(): void {
  if (readSwitch('bluetooth') === 'off') throw new MeterError('bluetooth_off')
  if (readSwitch('bluetooth') === 'denied') throw new MeterError('permission_denied')
}

async function sendRecords({ onExpectedCount, onRecords }: RecordRequest, signal: AbortSignal) {
  const stored = readSwitch('meter') === 'mixed' ? [...READINGS, ...SKIPPED_RECORDS] : READINGS
  onExpectedCount(stored.length)
  for (const [index, record] of stored.map(buildRecord).entries()) {
    const isAtDropIndex = index === RECORD_COUNT_BEFORE_DROP
    await waitForStep(signal, isAtDropIndex ? 'pauses-transfer' : undefined)
    if (signal.aborted) throw new MeterError('cancelled')
    if (isAtDropIndex && readSwitch('meter') === 'drops') throw new MeterError('connection_lost')
    await onRecords([record])
  }
  return 'all' as const
}

export const meterClient: MeterClient = {
  async scan(onMeterFound, signal) {
    assertBluetoothReady()
    await waitForStep(signal, 'pauses-search')
    if (readSwitch('meter') === 'absent') await sleep(EMPTY_SCAN_MS)
    else onMeterFound({ bleAddress: 'simulated', name: 'Simulated meter' })
  },
  async connect(_bleAddress, signal) {
    assertBluetoothReady()
    await waitForStep(signal, 'pauses-pairing')
    if (readSwitch('meter') === 'absent') throw new MeterError('not_reachable')
    if (readSwitch('meter') === 'stale') throw new MeterError('stale_pairing')
    return {
      identity: { manufacturer: 'Simulated', model: 'Meter', serialNumber: '1', systemId: '' },
      clockTime: null,
      readRecords: (request) => sendRecords(request, signal),
      disconnect: async () => undefined,
    }
  },
  openSystemSettings: (page) =>
    recordSharedItem({ kind: 'settings', name: 'Settings', content: page }),
}
