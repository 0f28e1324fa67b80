import { blePlxModule, installRadio, METER_ADDRESS } from '../fakes/blePlxModule'
import { DeviceEventEmitter, Linking } from 'react-native'
import type { NearbyMeter } from '../../src/native/meterClient'
import { meterClient } from '../../src/native/phone/meter/meterClient'
import { advanceUntilSettled, mockAndroid } from '../support/meterImport'

const managerCountAfterImport = blePlxModule.createClient.mock.calls.length

beforeEach(() => {
  jest.useFakeTimers()
  installRadio()
})
afterEach(() => jest.restoreAllMocks())

async function scanMeters(signal = new AbortController().signal): Promise<NearbyMeter[]> {
  const meters: NearbyMeter[] = []
  await advanceUntilSettled(meterClient.scan((meter) => meters.push(meter), signal))
  return meters
}

describe('permissions', () => {
  it('are not prompted for by loading the client', () => {
    expect(managerCountAfterImport).toBe(0)
  })

  it('are Scan and Connect on Android 12', async () => {
    const requestMultiple = mockAndroid(31)

    await scanMeters()

    expect(requestMultiple).toHaveBeenCalledWith([
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ])
  })

  it('are fine location on Android 11', async () => {
    const requestMultiple = mockAndroid(30)

    await scanMeters()

    expect(requestMultiple).toHaveBeenCalledWith(['android.permission.ACCESS_FINE_LOCATION'])
  })

  it.each(['denied', 'never_ask_again'])(
    'fail the scan when Android answers %s',
    async (result) => {
      mockAndroid(34, result)

      await expect(scanMeters()).rejects.toMatchObject({ failure: 'permission_denied' })
    },
  )
})

describe('the adapter state', () => {
  it.each([
    ['PoweredOff', 'bluetooth_off'],
    ['Unauthorized', 'permission_denied'],
    ['Unsupported', 'bluetooth_unsupported'],
  ])('%s fails the scan with %s', async (state, failure) => {
    installRadio({ state })

    await expect(scanMeters()).rejects.toMatchObject({ failure })
  })

  it('is awaited while the iOS prompt leaves it unknown', async () => {
    installRadio({ state: 'Unknown' })
    setTimeout(() => DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOn'), 10_000)

    expect(await scanMeters()).toHaveLength(1)
  })
})

describe('a scan', () => {
  it('asks only for the glucose service', async () => {
    const radio = installRadio()

    const scan = meterClient.scan(jest.fn(), new AbortController().signal)
    await jest.advanceTimersByTimeAsync(100)

    expect(radio.scannedUuids).toEqual(['00001808-0000-1000-8000-00805f9b34fb'])
    await advanceUntilSettled(scan)
  })

  it('names a TRUE METRIX AIR as its owner knows it', async () => {
    installRadio({ advertisedName: 'NiproBGM' })

    expect(await scanMeters()).toEqual([{ bleAddress: METER_ADDRESS, name: 'TRUE METRIX AIR' }])
  })

  it('stops as soon as it is aborted', async () => {
    const radio = installRadio()
    const controller = new AbortController()
    const scan = meterClient.scan(jest.fn(), controller.signal)
    await jest.advanceTimersByTimeAsync(100)

    controller.abort()
    await scan

    expect(radio.scannedUuids).toBeNull()
  })

  it('stops by itself when no meter is in range', async () => {
    const radio = installRadio({ isOutOfRange: true })

    await scanMeters()

    expect(radio.scannedUuids).toBeNull()
  })

  it('reports that location services are off', async () => {
    installRadio({ errors: { scan: [{ errorCode: 601 }] } })

    await expect(scanMeters()).rejects.toMatchObject({ failure: 'location_off' })
  })
})

it('opens the Bluetooth page of the Android settings', async () => {
  mockAndroid(34)
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue()

  await meterClient.openSystemSettings('bluetooth')

  expect(sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS')
})
