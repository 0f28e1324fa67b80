import { captureScreen } from '../support/captureScreen'
import { API_URL } from '../support/ports'
import { openHistoryFromResult, openScanner, scanAnother, showBarcode } from '../support/scanner'
import { stallRequests } from '../support/stallRequests'
import { expect, test } from '../support/test'

test.beforeEach(({ app }) => app.startAsNewUser())

test('scanner', async ({ app }) => {
  await captureScreen(app, 'scan-shortcuts')
  await app.pressButton('My scans')
  await captureScreen(app, 'scan-history-empty')
  await app.pressButton('Scan a product')
  await captureScreen(app, 'scanner-asking')
  await app.pressButton('Continue')
  await captureScreen(app, 'scanner')
  await showBarcode(app, 'https://example.com', 'other')
  await captureScreen(app, 'scanner-not-food')
  await app.page.evaluate(() => window.postMessage({ isCameraError: true }))
  await expect(app.getByText('The camera didn’t start')).toBeVisible()
  await captureScreen(app, 'scanner-failed')
  await app.pressButton('Back')
  await app.setSwitch('cameraPermission', 'denied')
  await app.pressButton('Scan a product')
  await captureScreen(app, 'scanner-denied')
  await app.pressButton('Type barcode')
  await app.fillField('Barcode number', '036000291452')
  await app.pressButton('Look up')
  await captureScreen(app, 'barcode-entry')
})

test('product results', async ({ app }) => {
  await openScanner(app)
  await showBarcode(app, '3017620422003')
  await expect(app.getByRole('heading', 'Hazelnut spread')).toBeVisible()
  await captureScreen(app, 'product')
  await scanAnother(app, '2000000000206')
  await app.getByText('Allergens are not checked.').scrollIntoViewIfNeeded()
  await captureScreen(app, 'product-portion')
  await scanAnother(app, '2000000000220')
  await expect(app.getByText('No grade')).toBeVisible()
  await captureScreen(app, 'product-no-grade')
  await scanAnother(app, '2000000009995')
  await expect(app.getByText('Product not found')).toBeVisible()
  await captureScreen(app, 'product-not-found')

  await app.pressButton('Enter it manually')
  await app.fillField('Product name', 'Bakery oat biscuits')
  await app.fillField('Fat', '1')
  await app.fillField('Saturates', '4')
  await app.pressButton('Save')
  await captureScreen(app, 'product-form')
  const values = { Fat: '9', Carbohydrate: '60', Sugars: '18', Fibre: '3', Protein: '6', Salt: '1' }
  for (const [label, value] of Object.entries(values)) await app.fillField(label, value)
  await app.pressButton('Save')
  await captureScreen(app, 'product-estimate')
})

test('product loading', async ({ app }) => {
  await stallRequests(app, `${API_URL}/products/*`)
  await openScanner(app)
  await showBarcode(app, '3017620422003')
  await captureScreen(app, 'product-loading')
})

test('product server error', async ({ app }) => {
  await app.page.route(`${API_URL}/products/*`, (route) =>
    route.fulfill({ status: 502, body: '<h1>Bad Gateway</h1>' }),
  )
  await openScanner(app)
  await showBarcode(app, '3017620422003')
  await expect(app.getByText('We couldn’t look this up')).toBeVisible()
  await captureScreen(app, 'product-server-error')
})

test('scan history', async ({ app }) => {
  await openScanner(app)
  await showBarcode(app, '2000000000015')
  for (const barcode of ['2000000000060', '2000000000114', '2000000000220', '2000000000091']) {
    await scanAnother(app, barcode)
  }
  await expect(app.getByRole('heading', /as prepared/)).toBeVisible()
  await captureScreen(app, 'product-prepared')
  await app.goOffline()
  await scanAnother(app, '2000000000015')
  await captureScreen(app, 'product-offline-earlier')
  await scanAnother(app, '3017620422003')
  await captureScreen(app, 'product-offline')

  await openHistoryFromResult(app)
  await captureScreen(app, 'scan-history')
  await app.pressButton('Compare')
  await app.getByRole('checkbox', /Honey nut granola/).click()
  await app.getByRole('checkbox', /Rolled oats/).click()
  await captureScreen(app, 'scan-history-selecting')
  await app.pressButton('Compare')
  await captureScreen(app, 'product-comparison')
})
