import type { PendingScan, ScannedProduct } from '@steadyfork/core'
import type { Queryable } from './database'
import { insertRows, selectRows } from './table'
import { PENDING_SCAN_TABLE, SCANNED_PRODUCT_TABLE } from './tables'

const NEWEST_FIRST = 'ORDER BY scannedAt DESC, rowid DESC'

export function listScannedProducts(database: Queryable): Promise<ScannedProduct[]> {
  return selectRows(database, SCANNED_PRODUCT_TABLE, NEWEST_FIRST)
}

export async function findScannedProduct(
  database: Queryable,
  barcode: string,
): Promise<ScannedProduct | null> {
  const products = await selectRows(database, SCANNED_PRODUCT_TABLE, 'WHERE barcode = ?', [barcode])
  return products[0] ?? null
}

export async function saveScannedProduct(
  database: Queryable,
  product: ScannedProduct,
): Promise<void> {
  await insertRows(database, SCANNED_PRODUCT_TABLE, [product], 'overwrite')
}

export async function deleteScannedProduct(database: Queryable, barcode: string): Promise<void> {
  await database.execute('DELETE FROM scannedProducts WHERE barcode = ?', [barcode])
}

export function listPendingScans(database: Queryable): Promise<PendingScan[]> {
  return selectRows(database, PENDING_SCAN_TABLE, NEWEST_FIRST)
}

/** A failed retry keeps the time of the first scan. */
export async function insertPendingScan(database: Queryable, scan: PendingScan): Promise<void> {
  await insertRows(database, PENDING_SCAN_TABLE, [scan], 'keep_existing')
}

export async function deletePendingScan(database: Queryable, barcode: string): Promise<void> {
  await database.execute('DELETE FROM pendingScans WHERE barcode = ?', [barcode])
}
