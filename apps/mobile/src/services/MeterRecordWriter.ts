import {
  buildMeterReadingId,
  convertNewRecord,
  type GlucoseReading,
  type ImportEntry,
  type Meter,
  type MeterRecord,
  type PhoneClock,
  type ReceivedRecord,
  type SequenceTracker,
} from '@steadyfork/core'
import type { Database, Queryable } from '../storage/database'
import { insertMeterRecords, listMeterRecords, saveMeter } from '../storage/meterRepository'

/** Stores the records of one import, and lists what became of each. */
export class MeterRecordWriter {
  /** A record that the meter sends twice during the import has one entry. */
  readonly entries: ImportEntry[] = []
  private readonly outcomesById = new Map<string, ImportEntry['outcome']>()

  constructor(
    private readonly database: Database,
    private readonly meter: Meter,
  ) {}

  /** Stores the new `records`, and advances `lastSequence` in the same transaction. */
  saveRecords(records: ReceivedRecord[], tracker: SequenceTracker, clock: PhoneClock) {
    return this.database.runTransaction(async (transaction) => {
      const meterId = this.meter.id
      const storedIds = await this.findStoredIds(transaction, records)
      const newRecords: MeterRecord[] = []
      const newReadings: GlucoseReading[] = []

      for (const record of records) {
        const { sequenceNumber, meterTime } = record
        if (sequenceNumber === null) {
          this.entries.push({ record, outcome: 'unreadable' })
          continue
        }
        const id = buildMeterReadingId({ meterId, sequenceNumber, meterTime })
        if (!this.outcomesById.has(id)) {
          const conversion = storedIds.has(id) ? null : convertNewRecord(meterId, record, clock)
          if (conversion) {
            newRecords.push({ meterId, sequenceNumber, meterTime, outcome: conversion.outcome })
          }
          if (conversion?.reading) newReadings.push(conversion.reading)
          this.addEntry(id, { record, outcome: conversion?.outcome ?? 'duplicate' })
        }
        tracker.addRecord(record, this.outcomesById.get(id) === 'duplicate')
      }

      await insertMeterRecords(transaction, newRecords, newReadings)
      await saveMeter(transaction, { ...this.meter, lastSequence: tracker.getResumeSequence() })
    })
  }

  private addEntry(id: string, entry: ImportEntry): void {
    this.outcomesById.set(id, entry.outcome)
    this.entries.push(entry)
  }

  private async findStoredIds(transaction: Queryable, records: ReceivedRecord[]) {
    const sequenceNumbers = records.flatMap((record) => record.sequenceNumber ?? [])
    const storedRecords = await listMeterRecords(transaction, this.meter.id, sequenceNumbers)
    return new Set(storedRecords.map(buildMeterReadingId))
  }
}
