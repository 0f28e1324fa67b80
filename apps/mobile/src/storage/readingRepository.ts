import {
  getReadingDate,
  type CalendarDate,
  type DateRange,
  type GlucoseReading,
  type Hba1cReading,
  type Reading,
  type ReadingContext,
} from '@steadyfork/core'
import type { Queryable } from './database'
import { insertRows, selectRows, type Table } from './table'
import { READING_TABLE } from './tables'

// A query on one of these must select rows of that type only.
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

export const READING_PAGE_SIZE = 60

/** Lists the next READING_PAGE_SIZE readings after `cursor`, from the newest to the oldest. */
export function listReadingPage(
  database: Queryable,
  context: ReadingContext | null,
  cursor: Reading | null,
): Promise<Reading[]> {
  const cursorCondition = cursor ? 'AND (localDate, takenAt, id) < (?, ?, ?)' : ''
  const cursorValues = cursor ? [getReadingDate(cursor), cursor.takenAt, cursor.id] : []
  return selectRows(
    database,
    READING_TABLE,
    `WHERE (? IS NULL OR context = ?) ${cursorCondition}
     ORDER BY localDate DESC, takenAt DESC, id DESC LIMIT ${READING_PAGE_SIZE}`,
    [context, context, ...cursorValues],
  )
}

/** Lists every HbA1c reading, newest first. */
export function listHba1cReadings(database: Queryable): Promise<Hba1cReading[]> {
  return selectRows(database, HBA1C_TABLE, `WHERE type = 'hba1c' ORDER BY takenAt DESC, rowid DESC`)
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

/** Lists the glucose readings that are linked to the recipe, newest first. */
export function listRecipeReadings(
  database: Queryable,
  recipeId: string,
): Promise<GlucoseReading[]> {
  return selectRows(
    database,
    GLUCOSE_TABLE,
    `WHERE meal IS NOT NULL AND meal ->> 'recipeId' = ? ORDER BY takenAt DESC`,
    [recipeId],
  )
}

export async function findReading(database: Queryable, id: string): Promise<Reading | null> {
  const [reading] = await selectRows(database, READING_TABLE, 'WHERE id = ?', [id])
  return reading ?? null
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

export async function deleteReading(database: Queryable, id: string): Promise<void> {
  await database.execute('DELETE FROM readings WHERE id = ?', [id])
}
