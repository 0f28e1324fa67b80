import type {
  CalendarDate,
  DateRange,
  GlucoseReading,
  Hba1cReading,
  Reading,
} from '@steadyfork/core'
import type { Queryable } from './database'
import { insertRows, selectRows, type Table } from './table'
import { READING_TABLE } from './tables'

// A query on one of these must filter by `type`.
const GLUCOSE_TABLE = READING_TABLE as Table<GlucoseReading>
const HBA1C_TABLE = READING_TABLE as Table<Hba1cReading>

/** Lists the readings whose local date is in the range, oldest first. */
export function listReadings(
  database: Queryable,
  { startDate, endDate }: DateRange,
): Promise<Reading[]> {
  return selectRows(
    database,
    READING_TABLE,
    'WHERE localDate BETWEEN ? AND ? ORDER BY localDate, takenAt, id',
    [startDate, endDate],
  )
}

/** Lists at most `limit` HbA1c readings whose local date is `endDate` or earlier, newest first. */
export function listLatestHba1cReadings(
  database: Queryable,
  endDate: CalendarDate,
  limit: number,
): Promise<Hba1cReading[]> {
  return selectRows(
    database,
    HBA1C_TABLE,
    `WHERE type = 'hba1c' AND localDate <= ? ORDER BY takenAt DESC, rowid DESC LIMIT ?`,
    [endDate, limit],
  )
}

export async function findLastGlucoseReading(database: Queryable): Promise<GlucoseReading | null> {
  const [reading] = await selectRows(
    database,
    GLUCOSE_TABLE,
    `WHERE type = 'glucose' ORDER BY takenAt DESC, rowid DESC LIMIT 1`,
  )
  return reading ?? null
}

export async function saveReadings(database: Queryable, readings: Reading[]): Promise<void> {
  await insertRows(database, READING_TABLE, readings, 'overwrite')
}
