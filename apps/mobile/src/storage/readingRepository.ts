import type { DateRange, Reading } from '@steadyfork/core'
import type { Queryable } from './database'
import { insertRows, selectRows } from './table'
import { READING_TABLE } from './tables'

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

export async function saveReadings(database: Queryable, readings: Reading[]): Promise<void> {
  await insertRows(database, READING_TABLE, readings, 'overwrite')
}
