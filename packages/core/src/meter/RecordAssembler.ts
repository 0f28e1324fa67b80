import { decodeGlucoseRecord, type DecodedGlucoseRecord } from './decodeGlucoseRecord'
import type { MeterTime } from './meterTime'
import {
  maskSensorStatus,
  parseContext,
  parseMeasurement,
  readSequenceNumber,
  type Measurement,
} from './packets'
import {
  evaluateSample,
  getSensorStatusMask,
  hasTimeFault,
  type ExceededLimit,
} from './sampleResult'

export interface ReceivedRecord {
  /** Null when the packet is too short to hold one. */
  sequenceNumber: number | null
  /** An empty string when it is unreadable. */
  meterTime: MeterTime
  timeOffsetMinutes: number
  decoded: DecodedGlucoseRecord
  exceededLimit: ExceededLimit | null
  hasTimeFault: boolean
  /** True when every earlier record has been delivered, so a later import may start here. */
  isResumePoint: boolean
}

export interface MeterCapabilities {
  /** The Glucose Feature (0x2A51) bits. */
  features: number
  canSendKetoneResults: boolean
}

interface ParsedPacket {
  packet: Uint8Array
  measurement: Measurement
}

/** Joins the measurement and context packets of one transfer, which arrive in either order. */
export class RecordAssembler {
  private readonly pendingMeasurements = new Map<number, ParsedPacket>()
  private readonly pendingContexts = new Map<number, Uint8Array>()
  private readonly sensorStatusMask: number
  private timeOffsetMinutes = 0

  constructor(private readonly capabilities: MeterCapabilities) {
    this.sensorStatusMask = getSensorStatusMask(capabilities.features)
  }

  /** Returns null while the record waits for its announced context. */
  addMeasurement(rawPacket: Uint8Array): ReceivedRecord | null {
    const packet = maskSensorStatus(rawPacket, this.sensorStatusMask)
    const measurement = parseMeasurement(packet, this.timeOffsetMinutes)
    if (!measurement) return this.buildTruncatedRecord(packet)
    this.timeOffsetMinutes = measurement.timeOffsetMinutes

    const context = this.pendingContexts.get(measurement.sequenceNumber)
    this.pendingContexts.delete(measurement.sequenceNumber)
    if (context || !measurement.isContextAnnounced) {
      return this.buildRecord({ packet, measurement }, context)
    }
    this.pendingMeasurements.set(measurement.sequenceNumber, { packet, measurement })
    return null
  }

  /** Returns the record that `packet` completes, if any. A malformed context counts as missing. */
  addContext(packet: Uint8Array): ReceivedRecord | null {
    const context = parseContext(packet)
    if (!context) return null

    const pending = this.pendingMeasurements.get(context.sequenceNumber)
    if (!pending) {
      this.pendingContexts.set(context.sequenceNumber, packet)
      return null
    }
    this.pendingMeasurements.delete(context.sequenceNumber)
    return this.buildRecord(pending, packet)
  }

  /** Returns the records whose context never came. Call it only after a complete transfer. */
  flushPendingRecords(): ReceivedRecord[] {
    const records = [...this.pendingMeasurements.values()].map((pending) =>
      this.buildRecord(pending),
    )
    this.pendingMeasurements.clear()
    if (!this.capabilities.canSendKetoneResults) return records
    return records.map((record) =>
      record.decoded.outcome === 'control_solution'
        ? record
        : { ...record, decoded: { outcome: 'unreadable' }, exceededLimit: null },
    )
  }

  private buildRecord({ packet, measurement }: ParsedPacket, context?: Uint8Array): ReceivedRecord {
    const { sequenceNumber, meterTime, timeOffsetMinutes } = measurement
    const decoded = decodeGlucoseRecord({
      measurement: packet,
      context,
      previousTimeOffsetMinutes: timeOffsetMinutes,
    })
    const result = decoded.outcome === 'out_of_range' ? evaluateSample(measurement) : null
    return {
      sequenceNumber,
      meterTime: meterTime ?? '',
      timeOffsetMinutes,
      decoded,
      exceededLimit: typeof result === 'string' ? result : null,
      hasTimeFault: hasTimeFault(measurement),
      isResumePoint: this.pendingMeasurements.size === 0,
    }
  }

  private buildTruncatedRecord(packet: Uint8Array): ReceivedRecord {
    return {
      sequenceNumber: readSequenceNumber(packet),
      meterTime: '',
      timeOffsetMinutes: this.timeOffsetMinutes,
      decoded: { outcome: 'unreadable' },
      exceededLimit: null,
      hasTimeFault: false,
      isResumePoint: false,
    }
  }
}
