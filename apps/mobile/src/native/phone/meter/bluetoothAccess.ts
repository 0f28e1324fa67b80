import { PermissionsAndroid, Platform } from 'react-native'
import { BleManager, State, type Subscription } from 'react-native-ble-plx'
import { MeterError, type MeterFailure } from '../../meterClient'
import { requireWithin, waitForAbort } from './timing'

const ANDROID_12_API_LEVEL = 31
/** iOS reports an unknown state until the user answers its permission prompt. */
const STATE_TIMEOUT_MS = 60_000

const FAILURES_BY_STATE: Partial<Record<State, MeterFailure>> = {
  [State.Unsupported]: 'bluetooth_unsupported',
  [State.Unauthorized]: 'permission_denied',
  [State.PoweredOff]: 'bluetooth_off',
}

let sharedManager: BleManager | undefined

async function requestAndroidPermissions(apiLevel: number): Promise<void> {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS
  const permissions =
    apiLevel >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION]
  const results = await PermissionsAndroid.requestMultiple(permissions)
  if (permissions.some((name) => results[name] !== PermissionsAndroid.RESULTS.GRANTED)) {
    throw new MeterError('permission_denied')
  }
}

async function waitForSettledState(manager: BleManager, signal: AbortSignal): Promise<State> {
  let subscription: Subscription | undefined
  const settledState = new Promise<State>((resolve) => {
    subscription = manager.onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) resolve(state)
    }, true)
  })
  try {
    const stateOrAbort = Promise.race([waitForAbort(signal), settledState])
    return await requireWithin(stateOrAbort, STATE_TIMEOUT_MS, 'bluetooth_off')
  } finally {
    subscription?.remove()
  }
}

/** Requests the permissions and returns the manager once Bluetooth is on. */
export async function getReadyManager(signal: AbortSignal): Promise<BleManager> {
  if (Platform.OS === 'android') await requestAndroidPermissions(Platform.Version)
  // Created on first use, because the constructor triggers the permission prompt on iOS.
  sharedManager ??= new BleManager()

  const failure = FAILURES_BY_STATE[await waitForSettledState(sharedManager, signal)]
  if (failure) throw new MeterError(failure)
  return sharedManager
}
