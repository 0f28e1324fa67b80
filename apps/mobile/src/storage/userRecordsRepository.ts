// Operations on all of an account's tables. Call them inside a transaction.
import {
  findMetersWithExtraRecords,
  selectRestorableReadings,
  type MeterRecord,
  selectRestorableShoppingItems,
  type UserRecords,
} from '@steadyfork/core'
import type { Queryable } from './database'
import { LAST_BACKUP_TABLE } from './lastBackupRepository'
import { findProfile } from './profileRepository'
import { IN_JSON_ARRAY, insertRows, selectRows, type Table } from './table'
import {
  FAVOURITE_TABLE,
  METER_RECORD_TABLE,
  METER_TABLE,
  PENDING_SCAN_TABLE,
  PLAN_ENTRY_TABLE,
  PROFILE_TABLE,
  READING_TABLE,
  SCANNED_PRODUCT_TABLE,
  SHOPPING_ITEM_TABLE,
} from './tables'

// Rows are encoded and decoded on the JavaScript thread, which is free between two statements.
const ROWS_PER_STATEMENT = 1000

const USER_TABLES = [
  PROFILE_TABLE,
  READING_TABLE,
  METER_TABLE,
  METER_RECORD_TABLE,
  PLAN_ENTRY_TABLE,
  FAVOURITE_TABLE,
  SHOPPING_ITEM_TABLE,
  SCANNED_PRODUCT_TABLE,
  PENDING_SCAN_TABLE,
  LAST_BACKUP_TABLE,
]

async function selectAllRows<Row>(transaction: Queryable, table: Table<Row>): Promise<Row[]> {
  const rows: Row[] = []
  let page: Row[]
  do {
    page = await selectRows(transaction, table, 'ORDER BY rowid LIMIT ? OFFSET ?', [
      ROWS_PER_STATEMENT,
      rows.length,
    ])
    rows.push(...page)
  } while (page.length === ROWS_PER_STATEMENT)
  return rows
}

async function insertMissingRows<Row>(
  transaction: Queryable,
  table: Table<Row>,
  rows: Row[],
): Promise<number> {
  let insertedCount = 0
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    const batch = rows.slice(index, index + ROWS_PER_STATEMENT)
    insertedCount += await insertRows(transaction, table, batch, 'keep_existing')
  }
  return insertedCount
}

export async function readUserRecords(transaction: Queryable): Promise<UserRecords> {
  const profile = await findProfile(transaction)
  if (!profile) throw new Error('The account database has no profile')

  return {
    profile,
    readings: await selectAllRows(transaction, READING_TABLE),
    meters: await selectAllRows(transaction, METER_TABLE),
    meterRecords: await selectAllRows(transaction, METER_RECORD_TABLE),
    planEntries: await selectAllRows(transaction, PLAN_ENTRY_TABLE),
    favourites: await selectAllRows(transaction, FAVOURITE_TABLE),
    shoppingItems: await selectAllRows(transaction, SHOPPING_ITEM_TABLE),
    scannedProducts: await selectAllRows(transaction, SCANNED_PRODUCT_TABLE),
    pendingScans: await selectAllRows(transaction, PENDING_SCAN_TABLE),
  }
}

/**
 * An import detects a reset of the numbering by an unknown record at `lastSequence`. A record from
 * the other side of the merge could hide that reset, so a meter that gains one is read in full.
 */
async function mergeMeters(
  transaction: Queryable,
  { meters, meterRecords }: UserRecords,
  storedRecords: MeterRecord[],
): Promise<number> {
  await transaction.execute(`UPDATE meters SET lastSequence = NULL WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(findMetersWithExtraRecords(meterRecords, storedRecords)),
  ])
  await insertMissingRows(transaction, METER_RECORD_TABLE, meterRecords)

  const divergedIds = findMetersWithExtraRecords(storedRecords, meterRecords)
  return insertMissingRows(
    transaction,
    METER_TABLE,
    meters.map((meter) =>
      divergedIds.includes(meter.id) ? { ...meter, lastSequence: null } : meter,
    ),
  )
}

/**
 * Inserts the records that conflict with no stored record. Returns their number without the
 * MeterRecords, which the user never sees.
 */
export async function mergeUserRecords(
  transaction: Queryable,
  records: UserRecords,
): Promise<number> {
  const storedMeterRecords = await selectAllRows(transaction, METER_RECORD_TABLE)
  const readings = selectRestorableReadings(records.readings, storedMeterRecords)
  const shoppingItems = selectRestorableShoppingItems(
    records.shoppingItems,
    await selectAllRows(transaction, SHOPPING_ITEM_TABLE),
  )

  const insertedCounts = [
    await insertMissingRows(transaction, PROFILE_TABLE, [records.profile]),
    await insertMissingRows(transaction, READING_TABLE, readings),
    await mergeMeters(transaction, records, storedMeterRecords),
    await insertMissingRows(transaction, PLAN_ENTRY_TABLE, records.planEntries),
    await insertMissingRows(transaction, FAVOURITE_TABLE, records.favourites),
    await insertMissingRows(transaction, SHOPPING_ITEM_TABLE, shoppingItems),
    await insertMissingRows(transaction, SCANNED_PRODUCT_TABLE, records.scannedProducts),
    await insertMissingRows(transaction, PENDING_SCAN_TABLE, records.pendingScans),
  ]
  return insertedCounts.reduce((sum, count) => sum + count)
}

export async function deleteUserRecords(transaction: Queryable): Promise<void> {
  for (const { name } of USER_TABLES) await transaction.execute(`DELETE FROM ${name}`)
  // Recipes restored from a backup are stored as withdrawn, and show what the user ate.
  await transaction.execute("DELETE FROM catalogueItems WHERE kind = 'recipe' AND isWithdrawn")
}
