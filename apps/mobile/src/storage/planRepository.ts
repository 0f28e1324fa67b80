import type { DateRange, PlanEntry } from '@steadyfork/core'
import type { Queryable } from './database'
import { IN_JSON_ARRAY, insertRows, selectRows, type ConflictPolicy } from './table'
import { PLAN_ENTRY_TABLE } from './tables'

export function listPlanEntries(
  database: Queryable,
  { startDate, endDate }: DateRange,
): Promise<PlanEntry[]> {
  return selectRows(database, PLAN_ENTRY_TABLE, 'WHERE date BETWEEN ? AND ? ORDER BY date, slot', [
    startDate,
    endDate,
  ])
}

/** `policy` decides what happens when an entry's slot is occupied. */
export async function insertPlanEntries(
  database: Queryable,
  entries: PlanEntry[],
  policy: ConflictPolicy,
): Promise<void> {
  await insertRows(database, PLAN_ENTRY_TABLE, entries, policy)
}

export async function deletePlanEntries(database: Queryable, entries: PlanEntry[]): Promise<void> {
  await database.execute(`DELETE FROM planEntries WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(entries.map((entry) => entry.id)),
  ])
}
