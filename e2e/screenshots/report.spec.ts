import { captureScreen } from '../support/captureScreen'
import { expect, test } from '../support/test'

test('the export', async ({ app }) => {
  await app.startAsNewUser()
  await app.loadSampleData()
  await app.openTab('Diary')
  await app.pressButton('PDF')
  await app.getByRole('switch', 'Include notes').click()
  await expect(app.getByRole('button', 'Preview PDF')).toBeEnabled()
  await expect(app.getByText(/^\d+ readings$/)).toBeVisible()
  await captureScreen(app, 'report-export')

  await app.pressButton('Preview PDF')
  await expect(app.page.frameLocator('iframe').getByRole('heading', { level: 1 })).toBeVisible()
  await captureScreen(app, 'report-preview')

  await app.pressButton('Back')
  await app.getByRole('radio', 'Custom').click()
  await captureScreen(app, 'report-custom')

  await app.pickDateOrTime('To', '2026-03-01')
  await expect(app.getByText('No readings in this period')).toBeVisible()
  await captureScreen(app, 'report-empty')
})
