import { expect } from '@playwright/test'
import type { App } from './App'

/** Opens the scanner from Home, with the camera permission already granted. */
export async function openScanner(app: App): Promise<void> {
  await app.setSwitch('cameraPermission', 'granted')
  await app.pressButton('Scan a product')
}

export async function showBarcode(app: App, text: string, format = 'ean13'): Promise<void> {
  await expect(app.page.getByTestId('camera')).toBeVisible()
  await app.page.evaluate((barcode) => window.postMessage({ barcode }), { text, format })
}

export async function scanAnother(app: App, barcode: string): Promise<void> {
  await app.pressButton('Scan another')
  await showBarcode(app, barcode)
}

/** Goes from a result, through the scanner and Home, to the history. */
export async function openHistoryFromResult(app: App): Promise<void> {
  await app.pressButton('Scan another')
  await expect(app.getByRole('heading', 'Scan a product')).toBeVisible()
  await app.pressButton('Back')
  await app.pressButton('My scans')
}
