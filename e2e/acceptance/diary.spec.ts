import type { App } from '../support/App'
import { expect, test } from '../support/test'

const IN_RANGE_COLOR = 'rgb(27, 115, 82)'
const SUMMARY_IN_RANGE_COLOR = 'rgb(125, 211, 170)'

async function addGlucoseReading(app: App, valueText: string, context: string) {
  await app.pressButton('Add reading')
  await app.fillField('Glucose value', valueText)
  await app.pickOption('Context', context)
  await app.pressButton('Save')
  await expect(app.getByRole('button', 'Save')).toBeHidden()
}

test('Acceptance check 2: a fasting reading of 126 shows in range in the diary and on Home', async ({
  app,
}) => {
  await app.startAsNewUser()
  await app.openTab('Diary')

  await addGlucoseReading(app, '126', 'Fasting')

  const row = app.getByRole('button', /^Fasting, 126\smg\/dL, In range/)
  await expect(row.getByText('In range')).toHaveCSS('color', IN_RANGE_COLOR)
  await app.openTab('Home')
  await expect(app.getByText('Today · 7:30 · Fasting')).toBeVisible()
  await expect(app.getByText('126')).toBeVisible()
  await expect(app.getByText('In range').locator('..')).toHaveCSS(
    'background-color',
    SUMMARY_IN_RANGE_COLOR,
  )
})

test('Acceptance check 3: 40 mmol/L names the allowed range and keeps Save disabled', async ({
  app,
}) => {
  await app.startAsNewUser({ unit: 'mmol/L' })
  await app.pressButton('Add reading')

  await app.fillField('Glucose value', '40')

  await expect(app.page.getByRole('alert')).toHaveText('Enter a value in the range 1.1–33.3')
  await expect(app.getByRole('button', 'Save')).toBeDisabled()
})

test('Acceptance check 4: an HbA1c dated yesterday heads the diary with its date', async ({
  app,
}) => {
  await app.startAsNewUser()
  await app.openTab('Diary')
  await app.pressButton('Add reading')

  await app.getByRole('radio', 'HbA1c').click()
  await app.fillField('HbA1c value', '7.2')
  await app.pickDateOrTime('Date', '2027-01-12')
  await app.pressButton('Save')

  await expect(app.getByText('HbA1c 7.2 %')).toBeVisible()
  await expect(app.getByText('55 mmol/mol · 12 January')).toBeVisible()
})

test('Acceptance check 11: the diary loads after a restart without a connection', async ({
  app,
}) => {
  await app.startAsNewUser()
  await app.goOffline()
  await addGlucoseReading(app, '126', 'Fasting')

  await app.page.reload()
  await app.openTab('Diary')

  await expect(app.getByRole('button', /^Fasting, 126/)).toBeVisible()
  await expect(app.getByRole('img', /One reading of 126/)).toBeVisible()
})

test('a reading from Home takes two taps and its digits', async ({ app }) => {
  await app.startAsNewUser()

  await app.pressButton('Add reading')
  await expect(app.getByRole('textbox', 'Glucose value')).toBeFocused()
  await app.page.keyboard.type('104')
  await app.pressButton('Save')

  await expect(app.getByText('104')).toBeVisible()
})

test('an empty form that was left open takes the time of the user’s return', async ({ app }) => {
  await app.startAsNewUser()
  await app.pressButton('Add reading')
  await expect(app.getByRole('textbox', 'Glucose value')).toBeFocused()

  await app.setSwitch('fixedTime', '2027-01-14T22:40:00.000Z')
  await app.returnToForeground()
  await app.fillField('Glucose value', '104')
  await app.pressButton('Save')

  await expect(app.getByText('Today · 22:40 · Bedtime')).toBeVisible()
})

test('touching the chart shows the nearest reading', async ({ app }) => {
  await app.startAsNewUser()
  await addGlucoseReading(app, '65', 'Fasting')
  await addGlucoseReading(app, '240', 'Other')
  await app.openTab('Diary')

  await app.getByRole('img', /^Glucose chart/).click({ position: { x: 280, y: 10 } })

  await expect(app.getByRole('button', /^Today, 240\smg\/dL, High/)).toBeVisible()
})

test('scrolling loads the history back to its oldest reading', async ({ app }) => {
  await app.startAsNewUser()
  await app.loadSampleData()
  await app.openTab('Diary')
  await app.getByRole('img', /^Glucose chart/).hover()

  await expect(async () => {
    await app.page.mouse.wheel(0, 20_000)
    await expect(app.getByRole('button', /^HbA1c, 8\.1/)).toBeVisible({ timeout: 500 })
  }).toPass({ intervals: [100] })
})

test('a recipe lists the reading that was linked to it', async ({ app }) => {
  await app.startAsNewUser()
  await app.loadSampleData()
  await app.pressButton('Add reading')
  await app.fillField('Glucose value', '152')
  await app.pickOption('Context', 'After meal')

  await app.getByRole('radio', /Breakfast ·/).click()
  await app.pressButton('Save')
  await app.pressButton(/^Breakfast/)

  await expect(app.getByRole('heading', 'Your readings after this meal')).toBeVisible()
  await expect(app.getByRole('button', /^Today, 152/)).toBeVisible()
})
