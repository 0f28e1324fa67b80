import { openMeterScreen, openPairedMeters, pairSimulatedMeter } from '../support/meterSteps'
import { expect, test } from '../support/test'

test.beforeEach(async ({ app }) => {
  await app.startAsNewUser()
  await openMeterScreen(app)
})

test('Acceptance check 9: a meter with 5 records, 2 already imported, adds 3', async ({ app }) => {
  await pairSimulatedMeter(app, 'drops')
  await expect(app.getByText('2 new, 0 duplicates skipped')).toBeVisible()
  await app.pressButton('See my diary')

  await app.setSwitch('meter', 'nearby')
  await app.pressButton('Sync Simulated meter')

  await expect(app.getByText('3 new, 2 duplicates skipped')).toBeVisible()
  await app.pressButton('See my diary')
  await expect(app.getByText('Last sync: Today, 7:30')).toBeVisible()
  await expect(app.getByText('22:05 · Meter')).toBeVisible()
})

test('a meter that is forgotten and paired again adds no reading twice', async ({ app }) => {
  await pairSimulatedMeter(app)
  await app.pressButton('See my diary')
  await openPairedMeters(app)
  await app.pressButton('Forget Simulated meter')
  await app.pressButton('Forget meter')

  await app.pressButton('Pair a meter')
  await pairSimulatedMeter(app)

  await expect(app.getByText('0 new, 5 duplicates skipped')).toBeVisible()
})

test('the search resumes when the user returns from turning Bluetooth on', async ({ app }) => {
  await app.setSwitch('bluetooth', 'off')
  await app.pressButton('Search for my meter')
  await app.pressButton('Settings')

  await app.setSwitch('bluetooth', 'on')
  await app.returnToForeground()

  await expect(app.getByRole('heading', 'Choose your meter')).toBeVisible()
})
