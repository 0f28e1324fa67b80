import {
  encodeControlPointRequest,
  parseControlPointResponse,
  RecordAssembler,
  type ControlPointRequest,
  type ControlPointResponse,
  type MeterCapabilities,
  type ReceivedRecord,
} from '@steadyfork/core'
import { MeterError, type RecordRequest, type TransferScope } from '../../meterClient'
import type { GattLink } from './GattLink'
import { retryOperation } from './retryOperation'

const INACTIVITY_TIMEOUT_MS = 30_000
/** The silence that ends the records of a meter that sends no completion. */
const STREAM_END_TIMEOUT_MS = 3_000
/** Each characteristic has its own event stream, so the completion can overtake a record. */
const LATE_PACKET_DELAY_MS = 200

/** One run of the record access procedures: count, then report. */
export class RecordTransfer {
  private readonly assembler: RecordAssembler
  private isReportRequested = false
  private hasUnsolicitedRecords = false

  constructor(
    private readonly link: GattLink,
    capabilities: MeterCapabilities,
    private readonly request: RecordRequest,
  ) {
    this.assembler = new RecordAssembler(capabilities)
  }

  async run(): Promise<TransferScope> {
    try {
      const scope = await this.receiveRecords()
      await this.link.pause(LATE_PACKET_DELAY_MS)
      await this.processNotifications('report')
      await this.deliverRecords(this.assembler.flushPendingRecords())
      return scope
    } catch (error) {
      if (this.isReportRequested) {
        await this.link.writeBeforeClosing(encodeControlPointRequest({ procedure: 'abort' }))
      }
      throw error
    }
  }

  private async receiveRecords(): Promise<TransferScope> {
    const { fromSequence, onExpectedCount } = this.request
    const countResponse = await this.sendRequest({ procedure: 'count', fromSequence })
    if (countResponse?.recordCount !== undefined) onExpectedCount(countResponse.recordCount)

    // TRUE METRIX AIR sends its history on subscription, and may serve no procedure at all.
    if (this.hasUnsolicitedRecords && (!countResponse || countResponse.status === 'failure')) {
      if (countResponse) await this.receiveResponse('report')
      return 'unsolicited'
    }
    if (!countResponse) throw new MeterError('timeout')

    let response = await this.sendReportRequest(fromSequence)
    const isFilterRefused = response.status === 'filter_refused' && fromSequence !== null
    if (isFilterRefused) response = await this.sendReportRequest(null)
    if (response.status !== 'success') throw new MeterError('transfer_failed')
    return isFilterRefused || fromSequence === null ? 'all' : 'requested_range'
  }

  private async sendReportRequest(fromSequence: number | null): Promise<ControlPointResponse> {
    this.isReportRequested = true
    const response = await this.sendRequest({ procedure: 'report', fromSequence })
    if (!response) throw new MeterError('timeout')
    return response
  }

  private async sendRequest(request: ControlPointRequest): Promise<ControlPointResponse | null> {
    const { link } = this
    try {
      await retryOperation(link, async () => {
        await link.subscribe()
        await link.writeControlPoint(encodeControlPointRequest(request))
      })
    } catch (error) {
      // Records that have arrived are stored first. A failed link then throws its error again.
      if (!link.hasNotifications()) throw error
    }
    return this.receiveResponse(request.procedure)
  }

  /** Delivers records until the response to `procedure` arrives. Returns null on silence. */
  private async receiveResponse(
    procedure: ControlPointRequest['procedure'],
  ): Promise<ControlPointResponse | null> {
    while (await this.link.waitForNotifications(this.getTimeoutMs())) {
      const response = await this.processNotifications(procedure)
      if (response) return response
    }
    return null
  }

  private getTimeoutMs(): number {
    const isStreaming = this.hasUnsolicitedRecords && !this.isReportRequested
    return isStreaming ? STREAM_END_TIMEOUT_MS : INACTIVITY_TIMEOUT_MS
  }

  private async processNotifications(
    procedure: ControlPointRequest['procedure'],
  ): Promise<ControlPointResponse | null> {
    let response: ControlPointResponse | null = null
    const records: (ReceivedRecord | null)[] = []
    for (const { name, packet } of this.link.takeNotifications()) {
      if (name === 'controlPoint') {
        response ??= parseControlPointResponse(packet, procedure)
      } else if (name === 'context') {
        records.push(this.assembler.addContext(packet))
      } else {
        this.hasUnsolicitedRecords ||= !this.isReportRequested
        records.push(this.assembler.addMeasurement(packet))
      }
    }
    await this.deliverRecords(records.filter((record) => record !== null))
    return response
  }

  private async deliverRecords(records: ReceivedRecord[]): Promise<void> {
    if (records.length === 0) return
    // An unsolicited record says nothing about the ones before it: it may be only the newest.
    await this.request.onRecords(
      this.isReportRequested
        ? records
        : records.map((record) => ({ ...record, isResumePoint: false })),
    )
  }
}
