import { z } from 'zod'

export const meterSchema = z.object({
  /** Derived from the manufacturer, model and serial number. */
  id: z.string().min(1),
  name: z.string(),
  bleAddress: z.string(),
  /** Null until the first import, since 0 is a valid sequence number. */
  lastSequence: z.int().nullable(),
  pairedAt: z.iso.datetime(),
  lastSyncedAt: z.iso.datetime().nullable(),
})

/** One record received from a meter, imported or not. It outlives an edited or deleted reading. */
export const meterRecordSchema = z.object({
  meterId: z.string().min(1),
  sequenceNumber: z.int(),
  /** The meter's time without a zone, or an empty string when it is unreadable. */
  meterTime: z.string(),
  outcome: z.enum(['imported', 'control_solution', 'unreadable', 'out_of_range', 'future']),
})

export type Meter = z.infer<typeof meterSchema>
export type MeterRecord = z.infer<typeof meterRecordSchema>

/** The id of the reading that a record yields, which is the same on every phone. */
export function buildMeterReadingId({
  meterId,
  sequenceNumber,
  meterTime,
}: Omit<MeterRecord, 'outcome'>): string {
  return `${meterId}/${sequenceNumber}/${meterTime}`
}
