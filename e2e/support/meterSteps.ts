import type { App } from './App'

export async function openMeterScreen(app: App): Promise<void> {
  await app.openTab('Diary')
  await app.pressButton('Meter')
}

/** Starts on the instructions. `behaviour` is a value of the `meter` switch. */
export async function pairSimulatedMeter(app: App, behaviour = 'nearby'): Promise<void> {
  await app.setSwitch('meter', behaviour)
  await app.pressButton('Search for my meter')
  await app.pressButton(/^Simulated meter/)
}

export async function openPairedMeters(app: App): Promise<void> {
  await app.openTab('Home')
  await app.pressButton('Settings')
  await app.pressButton(/^Paired meters/)
}
