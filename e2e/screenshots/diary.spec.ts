import { captureScreen } from '../support/captureScreen'
import { expect, test } from '../support/test'

test('an empty diary', async ({ app }) => {
  await app.startAsNewUser({ unit: 'mmol/L' })
  await app.openTab('Diary')
  await expect(app.getByRole('button', 'Connect a meter')).toBeVisible()
  await captureScreen(app, 'diary-empty')

  await app.pressButton(/^HbA1c/)
  await captureScreen(app, 'hba1c-history-empty')
  await app.pressButton('Add HbA1c result')
  await app.fillField('HbA1c value', '7.2')
  await captureScreen(app, 'reading-hba1c')
  await app.pressButton('Save')
  await expect(app.getByText('All results')).toBeVisible()
  await app.pressButton('Back')
  await app.pressButton('Filter')
  await captureScreen(app, 'diary-filter')
  await app.getByRole('radio', 'Fasting').click()
  await expect(app.getByRole('button', 'Show all readings')).toBeVisible()
  await captureScreen(app, 'diary-no-match')
})

test('a first reading', async ({ app }) => {
  await app.startAsNewUser({ unit: 'mmol/L' })
  await app.pressButton('Add reading')
  await captureScreen(app, 'reading-new')
  await app.fillField('Glucose value', '40')
  await app.pickDateOrTime('Time', '09:00')
  await captureScreen(app, 'reading-invalid')

  await app.fillField('Glucose value', '12.4')
  await app.pickDateOrTime('Date', '2027-01-12')
  await app.pressButton('Save')
  await expect(app.getByText(/^Last reading/)).toBeVisible()
  await captureScreen(app, 'home-high-reading')
})

test('the chart', async ({ app }) => {
  await app.startAsNewUser()
  await app.loadSampleData()
  await app.openTab('Diary')
  await expect(app.getByRole('img', /^Glucose chart/)).toBeVisible()
  await captureScreen(app, 'diary')

  await app.getByRole('radio', '90 days').click()
  await app.getByRole('img', /last 90 days/).click({ position: { x: 250, y: 10 } })
  await app.pressButton('Mean by context')
  await captureScreen(app, 'diary-90-days')

  await app.pressButton(/^HbA1c 6\.8/)
  await captureScreen(app, 'hba1c-history')
})

test('readings beside meals', async ({ app }) => {
  await app.startAsNewUser()
  await app.loadSampleData()
  await app.openTab('Diary')
  await app.getByRole('heading', 'Yesterday').evaluate((heading) => heading.scrollIntoView())
  await captureScreen(app, 'diary-list')

  await app
    .getByRole('button', /^After meal.* carbs/)
    .first()
    .click()
  await expect(app.getByRole('heading', 'Which meal did you eat?')).toBeVisible()
  await captureScreen(app, 'reading-edit')
  await app.pressButton('Back')

  await app.openTab('Home')
  await app.pressButton('Add reading')
  await app.fillField('Glucose value', '152')
  await app.pickOption('Context', 'After meal')
  await app.getByRole('radio', /Breakfast ·/).click()
  await app.pressButton('Save')
  await app.pressButton(/^Breakfast/)
  await app.getByText('Your readings after this meal').scrollIntoViewIfNeeded()
  await captureScreen(app, 'recipe-readings')
})
