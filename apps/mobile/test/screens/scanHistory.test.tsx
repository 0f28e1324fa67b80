import type { ScannedProduct } from '@steadyfork/core'
import { screen } from '@testing-library/react-native'
import { insertPendingScan, saveScannedProduct } from '../../src/storage/scanRepository'
import { fillField, pressButton, pressControl } from '../support/actions'
import { NOW } from '../support/builders'
import { BARCODE, buildProductNutrition, buildScannedProduct } from '../support/productBuilders'
import { renderApp } from '../support/renderApp'

const OATS = buildScannedProduct({ per100g: buildProductNutrition({ carbsG: 58 }) })
const ALMONDS = buildScannedProduct({
  barcode: '20012342',
  name: 'Almonds',
  per100g: buildProductNutrition({ carbsG: 7 }),
})

/** The phone is offline. */
async function openHistory(products: ScannedProduct[], pendingBarcode?: string) {
  await renderApp({
    async seed(database) {
      for (const product of products) await saveScannedProduct(database, product)
      if (pendingBarcode)
        await insertPendingScan(database, { barcode: pendingBarcode, scannedAt: NOW })
    },
  })
  await pressButton('My scans')
}

const openOats = () => pressButton(/^Rolled oats$/)

it('opens a saved result without a connection', async () => {
  await openHistory([OATS])

  await openOats()

  expect(await screen.findByText('Allergens are not checked.')).toBeOnTheScreen()
  expect(screen.queryByText('Needs connection')).toBeNull()
})

it('saves a removed result again', async () => {
  await openHistory([OATS])
  await openOats()
  await pressButton(/^Saved/)
  await screen.findByText('Removed from My scans')

  await pressButton('Save')

  expect(await screen.findByText('Saved')).toBeOnTheScreen()
})

it('restores a removed product with Undo', async () => {
  await openHistory([OATS])
  await pressButton('Remove Rolled oats')
  await screen.findByText('No scans yet')

  await pressButton('Undo')

  expect(await screen.findByText('Rolled oats')).toBeOnTheScreen()
})

it('removes a pending scan', async () => {
  await openHistory([], BARCODE)

  await pressButton(`Remove ${BARCODE}`)

  expect(await screen.findByText('No scans yet')).toBeOnTheScreen()
})

it('dates the earlier result when a retry fails', async () => {
  await openHistory([{ ...OATS, scannedAt: '2027-01-05T12:00:00.000Z' }], BARCODE)

  await pressButton(/Try again/)

  await screen.findByText('Needs connection')
  expect(screen.getByText('5 Jan')).toBeOnTheScreen()
})

it('edits a manual entry', async () => {
  await openHistory([{ ...OATS, isManual: true }])
  await openOats()
  await pressButton('Edit the values')
  await fillField('Carbohydrate', '61')

  await pressButton('Save')

  expect(await screen.findByText('61 g carbs / 100 g')).toBeOnTheScreen()
})

it('compares the two selected products', async () => {
  await openHistory([OATS, ALMONDS, buildScannedProduct({ barcode: '20012359', name: 'Rice' })])
  await pressButton('Compare')
  await pressControl('checkbox', /Rolled oats/)
  await pressControl('checkbox', /Almonds/)

  await pressButton('Compare')

  expect(await screen.findByText('Almonds: 51 g less carbohydrate per 100 g.')).toBeOnTheScreen()
})

it('preselects both products when the history holds only two', async () => {
  await openHistory([OATS, ALMONDS])

  await pressButton('Compare')

  expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(2)
})
