import type { Product } from '@steadyfork/api-client'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { listShoppingItems } from '../../src/storage/shoppingRepository'
import { createFakeAdapters } from '../fakes/adapters'
import { failWrites, fillField, pressButton, waitUntilGone } from '../support/actions'
import { BARCODE, buildProduct, buildProductNutrition } from '../support/productBuilders'
import { renderApp } from '../support/renderApp'

const PRODUCT_ROUTE = `GET /products/${BARCODE}`

async function openScanner(options?: Parameters<typeof renderApp>[0]) {
  const installation = await renderApp(options)
  await pressButton('Scan a product')
  return installation
}

/** Opens the scanner with a server that holds one product, or none for null. */
function openScannerWithProduct(overrides: Partial<Product> | null = {}) {
  const response = overrides
    ? { status: 200, data: buildProduct(overrides) }
    : { status: 404, data: { code: 'not_found' } }
  return openScanner({
    routes: { [`GET /products/${overrides?.barcode ?? BARCODE}`]: () => response },
  })
}

async function detectBarcode(text = BARCODE, format = 'ean13') {
  fireEvent(await screen.findByTestId('camera'), 'detect', { text, format })
}

describe('the scanner', () => {
  it('opens only the first of several detections', async () => {
    await openScannerWithProduct()
    const { onDetect } = (await screen.findByTestId('camera')).props

    onDetect({ text: BARCODE, format: 'ean13' })
    onDetect({ text: '20012342', format: 'ean8' })

    expect(await screen.findByText('Rolled oats')).toBeOnTheScreen()
  })

  it('stops the camera when the screen loses focus', async () => {
    await openScanner()
    await screen.findByTestId('camera')

    await pressButton('Type barcode')

    await waitFor(() =>
      expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull(),
    )
  })

  it('turns the torch on', async () => {
    await openScanner()

    await pressButton('Turn the torch on')

    await waitFor(() => expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true))
  })

  it('rejects another format, even with 13 digits', async () => {
    await openScanner()

    await detectBarcode(BARCODE, 'other')

    expect(await screen.findByText('Not a food barcode')).toBeOnTheScreen()
  })

  it('says when the camera cannot start', async () => {
    await openScanner()

    fireEvent(await screen.findByTestId('camera'), 'error')

    expect(await screen.findByText('The camera didn’t start')).toBeOnTheScreen()
  })

  it('offers Settings after a refusal, also when the system could ask again', async () => {
    const getPermission = async () => 'undetermined' as const
    const barcodeCamera = {
      ...createFakeAdapters().barcodeCamera,
      getPermission,
      requestPermission: getPermission,
    }
    const { adapters } = await openScanner({ adapters: { barcodeCamera } })
    await pressButton('Continue')
    await screen.findByText('Camera access is off')

    await pressButton('Settings')

    await waitFor(() => expect(adapters.system.openAppSettings).toHaveBeenCalled())
  })

  it('offers to try 12 typed digits as a US barcode', async () => {
    await openScannerWithProduct({ barcode: '0036000291452' })
    await pressButton('Type barcode')
    await fillField('Barcode number', '036000291452')
    await pressButton('Look up')
    await screen.findByText('Not a food barcode')

    await pressButton('Try as a US barcode')

    expect(await screen.findByText('Rolled oats')).toBeOnTheScreen()
  })
})

describe('the result', () => {
  it('shows a null nutrient as not given', async () => {
    await openScannerWithProduct({ per100g: buildProductNutrition({ fibreG: null }) })

    await detectBarcode()

    expect(await screen.findByText('Not given')).toBeOnTheScreen()
  })

  it('labels an estimated grade', async () => {
    await openScannerWithProduct({ grade: undefined })

    await detectBarcode()

    expect(await screen.findByText('Estimate')).toBeOnTheScreen()
  })

  it('scales carbohydrate to the typed portion', async () => {
    await openScannerWithProduct({ per100g: buildProductNutrition({ carbsG: 58 }) })
    await detectBarcode()

    await fillField('Portion size', '45')

    expect(await screen.findByText('26.1 g')).toBeOnTheScreen()
  })

  it('adds the product to the shopping list', async () => {
    const { database } = await openScannerWithProduct()
    await detectBarcode()

    await pressButton('Add to shopping list')

    await waitFor(async () =>
      expect(await listShoppingItems(database)).toMatchObject([{ name: 'Rolled oats' }]),
    )
  })

  it('disables the shopping list button once the product is added', async () => {
    await openScannerWithProduct()
    await detectBarcode()

    await pressButton('Add to shopping list')

    expect(await screen.findByRole('button', { name: 'On your shopping list' })).toBeDisabled()
  })

  it('shows the product when saving it fails', async () => {
    const { database } = await openScannerWithProduct()
    await failWrites(database)

    await detectBarcode()

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen()
    expect(await screen.findByText('Rolled oats')).toBeOnTheScreen()
  })

  it('retries a failed lookup', async () => {
    const handleRequest = jest
      .fn()
      .mockReturnValueOnce({ status: 500 })
      .mockReturnValue({ status: 200, data: buildProduct() })
    await openScanner({ routes: { [PRODUCT_ROUTE]: handleRequest } })
    await detectBarcode()

    await pressButton('Try again')

    expect(await screen.findByText('Rolled oats')).toBeOnTheScreen()
  })

  it('clears a manual entry error when the other value is corrected', async () => {
    await openScannerWithProduct(null)
    await detectBarcode()
    await pressButton('Enter it manually')
    await fillField('Carbohydrate', '6')
    await fillField('Sugars', '20')
    await pressButton('Save')
    await screen.findByText('Sugars can’t be more than carbohydrate')

    await fillField('Carbohydrate', '60')

    await waitUntilGone('Sugars can’t be more than carbohydrate')
  })
})
