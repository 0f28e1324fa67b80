import { BleError, BleErrorCode } from 'react-native-ble-plx'
import { MeterError, type MeterFailure } from '../../meterClient'

export const ATT_PROCEDURE_IN_PROGRESS = 0x80
export const ATT_SUBSCRIPTION_MISSING = 0x81

/** Insufficient authentication, insufficient encryption, and Android's GATT_AUTH_FAIL. */
const AUTHENTICATION_STATUSES = [0x05, 0x0f, 0x89]

/** CBError.peerRemovedPairingInformation, which ble-plx's enum lacks. */
const IOS_PEER_REMOVED_PAIRING: number = 14

/** The HCI disconnection reasons "authentication failure" and "PIN or key missing". */
const FAILURES_BY_DISCONNECTION_REASON = new Map<number | null, MeterFailure>([
  [0x05, 'pairing_failed'],
  [0x06, 'stale_pairing'],
])

const FAILURES_BY_ERROR_CODE: Partial<Record<BleErrorCode, MeterFailure>> = {
  [BleErrorCode.OperationTimedOut]: 'timeout',
  // An address that a backup brought from a phone of the other platform.
  [BleErrorCode.InvalidIdentifiers]: 'not_reachable',
  [BleErrorCode.BluetoothUnsupported]: 'bluetooth_unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'permission_denied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetooth_off',
  [BleErrorCode.DeviceConnectionFailed]: 'not_reachable',
  [BleErrorCode.DeviceNotFound]: 'not_reachable',
  [BleErrorCode.DeviceNotConnected]: 'connection_lost',
  [BleErrorCode.ScanStartFailed]: 'scan_failed',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
}

/** Returns the status with which the meter refused an operation, or null for any other error. */
export function getAttStatus(error: unknown): number | null {
  // After a disconnection, Android puts its reason in the same fields.
  if (!(error instanceof BleError) || error.errorCode === BleErrorCode.DeviceDisconnected) {
    return null
  }
  return error.androidErrorCode ?? error.attErrorCode ?? null
}

export function isBondingError(error: unknown): boolean {
  const status = getAttStatus(error)
  if (status !== null) return AUTHENTICATION_STATUSES.includes(status)
  // Android reports a refused subscription without its status.
  return (
    error instanceof BleError && error.errorCode === BleErrorCode.CharacteristicNotifyChangeFailed
  )
}

function classifyBleError(error: BleError): MeterFailure | undefined {
  if (error.iosErrorCode === IOS_PEER_REMOVED_PAIRING) return 'stale_pairing'
  if (error.errorCode === BleErrorCode.DeviceDisconnected) {
    return FAILURES_BY_DISCONNECTION_REASON.get(error.attErrorCode) ?? 'connection_lost'
  }
  return isBondingError(error) ? 'pairing_failed' : FAILURES_BY_ERROR_CODE[error.errorCode]
}

/** Converts a BleError. Any other error, such as a failed save, is returned unchanged. */
export function convertBleError(error: BleError, fallback?: MeterFailure): MeterError
export function convertBleError(error: unknown, fallback?: MeterFailure): unknown
export function convertBleError(error: unknown, fallback: MeterFailure = 'transfer_failed') {
  if (!(error instanceof BleError)) return error
  return new MeterError(classifyBleError(error) ?? fallback, error)
}
