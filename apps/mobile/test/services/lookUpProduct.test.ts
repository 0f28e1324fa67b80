import { ApiError, type ApiClient } from '@steadyfork/api-client'
import { lookUpProduct, recordLookup } from '../../src/services/lookUpProduct'
import type { Database } from '../../src/storage/database'
import {
  listPendingScans,
  listScannedProducts,
  saveScannedProduct,
} from '../../src/storage/scanRepository'
import { createTestDatabase } from '../fakes/sqlite'
import { NOW } from '../support/builders'
import { BARCODE, buildProduct, buildScannedProduct } from '../support/productBuilders'

const LATER = '2027-01-14T10:00:00.000Z'

const fetchKnownProduct = async () => buildProduct()
const fetchUnknownProduct = async () => null
const fetchOffline = () => Promise.reject(new ApiError('no_connection'))

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

async function scanBarcode(fetchProduct: ApiClient['fetchProduct'], scannedAt = NOW) {
  const scan = { barcode: BARCODE, scannedAt }
  const lookup = await lookUpProduct(database, { fetchProduct }, scan)
  await recordLookup(database, { scan, lookup })
  return lookup
}

it('saves a barcode once, with the time of its last scan', async () => {
  await scanBarcode(fetchKnownProduct)
  await scanBarcode(fetchKnownProduct, LATER)

  expect(await listScannedProducts(database)).toEqual([buildScannedProduct({ scannedAt: LATER })])
})

it('keeps an offline barcode once, with the time of its first scan', async () => {
  await scanBarcode(fetchOffline)
  await scanBarcode(fetchOffline, LATER)

  expect(await listPendingScans(database)).toEqual([{ barcode: BARCODE, scannedAt: NOW }])
})

it('keeps the barcode when a captive portal answers', async () => {
  await scanBarcode(() => Promise.reject(new ApiError('bad_response')))

  expect(await listPendingScans(database)).toHaveLength(1)
})

it.each([
  ['found', fetchKnownProduct],
  ['not found', fetchUnknownProduct],
])('removes a pending scan whose product is %s', async (_outcome, fetchProduct) => {
  await scanBarcode(fetchOffline)

  await scanBarcode(fetchProduct)

  expect(await listPendingScans(database)).toEqual([])
})

it('returns the earlier result, with its own time, when offline', async () => {
  await scanBarcode(fetchKnownProduct)

  expect(await scanBarcode(fetchOffline, LATER)).toMatchObject({
    earlierProduct: { scannedAt: NOW },
  })
})

it('finds a manual entry that the server does not know', async () => {
  await saveScannedProduct(database, buildScannedProduct({ isManual: true }))

  expect(await scanBarcode(fetchUnknownProduct)).toMatchObject({ product: { isManual: true } })
})

it('replaces a manual entry once the server knows the product', async () => {
  await saveScannedProduct(database, buildScannedProduct({ isManual: true }))

  await scanBarcode(fetchKnownProduct)

  expect(await listScannedProducts(database)).toMatchObject([{ isManual: false }])
})
