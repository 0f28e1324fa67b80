import type { MeterIdentity, MeterTime, ReceivedRecord } from '@steadyfork/core'

export type MeterFailure =
  | 'bluetooth_unsupported'
  | 'bluetooth_off'
  | 'permission_denied'
  | 'location_off'
  | 'scan_failed'
  | 'not_reachable'
  | 'pairing_failed'
  | 'stale_pairing'
  | 'unsupported_meter'
  | 'connection_lost'
  | 'timeout'
  | 'transfer_failed'
  | 'cancelled'

export class MeterError extends Error {
  override name = 'MeterError'

  constructor(
    readonly failure: MeterFailure,
    cause?: unknown,
  ) {
    super(`Meter operation failed: ${failure}`, { cause })
  }
}

export interface NearbyMeter {
  bleAddress: string
  /** An empty string when the meter advertises none. */
  name: string
}

export interface RecordRequest {
  /** Inclusive, or null for every record. A meter may ignore it. */
  fromSequence: number | null
  /** The count is only an estimate, and some meters give none. */
  onExpectedCount: (recordCount: number) => void
  /** Receives records as they arrive. The next call waits for the returned promise. */
  onRecords: (records: ReceivedRecord[]) => Promise<void>
}

/** What a complete transfer held. With `unsolicited`, the meter chose the records itself. */
export type TransferScope = 'requested_range' | 'all' | 'unsolicited'

export interface MeterConnection {
  identity: MeterIdentity
  /** The meter's clock at the time of connecting, or null when it cannot be read. */
  clockTime: MeterTime | null
  readRecords(request: RecordRequest): Promise<TransferScope>
  disconnect(): Promise<void>
}

/** `scan` and `connect` request the permissions. They and `readRecords` reject with MeterError. */
export interface MeterClient {
  /** Resolves when the scan times out or `signal` aborts. It may report one meter many times. */
  scan(onMeterFound: (meter: NearbyMeter) => void, signal: AbortSignal): Promise<void>
  /** `signal` also cancels the operations of the returned connection. */
  connect(bleAddress: string, signal: AbortSignal): Promise<MeterConnection>
  /** Opens the system page, or the app's own where the platform has no link to it. */
  openSystemSettings(page: 'bluetooth' | 'location'): Promise<void>
}
