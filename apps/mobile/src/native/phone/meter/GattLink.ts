import { fromByteArray, toByteArray } from 'base64-js'
import type { BleError, BleManager, Subscription } from 'react-native-ble-plx'
import { MeterError, type MeterFailure } from '../../meterClient'
import { convertBleError } from './bleErrors'
import { CHARACTERISTICS, type CharacteristicName } from './gattUuids'
import { requireWithin, resolveWithin, waitForAbort } from './timing'

const CONNECT_TIMEOUT_MS = 20_000
/** Long enough for the user to type the passkey, during which iOS holds the operation. */
const OPERATION_TIMEOUT_MS = 60_000
const CLEANUP_TIMEOUT_MS = 2_000

const NOTIFYING_CHARACTERISTICS = ['measurement', 'context', 'controlPoint'] as const
type NotifyingName = (typeof NOTIFYING_CHARACTERISTICS)[number]

export interface Notification {
  name: NotifyingName
  packet: Uint8Array
}

/** One connection to a meter. Every operation ends on a timeout, a disconnection or an abort. */
export class GattLink {
  private readonly discoveredPaths = new Set<string>()
  private readonly monitors = new Map<NotifyingName, Subscription>()
  private readonly monitorErrors = new Map<NotifyingName, BleError>()
  private notifications: Notification[] = []
  private disconnectionSubscription?: Subscription
  private failure: MeterError | null = null
  /** Wakes the operation that is waiting. Operations run one at a time. */
  private onFailure?: (failure: MeterError) => void
  private onNotification?: () => void

  constructor(
    private readonly manager: BleManager,
    private readonly address: string,
    signal: AbortSignal,
  ) {
    void waitForAbort(signal).then((failure) => this.fail(failure))
  }

  async open(): Promise<void> {
    const { manager, address } = this
    await this.run(() => manager.connectToDevice(address), CONNECT_TIMEOUT_MS, 'not_reachable')
    this.disconnectionSubscription = manager.onDeviceDisconnected(address, (error) =>
      this.fail(
        error ? convertBleError(error, 'connection_lost') : new MeterError('connection_lost'),
      ),
    )

    await this.run(() => manager.discoverAllServicesAndCharacteristicsForDevice(address))
    for (const service of await this.run(() => manager.servicesForDevice(address))) {
      const characteristics = await this.run(() =>
        manager.characteristicsForDevice(address, service.uuid),
      )
      for (const { uuid } of characteristics) this.discoveredPaths.add(`${service.uuid}/${uuid}`)
    }
  }

  hasCharacteristic(name: CharacteristicName): boolean {
    const { serviceUuid, uuid } = CHARACTERISTICS[name]
    return this.discoveredPaths.has(`${serviceUuid}/${uuid}`)
  }

  /** Returns no bytes for a characteristic that the meter lacks. */
  async read(name: CharacteristicName): Promise<Uint8Array> {
    if (!this.hasCharacteristic(name)) return new Uint8Array()
    const { serviceUuid, uuid } = CHARACTERISTICS[name]
    const { value } = await this.run(() =>
      this.manager.readCharacteristicForDevice(this.address, serviceUuid, uuid),
    )
    return toByteArray(value ?? '')
  }

  async writeControlPoint(packet: Uint8Array): Promise<void> {
    await this.run(() => this.startWrite(packet))
  }

  /** Works also after an abort. A failure is only logged, since the link is about to close. */
  async writeBeforeClosing(packet: Uint8Array): Promise<void> {
    if (this.failure && this.failure.failure !== 'cancelled') return
    await resolveWithin(this.startWrite(packet), CLEANUP_TIMEOUT_MS, null).catch((error) =>
      console.warn('The last control point write failed', error),
    )
  }

  /** Starts the monitors that are not running, and throws if the meter refuses one. */
  async subscribe(): Promise<void> {
    if (this.failure) throw this.failure
    const names = NOTIFYING_CHARACTERISTICS.filter(
      (name) => this.hasCharacteristic(name) && !this.monitors.has(name),
    )
    if (names.length === 0) return

    this.monitorErrors.clear()
    for (const name of names) this.startMonitor(name)
    // ble-plx does not report when a monitor is active, but a read queues behind its descriptor write.
    await this.read('feature')
    const [error] = this.monitorErrors.values()
    if (error) throw error
  }

  unsubscribe(): void {
    const monitors = [...this.monitors.values()]
    this.monitors.clear()
    for (const monitor of monitors) monitor.remove()
  }

  hasNotifications(): boolean {
    return this.notifications.length > 0
  }

  takeNotifications(): Notification[] {
    const { notifications } = this
    this.notifications = []
    return notifications
  }

  /** Returns false after `timeoutMs` of silence. Queued notifications come before any failure. */
  async waitForNotifications(timeoutMs: number): Promise<boolean> {
    if (!this.hasNotifications() && !this.getReceiveError()) {
      const activity = new Promise((resolve) => {
        this.onNotification = () => resolve(null)
        this.onFailure = resolve
      })
      await resolveWithin(activity, timeoutMs, null)
    }
    if (this.hasNotifications()) return true
    const error = this.getReceiveError()
    if (error) throw error
    return false
  }

  /** Ends early when the link fails. */
  async pause(durationMs: number): Promise<void> {
    await resolveWithin(this.waitForFailure(), durationMs, null)
  }

  async close(): Promise<void> {
    this.unsubscribe()
    this.disconnectionSubscription?.remove()
    // This also stops a pending connection attempt. It rejects when the meter is already
    // disconnected, which is the intended state.
    const disconnection = Promise.allSettled([this.manager.cancelDeviceConnection(this.address)])
    await resolveWithin(disconnection, CLEANUP_TIMEOUT_MS, null)
  }

  private startMonitor(name: NotifyingName): void {
    const { serviceUuid, uuid } = CHARACTERISTICS[name]
    const monitor = this.manager.monitorCharacteristicForDevice(
      this.address,
      serviceUuid,
      uuid,
      (error, characteristic) => {
        // A removed monitor receives OperationCancelled.
        if (this.monitors.get(name) !== monitor) return
        if (error) {
          this.monitors.delete(name)
          this.monitorErrors.set(name, error)
        } else {
          this.notifications.push({ name, packet: toByteArray(characteristic?.value ?? '') })
        }
        // Only waitForNotifications' own conditions may wake it, or it would report a timeout.
        if (this.hasNotifications() || this.getReceiveError()) this.onNotification?.()
      },
    )
    this.monitors.set(name, monitor)
  }

  private startWrite(packet: Uint8Array) {
    const { serviceUuid, uuid } = CHARACTERISTICS.controlPoint
    return this.manager.writeCharacteristicWithResponseForDevice(
      this.address,
      serviceUuid,
      uuid,
      fromByteArray(packet),
    )
  }

  private getReceiveError(): Error | undefined {
    return this.failure ?? this.monitorErrors.get('measurement')
  }

  private async run<Result>(
    startOperation: () => Promise<Result>,
    timeoutMs = OPERATION_TIMEOUT_MS,
    timeoutFailure: MeterFailure = 'timeout',
  ): Promise<Result> {
    if (this.failure) throw this.failure
    const resultOrFailure = Promise.race([this.waitForFailure(), startOperation()])
    return requireWithin<Result>(resultOrFailure, timeoutMs, timeoutFailure)
  }

  private waitForFailure(): Promise<MeterError> {
    return new Promise((resolve) => {
      if (this.failure) resolve(this.failure)
      else this.onFailure = resolve
    })
  }

  private fail(failure: MeterError): void {
    this.failure ??= failure
    this.onFailure?.(this.failure)
  }
}
