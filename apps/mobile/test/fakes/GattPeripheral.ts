import {
  ALL_FEATURES,
  buildContextPacket,
  buildMeasurementPacket,
  encodeDateTime,
  encodeUint16,
  type MeasurementFields,
} from '../support/meterPackets'

const PACKET_INTERVAL_MS = 10
const OPCODES = { report: 0x01, abort: 0x03, count: 0x04 }
const RESPONSE_CODES = { success: 0x01, operatorNotSupported: 0x04, noRecords: 0x06 }

export type StoredRecord = MeasurementFields & { mealCode?: number }

/** A test may change the script between two imports. */
export interface PeripheralScript {
  records: StoredRecord[]
  manufacturer?: string
  serialNumber?: string
  clockTime?: string
  /** Paths such as `1808/2a34`. */
  missingCharacteristics?: string[]
  rangeHandling?: 'ignores' | 'refuses'
  /** Answers the count request with this response code. */
  countResponseCode?: number
  reportResponseCode?: number
  isContextFirst?: boolean
  isCompletionFirst?: boolean
  /** Sent on subscription to the measurements, without a request. */
  unsolicitedRecords?: StoredRecord[]
  isControlPointSilent?: boolean
  packetIntervalMs?: number
  /** Ends a transfer after `packetCount` packets. */
  interruption?: { packetCount: number; kind: 'disconnect' | 'silence'; requestBytes?: number[] }
}

interface Transport {
  notify(uuid: string, bytes: Uint8Array): void
  disconnect(): void
}

type Packet = [uuid: string, bytes: Uint8Array]

const encodeText = (text: string) => [...text].map((character) => character.charCodeAt(0))

/** The meter's side of Glucose Service 1.0.1, with the deviations that `script` names. */
export class GattPeripheral {
  readonly requests: number[][] = []
  private timer?: ReturnType<typeof setInterval>

  constructor(
    readonly script: PeripheralScript,
    private readonly transport: Transport,
  ) {}

  /** The values by `service/characteristic`, in 16-bit UUIDs. */
  listCharacteristics(): Map<string, number[]> {
    const { manufacturer = 'Roche', serialNumber = '92500001', clockTime } = this.script
    const values = new Map<string, number[]>([
      // A vendor service with a second control point, as on an Accu-Chek Guide.
      ['fff0/2a52', []],
      ['1808/2a18', []],
      ['1808/2a34', []],
      ['1808/2a52', []],
      ['1808/2a51', encodeUint16(ALL_FEATURES)],
      ['180a/2a29', encodeText(manufacturer)],
      ['180a/2a24', encodeText('925\0\0')],
      ['180a/2a25', encodeText(serialNumber)],
      ['180a/2a23', [0x0a, 0x1b]],
    ])
    if (clockTime) values.set('1808/2a08', encodeDateTime(clockTime))
    for (const path of this.script.missingCharacteristics ?? []) values.delete(path)
    return values
  }

  handleSubscription(uuid: string): void {
    const { unsolicitedRecords } = this.script
    if (uuid === '2a18' && unsolicitedRecords) this.send(this.encodeRecords(unsolicitedRecords), [])
  }

  handleRequest(request: number[]): void {
    this.requests.push(request)
    const { records, rangeHandling, countResponseCode, reportResponseCode } = this.script
    const [opcode = 0, operator, , lowByte = 0, highByte = 0] = request
    if (this.script.isControlPointSilent) return
    if (opcode === OPCODES.abort) return this.stop()

    const buildStatus = (code: number): Packet => ['2a52', Uint8Array.of(0x06, 0, opcode, code)]
    const hasRange = operator === 0x03 && rangeHandling !== 'ignores'
    if (hasRange && rangeHandling === 'refuses') {
      return this.respond(buildStatus(RESPONSE_CODES.operatorNotSupported))
    }
    const fromSequence = hasRange ? lowByte | (highByte << 8) : 0
    const selected = records.filter(({ sequenceNumber = 0 }) => sequenceNumber >= fromSequence)
    if (opcode === OPCODES.count) {
      const count: Packet = ['2a52', Uint8Array.of(0x05, 0, ...encodeUint16(selected.length))]
      return this.respond(countResponseCode ? buildStatus(countResponseCode) : count)
    }

    const defaultCode = selected.length > 0 ? RESPONSE_CODES.success : RESPONSE_CODES.noRecords
    const completion = buildStatus(reportResponseCode ?? defaultCode)
    const packets = this.encodeRecords(selected)
    packets.splice(this.script.isCompletionFirst ? -1 : packets.length, 0, completion)
    this.send(packets, request)
  }

  stop(): void {
    clearInterval(this.timer)
  }

  private encodeRecords(records: StoredRecord[]): Packet[] {
    return records.flatMap(({ mealCode, ...fields }): Packet[] => {
      if (mealCode === undefined) return [['2a18', buildMeasurementPacket(fields)]]
      const packets: Packet[] = [
        ['2a18', buildMeasurementPacket({ ...fields, isContextAnnounced: true })],
        ['2a34', buildContextPacket(mealCode, fields.sequenceNumber)],
      ]
      return this.script.isContextFirst ? packets.reverse() : packets
    })
  }

  private respond(packet: Packet): void {
    setTimeout(() => this.transport.notify(...packet), 2 * PACKET_INTERVAL_MS)
  }

  private send(packets: Packet[], request: number[]): void {
    const { interruption, packetIntervalMs = PACKET_INTERVAL_MS } = this.script
    const isInterrupted = String(interruption?.requestBytes ?? request) === String(request)
    const queue = packets.slice(0, isInterrupted ? interruption?.packetCount : undefined)
    this.stop()
    this.timer = setInterval(() => {
      const packet = queue.shift()
      if (packet) return this.transport.notify(...packet)
      this.stop()
      if (isInterrupted && interruption?.kind === 'disconnect') this.transport.disconnect()
    }, packetIntervalMs)
  }
}
