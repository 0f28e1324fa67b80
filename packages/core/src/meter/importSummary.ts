import type { MeterRecord } from './meter'
import type { MeterTime } from './meterTime'
import type { ReceivedRecord } from './RecordAssembler'
import type { ExceededLimit } from './sampleResult'

/** One distinct record of an import, and what became of it. */
export interface ImportEntry {
  record: ReceivedRecord
  outcome: MeterRecord['outcome'] | 'duplicate'
}

export interface ImportSummary {
  newCount: number
  duplicateCount: number
  controlSolutionCount: number
  /** Unreadable and out-of-range records. */
  invalidCount: number
  outOfRangeResults: { meterTime: MeterTime; limit: ExceededLimit }[]
  futureTimes: MeterTime[]
  /** Whether the meter marked the time of a new reading as possibly wrong. */
  hasTimeFault: boolean
  /** The value of the last new reading. */
  lastValueMgdl: number | null
}

/** `anchorSequence` is the meter's `lastSequence` before the import. */
export function summarizeImport(
  entries: ImportEntry[],
  anchorSequence: number | null,
): ImportSummary {
  const listRecords = (outcome: ImportEntry['outcome']) =>
    entries.filter((entry) => entry.outcome === outcome).map((entry) => entry.record)
  const imported = listRecords('imported')
  const duplicates = listRecords('duplicate')
  const outOfRange = listRecords('out_of_range')
  const lastDecoded = imported[imported.length - 1]?.decoded
  // Every import requests the anchor again, so on its own it is not worth reporting.
  const isOnlyAnchor = duplicates.length === 1 && duplicates[0]?.sequenceNumber === anchorSequence

  return {
    newCount: imported.length,
    duplicateCount: isOnlyAnchor ? 0 : duplicates.length,
    controlSolutionCount: listRecords('control_solution').length,
    invalidCount: listRecords('unreadable').length + outOfRange.length,
    outOfRangeResults: outOfRange.flatMap(({ meterTime, exceededLimit }) =>
      exceededLimit ? [{ meterTime, limit: exceededLimit }] : [],
    ),
    futureTimes: listRecords('future').map((record) => record.meterTime),
    hasTimeFault: imported.some((record) => record.hasTimeFault),
    lastValueMgdl: lastDecoded?.outcome === 'valid' ? lastDecoded.valueMgdl : null,
  }
}
