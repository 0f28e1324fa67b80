// Runs the real client and the real import against the scripted peripheral, on fake timers.
import { METER_ADDRESS } from '../fakes/blePlxModule'
import { PermissionsAndroid, Platform } from 'react-native'
import { meterClient } from '../../src/native/phone/meter/meterClient'
import { importMeterRecords, type ImportOptions } from '../../src/services/importMeterRecords'
import type { Database } from '../../src/storage/database'
import { listReadings } from '../../src/storage/readingRepository'
import { NOW } from './builders'

const TIMER_STEP_MS = 100

/** Advances the fake timers until `operation` settles. */
export async function advanceUntilSettled<Result>(operation: Promise<Result>): Promise<Result> {
  let isSettled = false
  void Promise.allSettled([operation]).then(() => (isSettled = true))
  while (!isSettled) await jest.advanceTimersByTimeAsync(TIMER_STEP_MS)
  return operation
}

export function runImport(database: Database, options: Partial<ImportOptions> = {}) {
  return advanceUntilSettled(
    importMeterRecords(
      { bleAddress: METER_ADDRESS, name: 'Accu-Chek 0001' },
      {
        database,
        meterClient,
        readPhoneClock: () => ({ nowMs: Date.parse(NOW), resolveUtcOffsetMinutes: () => 0 }),
        signal: new AbortController().signal,
        onProgress: () => undefined,
        ...options,
      },
    ),
  )
}

export function listAllReadings(database: Database) {
  return listReadings(database, { startDate: '2000-01-01', endDate: '2100-01-01' })
}

/** Lasts until `jest.restoreAllMocks`. Returns the mock of the permission request. */
export function mockAndroid(apiLevel: number, permissionResult = 'granted') {
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) =>
      Object.assign({}, ...names.map((name) => ({ [name]: permissionResult }))),
    )
}
