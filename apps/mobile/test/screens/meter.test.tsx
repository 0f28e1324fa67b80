import type { Meter } from '@steadyfork/core'
import { screen, waitFor } from '@testing-library/react-native'
import { saveMeter } from '../../src/storage/meterRepository'
import { listReadings } from '../../src/storage/readingRepository'
import { createFakeMeterClient, FAKE_METER, type MeterScript } from '../fakes/meterClient'
import { failWrites, openTab, pressButton } from '../support/actions'
import { buildGlucoseReading, CURRENT_WEEK, NOW } from '../support/builders'
import { buildHistory, buildReceivedRecord } from '../support/meterPackets'
import { renderApp } from '../support/renderApp'

const FIVE_RECORDS = buildHistory(5).map(buildReceivedRecord)
const PAIRED_METER: Meter = {
  ...FAKE_METER,
  id: 'Ascensia:Contour:1',
  lastSequence: null,
  pairedAt: NOW,
  lastSyncedAt: '2027-01-12T20:40:00.000Z',
}

async function searchForMeter(script: MeterScript) {
  const app = await renderApp({ adapters: { meterClient: createFakeMeterClient(script) } })
  await openTab('Diary')
  await pressButton('Meter')
  await pressButton('Search for my meter')
  return app
}

async function pairMeter(script: MeterScript) {
  await searchForMeter(script)
  await pressButton(/^Contour 1234/)
}

function renderWithPairedMeter(script: MeterScript = {}) {
  return renderApp({
    adapters: { meterClient: createFakeMeterClient(script) },
    readings: [buildGlucoseReading({ source: 'meter', meterId: PAIRED_METER.id })],
    seed: (database) => saveMeter(database, PAIRED_METER),
  })
}

describe('the search', () => {
  it('stops when the screen is left', async () => {
    const { adapters } = await searchForMeter({})
    await screen.findByText('Choose your meter')

    await pressButton('Back')

    const signal = jest.mocked(adapters.meterClient.scan).mock.calls[0]?.[1]
    await waitFor(() => expect(signal?.aborted).toBe(true))
  })

  it('says when no meter is found', async () => {
    await searchForMeter({ isNearby: false })

    expect(await screen.findByText('No meter found')).toBeOnTheScreen()
  })

  it('opens the settings of the app when the permission is denied', async () => {
    const { adapters } = await searchForMeter({ failure: 'permission_denied' })

    await pressButton('Settings')

    await waitFor(() => expect(adapters.system.openAppSettings).toHaveBeenCalled())
  })

  it('opens the Bluetooth settings when Bluetooth is off', async () => {
    const { adapters } = await searchForMeter({ failure: 'bluetooth_off' })

    await pressButton('Settings')

    const { openSystemSettings } = adapters.meterClient
    await waitFor(() => expect(openSystemSettings).toHaveBeenCalledWith('bluetooth'))
  })
})

describe('the summary', () => {
  it('counts new and duplicate records after an interrupted import', async () => {
    const script: MeterScript = { records: FIVE_RECORDS, disconnectAfterCount: 2 }
    await pairMeter(script)
    await screen.findByText('The connection was lost')

    script.disconnectAfterCount = undefined
    await pressButton('Sync again')

    expect(await screen.findByText('3 new, 2 duplicates skipped')).toBeOnTheScreen()
  })

  it('names a HI result with its time', async () => {
    const record = buildReceivedRecord({ baseTime: '2027-01-12T21:05:00', sensorStatus: 1 << 5 })

    await pairMeter({ records: [record] })

    expect(await screen.findByText('HI · Yesterday, 21:05')).toBeOnTheScreen()
  })

  it('names a HI result of an import that the user cancels', async () => {
    const record = buildReceivedRecord({ baseTime: '2027-01-12T21:05:00', sensorStatus: 1 << 5 })
    await pairMeter({ records: [record], isStalled: true })
    await screen.findByText('1 of 1')

    await pressButton('Cancel')

    await screen.findByText('Sync stopped')
    expect(screen.getByText('HI · Yesterday, 21:05')).toBeOnTheScreen()
  })

  it('does not call the diary up to date after a skipped HI result', async () => {
    await pairMeter({ records: [buildReceivedRecord({ sensorStatus: 1 << 5 })] })

    expect(await screen.findByText('Sync finished')).toBeOnTheScreen()
  })

  it('names a future record beside the hint about the clock', async () => {
    await pairMeter({ records: [buildReceivedRecord({ baseTime: '2028-01-12T21:05:00' })] })

    expect(await screen.findByText('Check your meter’s clock')).toBeOnTheScreen()
    expect(screen.getByText('12 Jan 2028, 21:05')).toBeOnTheScreen()
  })
})

describe('a paired meter', () => {
  it('shows its last sync in the diary', async () => {
    await renderWithPairedMeter()

    await openTab('Diary')

    expect(await screen.findByText('Last sync: Yesterday, 20:40')).toBeOnTheScreen()
  })

  it('syncs from the diary with one tap', async () => {
    await renderWithPairedMeter({ records: FIVE_RECORDS })
    await openTab('Diary')

    await pressButton('Sync Contour 1234')

    expect(await screen.findByText('5 new, 0 duplicates skipped')).toBeOnTheScreen()
  })

  it.each([
    ['in summer time', '2026-07-01T08:00:00', '2026-07-01T07:00:00.000Z'],
    ['in the hour that the clock change skips', '2026-03-29T01:30:00', '2026-03-29T01:30:00.000Z'],
  ])('has a record %s dated in the zone of the phone', async (_name, baseTime, takenAt) => {
    const { database } = await renderWithPairedMeter({
      records: [buildReceivedRecord({ baseTime })],
    })
    await openTab('Diary')

    await pressButton('Sync Contour 1234')

    await screen.findByText('Your diary is up to date')
    const year = { startDate: '2026-01-01', endDate: '2026-12-31' }
    expect(await listReadings(database, year)).toMatchObject([{ takenAt }])
  })

  it('has a stale pairing when its authentication fails', async () => {
    await renderWithPairedMeter({ failure: 'pairing_failed' })
    await openTab('Diary')

    await pressButton('Sync Contour 1234')

    expect(await screen.findByText('Your meter needs pairing again')).toBeOnTheScreen()
  })

  it('shows a failure to store its readings', async () => {
    const { database } = await renderWithPairedMeter({ records: FIVE_RECORDS })
    await openTab('Diary')
    await failWrites(database)

    await pressButton('Sync Contour 1234')

    expect(await screen.findByText('Some readings weren’t saved')).toBeOnTheScreen()
  })

  it('leaves its readings when it is forgotten', async () => {
    const { database } = await renderWithPairedMeter()
    await pressButton('Settings')
    await pressButton(/^Paired meters/)

    await pressButton('Forget Contour 1234')
    await pressButton('Forget meter')

    await screen.findByText('No meter paired')
    expect(await listReadings(database, CURRENT_WEEK)).toHaveLength(1)
  })
})
