// Replaces only the native half of react-native-ble-plx, so its own BleManager runs in the tests.
// The methods, events and error format follow the library's src/BleModule.js and src/BleManager.js.
// Import this file before any module that imports the library.
import { fromByteArray, toByteArray } from 'base64-js'
import { DeviceEventEmitter, NativeModules } from 'react-native'
import { GattPeripheral, type PeripheralScript } from './GattPeripheral'

export const METER_ADDRESS = 'C0:26:DA:00:00:01'

const ERROR_CODES = { cancelled: 2, disconnected: 201, notConnected: 205, write: 401, missing: 404 }
const NOTIFYING_PATHS = ['1808/2a18', '1808/2a34', '1808/2a52']

interface NativeError {
  errorCode: number
  attErrorCode?: number
  iosErrorCode?: number
  androidErrorCode?: number
}

type Operation = 'scan' | 'connect' | 'read' | 'monitor' | 'write'

export interface RadioScript extends PeripheralScript {
  state?: string
  advertisedName?: string
  isOutOfRange?: boolean
  subscriptionDelayMs?: number
  /** The first this many monitors report no error and never become active. */
  lostSubscriptionCount?: number
  /** Each call of an operation fails with the next error of its list, until the list is empty. */
  errors?: Partial<Record<Operation, NativeError[]>>
}

interface Monitor {
  path: string
  isActive: boolean
  reject: (error: Error) => void
}

const expandUuid = (uuid: string) => `0000${uuid}-0000-1000-8000-00805f9b34fb`
const getPath = (serviceUuid: string, uuid: string) =>
  `${serviceUuid.slice(4, 8)}/${uuid.slice(4, 8)}`

/** The native module rejects with the error's fields as JSON in the message. */
function buildError(fields: NativeError): Error {
  const nullFields = {
    attErrorCode: null,
    iosErrorCode: null,
    androidErrorCode: null,
    reason: null,
  }
  return new Error(JSON.stringify({ ...nullFields, ...fields }))
}

/** The phone's Bluetooth stack, with one meter in range. */
class Radio {
  readonly peripheral: GattPeripheral
  readonly monitors = new Map<string, Monitor>()
  isConnected = false
  scannedUuids: string[] | null = null
  private monitorCount = 0

  constructor(readonly script: RadioScript) {
    this.peripheral = new GattPeripheral(script, {
      notify: (uuid, bytes) => this.notify(`1808/${uuid}`, bytes),
      disconnect: () => this.disconnect(),
    })
  }

  throwScriptedError(operation: Operation): void {
    const error = this.script.errors?.[operation]?.shift()
    if (error?.errorCode === ERROR_CODES.disconnected) this.disconnect(error)
    if (error) throw buildError(error)
  }

  accessCharacteristic(operation: Operation, path: string): number[] {
    if (!this.isConnected) throw buildError({ errorCode: ERROR_CODES.notConnected })
    const value = this.peripheral.listCharacteristics().get(path)
    if (!value) throw buildError({ errorCode: ERROR_CODES.missing })
    this.throwScriptedError(operation)
    return value
  }

  /** Stays pending while the monitor runs. */
  startMonitor(path: string, transactionId: string): Promise<void> {
    return new Promise((_resolve, reject) => {
      this.accessCharacteristic('monitor', path)
      const monitor = { path, isActive: false, reject }
      this.monitors.set(transactionId, monitor)
      this.monitorCount += 1
      if (this.monitorCount <= (this.script.lostSubscriptionCount ?? 0)) return

      const activate = () => {
        monitor.isActive = true
        this.peripheral.handleSubscription(path.slice(5))
      }
      if (this.script.subscriptionDelayMs) setTimeout(activate, this.script.subscriptionDelayMs)
      else activate()
    })
  }

  endMonitor(transactionId: string, errorCode: number): void {
    this.monitors.get(transactionId)?.reject(buildError({ errorCode }))
    this.monitors.delete(transactionId)
  }

  write(path: string, bytes: Uint8Array): void {
    this.accessCharacteristic('write', path)
    const characteristics = this.peripheral.listCharacteristics()
    const activePaths = [...this.monitors.values()]
      .filter((monitor) => monitor.isActive)
      .map((monitor) => monitor.path)
    const isSubscribed = NOTIFYING_PATHS.every(
      (notifyingPath) => !characteristics.has(notifyingPath) || activePaths.includes(notifyingPath),
    )
    if (!isSubscribed) throw buildError({ errorCode: ERROR_CODES.write, androidErrorCode: 0x81 })
    if (path === '1808/2a52') this.peripheral.handleRequest([...bytes])
  }

  disconnect(error?: NativeError): void {
    this.isConnected = false
    this.peripheral.stop()
    DeviceEventEmitter.emit('DisconnectionEvent', [
      error ? buildError(error).message : null,
      { id: METER_ADDRESS },
    ])
    for (const id of [...this.monitors.keys()]) this.endMonitor(id, ERROR_CODES.disconnected)
  }

  private notify(path: string, bytes: Uint8Array): void {
    for (const [transactionId, monitor] of this.monitors) {
      if (monitor.path !== path || !monitor.isActive) continue
      DeviceEventEmitter.emit('ReadEvent', [null, { value: fromByteArray(bytes) }, transactionId])
    }
  }
}

let radio = new Radio({ records: [] })

/** Puts a new meter in range, in place of the previous one. */
export function installRadio(script: Partial<RadioScript> = {}): Radio {
  radio = new Radio({ records: [], ...script })
  return radio
}

function listPaths(): string[] {
  return [...radio.peripheral.listCharacteristics().keys()]
}

export const blePlxModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  state: async () => radio.script.state ?? 'PoweredOn',

  async startDeviceScan(uuids: string[]) {
    radio.scannedUuids = uuids
    const error = radio.script.errors?.scan?.shift()
    const device = { id: METER_ADDRESS, name: null, localName: radio.script.advertisedName ?? null }
    if (radio.script.isOutOfRange) return
    DeviceEventEmitter.emit('ScanEvent', error ? [buildError(error).message, null] : [null, device])
  },
  stopDeviceScan: async () => void (radio.scannedUuids = null),

  isDeviceConnected: async () => radio.isConnected,
  async connectToDevice(id: string) {
    // iOS waits for an absent peripheral without a timeout.
    if (radio.script.isOutOfRange) await new Promise(() => undefined)
    radio.throwScriptedError('connect')
    radio.isConnected = true
    return { id }
  },
  async cancelDeviceConnection(id: string) {
    if (!radio.isConnected) throw buildError({ errorCode: ERROR_CODES.notConnected })
    radio.disconnect()
    return { id }
  },

  discoverAllServicesAndCharacteristicsForDevice: async (id: string) => ({ id }),
  servicesForDevice: async () =>
    [...new Set(listPaths().map((path) => expandUuid(path.slice(0, 4))))].map((uuid) => ({ uuid })),
  characteristicsForDevice: async (_id: string, serviceUuid: string) =>
    listPaths()
      .filter((path) => expandUuid(path.slice(0, 4)) === serviceUuid)
      .map((path) => ({ uuid: expandUuid(path.slice(5)) })),

  async readCharacteristicForDevice(_id: string, serviceUuid: string, uuid: string) {
    const bytes = radio.accessCharacteristic('read', getPath(serviceUuid, uuid))
    return { value: fromByteArray(Uint8Array.from(bytes)) }
  },
  async writeCharacteristicForDevice(
    _id: string,
    serviceUuid: string,
    uuid: string,
    value: string,
  ) {
    radio.write(getPath(serviceUuid, uuid), toByteArray(value))
    return { value }
  },
  monitorCharacteristicForDevice: (
    _id: string,
    serviceUuid: string,
    uuid: string,
    transactionId: string,
  ) => radio.startMonitor(getPath(serviceUuid, uuid), transactionId),
  cancelTransaction: async (transactionId: string) =>
    radio.endMonitor(transactionId, ERROR_CODES.cancelled),
}

NativeModules.BlePlx = blePlxModule
