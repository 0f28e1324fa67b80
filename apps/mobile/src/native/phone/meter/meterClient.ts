import { getMeterDisplayName } from '@steadyfork/core'
import { Linking, Platform } from 'react-native'
import type { BleManager } from 'react-native-ble-plx'
import { MeterError, type MeterClient, type NearbyMeter } from '../../meterClient'
import { convertBleError } from './bleErrors'
import { getReadyManager } from './bluetoothAccess'
import { GattLink } from './GattLink'
import { GLUCOSE_SERVICE_UUID } from './gattUuids'
import { openMeterConnection } from './openMeterConnection'
import { resolveWithin, waitForAbort } from './timing'

const SCAN_DURATION_MS = 30_000

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
}

/** Never resolves, and rejects when the scan fails. */
function startScan(manager: BleManager, onMeterFound: (meter: NearbyMeter) => void) {
  return new Promise<never>((_resolve, reject) => {
    manager
      .startDeviceScan([GLUCOSE_SERVICE_UUID], null, (error, device) => {
        if (error) reject(error)
        if (!device) return
        const name = getMeterDisplayName(device.localName ?? device.name ?? '')
        onMeterFound({ bleAddress: device.id, name })
      })
      .catch(reject)
  })
}

async function runScan(onMeterFound: (meter: NearbyMeter) => void, signal: AbortSignal) {
  const manager = await getReadyManager(signal)
  try {
    const scanEnd = Promise.race([waitForAbort(signal), startScan(manager, onMeterFound)])
    await resolveWithin(scanEnd, SCAN_DURATION_MS, null)
  } finally {
    await manager.stopDeviceScan()
  }
}

export const meterClient: MeterClient = {
  async scan(onMeterFound, signal) {
    try {
      await runScan(onMeterFound, signal)
    } catch (error) {
      if (error instanceof MeterError && error.failure === 'cancelled') return
      throw convertBleError(error, 'scan_failed')
    }
  },
  async connect(bleAddress, signal) {
    return openMeterConnection(new GattLink(await getReadyManager(signal), bleAddress, signal))
  },
  openSystemSettings: (page) =>
    Platform.OS === 'android'
      ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
      : Linking.openSettings(),
}
