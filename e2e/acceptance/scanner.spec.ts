import { openHistoryFromResult, openScanner, scanAnother, showBarcode } from '../support/scanner'
import { expect, test } from '../support/test'

test.beforeEach(({ app }) => app.startAsNewUser())

test('Acceptance check 7: a scanned food shows its grade and values, and is saved', async ({
  app,
}) => {
  await app.pressButton('Scan a product')
  await app.pressButton('Continue')

  await showBarcode(app, '3017620422003')

  await expect(app.getByRole('img', 'Grade E')).toBeVisible()
  await expect(app.getByRole('heading', 'Per 100 g')).toBeVisible()
  await expect(app.getByText('56.3 g')).toBeVisible()
  await openHistoryFromResult(app)
  await expect(app.getByText('Hazelnut spread')).toBeVisible()
})

test('Acceptance check 8: with the camera denied, a typed barcode works', async ({ app }) => {
  await app.setSwitch('cameraPermission', 'denied')
  await app.pressButton('Scan a product')
  await expect(app.getByText(/uses the camera only to read barcodes/)).toBeVisible()

  await app.pressButton('Type barcode')
  await app.fillField('Barcode number', '2001-2342')
  await app.pressButton('Look up')

  await expect(app.getByRole('heading', 'Whole almonds')).toBeVisible()
})

test('Acceptance check 11: scanning in airplane mode shows "Needs connection"', async ({ app }) => {
  await app.goOffline()
  await openScanner(app)

  await showBarcode(app, '2000000000015')

  await expect(app.getByRole('heading', 'Needs connection')).toBeVisible()
})

test('an offline scan survives a restart and is retried from the history', async ({ app }) => {
  await app.goOffline()
  await openScanner(app)
  await showBarcode(app, '2000000000015')
  await expect(app.getByText('Needs connection')).toBeVisible()
  await app.goOnline()
  await app.page.reload()

  await app.pressButton('My scans')
  await app.pressButton(/^2000000000015.*Try again$/)

  await expect(app.getByRole('img', 'Grade A')).toBeVisible()
})

test('a 12-digit camera result finds the 13-digit product', async ({ app }) => {
  await openScanner(app)

  await showBarcode(app, '036000291452', 'upc_a')

  await expect(app.getByRole('heading', 'Wholegrain crackers')).toBeVisible()
})

test('the camera starts on return from Settings with the permission granted', async ({ app }) => {
  await app.setSwitch('cameraPermission', 'denied')
  await app.pressButton('Scan a product')
  await expect(app.getByRole('heading', 'Camera access is off')).toBeVisible()
  await app.pressButton('Settings')

  await app.setSwitch('cameraPermission', 'granted')
  await app.returnToForeground()

  await expect(app.page.getByTestId('camera')).toBeVisible()
})

test('the scanner opens from the plan', async ({ app }) => {
  await app.openTab('Plan')

  await app.pressButton(/^Scan/)

  await expect(app.getByRole('button', 'Type barcode')).toBeVisible()
})

test('a manual entry is found on the next scan of its barcode', async ({ app }) => {
  await openScanner(app)
  await showBarcode(app, '2000000009995')
  await app.pressButton('Enter it manually')
  await app.fillField('Product name', 'Oat biscuits')
  await app.fillField('Carbohydrate', '60')
  await app.pressButton('Save')

  await scanAnother(app, '2000000009995')

  await expect(app.getByRole('heading', 'Oat biscuits')).toBeVisible()
})
