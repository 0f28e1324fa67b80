import type { GlucoseReading, Meter, MeterRecord } from '@steadyfork/core'
import type { Queryable } from './database'
import { IN_JSON_ARRAY, insertRows, selectRows } from './table'
import { METER_RECORD_TABLE, METER_TABLE, READING_TABLE } from './tables'

export function listMeters(database: Queryable): Promise<Meter[]> {
  return selectRows(database, METER_TABLE, 'ORDER BY pairedAt, id')
}

export async function findMeter(database: Queryable, id: string): Promise<Meter | null> {
  const [meter] = await selectRows(database, METER_TABLE, 'WHERE id = ?', [id])
  return meter ?? null
}

export async function saveMeter(database: Queryable, meter: Meter): Promise<void> {
  await insertRows(database, METER_TABLE, [meter], 'overwrite')
}

/** Keeps the meter's readings, and the records that identify duplicates after a new pairing. */
export async function deleteMeter(database: Queryable, id: string): Promise<void> {
  await database.execute('DELETE FROM meters WHERE id = ?', [id])
}

export function listMeterRecords(
  database: Queryable,
  meterId: string,
  sequenceNumbers: number[],
): Promise<MeterRecord[]> {
  return selectRows(
    database,
    METER_RECORD_TABLE,
    `WHERE meterId = ? AND sequenceNumber ${IN_JSON_ARRAY}`,
    [meterId, JSON.stringify(sequenceNumbers)],
  )
}

export async function insertMeterRecords(
  database: Queryable,
  records: MeterRecord[],
  readings: GlucoseReading[],
): Promise<void> {
  await insertRows(database, METER_RECORD_TABLE, records, 'keep_existing')
  await insertRows(database, READING_TABLE, readings, 'keep_existing')
}
