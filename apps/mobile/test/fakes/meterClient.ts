import type { ReceivedRecord } from '@steadyfork/core'
import { MeterError, type MeterClient, type MeterFailure } from '../../src/native/meterClient'

export const FAKE_METER = { bleAddress: 'AA:BB', name: 'Contour 1234' }

/** A test may change the script between two operations. */
export interface MeterScript {
  isNearby?: boolean
  records?: ReceivedRecord[]
  clockTime?: string
  /** Fails `scan` and `connect`. */
  failure?: MeterFailure
  disconnectAfterCount?: number
  /** Sends the records, then waits until the import is cancelled. */
  isStalled?: boolean
}

/** A meter that ignores the requested range. A scan that finds it runs until it is aborted. */
export function createFakeMeterClient(script: MeterScript = {}): MeterClient {
  return {
    scan: jest.fn(async (onMeterFound, signal) => {
      if (script.failure) throw new MeterError(script.failure)
      if (script.isNearby === false) return
      onMeterFound(FAKE_METER)
      await new Promise((resolve) => signal.addEventListener('abort', resolve))
    }),
    async connect(_bleAddress, signal) {
      if (script.failure) throw new MeterError(script.failure)
      return {
        identity: { manufacturer: 'Ascensia', model: 'Contour', serialNumber: '1', systemId: '' },
        clockTime: script.clockTime ?? null,
        async readRecords({ onExpectedCount, onRecords }) {
          const { records = [], disconnectAfterCount } = script
          onExpectedCount(records.length)
          await onRecords(records.slice(0, disconnectAfterCount))
          if (disconnectAfterCount !== undefined) throw new MeterError('connection_lost')
          if (script.isStalled) {
            await new Promise((resolve) => signal.addEventListener('abort', resolve))
            throw new MeterError('cancelled')
          }
          return 'all'
        },
        disconnect: async () => undefined,
      }
    },
    openSystemSettings: jest.fn(async () => undefined),
  }
}
