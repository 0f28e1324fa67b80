import type { App } from '../support/App'
import { captureScreen } from '../support/captureScreen'
import { openMeterScreen, openPairedMeters, pairSimulatedMeter } from '../support/meterSteps'
import { expect, test } from '../support/test'

async function captureAtHeading(app: App, heading: string, name: string): Promise<void> {
  await expect(app.getByRole('heading', heading)).toBeVisible()
  await captureScreen(app, name)
}

test.beforeEach(async ({ app }) => {
  await app.startAsNewUser()
  await openMeterScreen(app)
})

test('finding a meter', async ({ app }) => {
  await captureAtHeading(app, 'Connect your meter', 'meter-instructions')

  await app.setSwitch('bluetooth', 'denied')
  await app.pressButton('Search for my meter')
  await captureAtHeading(app, 'Allow Bluetooth', 'meter-permission-denied')

  await app.setSwitch('bluetooth', 'off')
  await app.pressButton('Try again')
  await captureAtHeading(app, 'Bluetooth is off', 'meter-bluetooth-off')

  await app.setSwitch('bluetooth', 'on')
  await app.setSwitch('meter', 'pauses-search')
  await app.pressButton('Try again')
  await captureAtHeading(app, 'Looking for your meter…', 'meter-searching')

  await app.setSwitch('meter', 'absent')
  await captureAtHeading(app, 'No meter found', 'meter-none-found')

  await app.setSwitch('meter', 'stale')
  await app.pressButton('Try again')
  await captureAtHeading(app, 'Choose your meter', 'meter-list')

  await app.pressButton(/^Simulated meter/)
  await captureAtHeading(app, 'Your meter needs pairing again', 'meter-stale-pairing')
})

test('importing from a meter', async ({ app }) => {
  await pairSimulatedMeter(app, 'pauses-pairing')
  await captureAtHeading(app, 'Connecting…', 'meter-passkey')

  await app.setSwitch('meter', 'pauses-transfer')
  await expect(app.getByText('2 of 5')).toBeVisible()
  await captureScreen(app, 'meter-progress')

  await app.setSwitch('meter', 'drops')
  await captureAtHeading(app, 'The connection was lost', 'meter-interrupted')

  await app.setSwitch('meter', 'nearby')
  await app.pressButton('Sync again')
  await captureAtHeading(app, 'Your diary is up to date', 'meter-summary')

  await app.pressButton('See my diary')
  await expect(app.getByRole('img', /^Glucose chart/)).toBeVisible()
  await captureScreen(app, 'diary-with-meter')

  await app.setSwitch('meter', 'mixed')
  await app.pressButton('Sync Simulated meter')
  await captureAtHeading(app, 'Sync finished', 'meter-summary-skipped')

  await app.pressButton('See my diary')
  await openPairedMeters(app)
  await captureAtHeading(app, 'Paired meters', 'meter-settings')

  await app.pressButton('Forget Simulated meter')
  await app.pressButton('Forget meter')
  await captureAtHeading(app, 'No meter paired', 'meter-settings-empty')
})
