import { ApiError, type ApiClient } from '@steadyfork/api-client'
import { convertToScannedProduct, type PendingScan, type ScannedProduct } from '@steadyfork/core'
import type { Database } from '../storage/database'
import {
  deletePendingScan,
  findScannedProduct,
  insertPendingScan,
  saveScannedProduct,
} from '../storage/scanRepository'

export type ProductLookup =
  | { status: 'found'; product: ScannedProduct }
  | { status: 'not_found' }
  | { status: 'failed'; error: ApiError; earlierProduct: ScannedProduct | null }

/** Asks the server, and falls back on the user's manual entry. It writes nothing. */
export async function lookUpProduct(
  database: Database,
  apiClient: Pick<ApiClient, 'fetchProduct'>,
  { barcode, scannedAt }: PendingScan,
): Promise<ProductLookup> {
  const earlierProduct = await findScannedProduct(database, barcode)
  try {
    const product = await apiClient.fetchProduct(barcode)
    if (product) return { status: 'found', product: convertToScannedProduct(product, scannedAt) }
  } catch (error) {
    if (error instanceof ApiError) return { status: 'failed', error, earlierProduct }
    throw error
  }
  return earlierProduct?.isManual
    ? { status: 'found', product: { ...earlierProduct, scannedAt } }
    : { status: 'not_found' }
}

/** Saves a found product to the history. The scan stays pending only if its lookup failed. */
export function recordLookup(
  database: Database,
  { scan, lookup }: { scan: PendingScan; lookup: ProductLookup },
): Promise<void> {
  if (lookup.status === 'failed') return insertPendingScan(database, scan)

  return database.runTransaction(async (transaction) => {
    await deletePendingScan(transaction, scan.barcode)
    if (lookup.status === 'found') await saveScannedProduct(transaction, lookup.product)
  })
}
