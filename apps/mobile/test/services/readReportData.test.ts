import type { Reading } from '@steadyfork/core'
import { readReportData } from '../../src/services/readReportData'
import { saveReadings } from '../../src/storage/readingRepository'
import { createTestDatabase } from '../fakes/sqlite'
import { buildGlucoseReading, buildHba1cReading } from '../support/builders'

async function readJuneData(readings: Reading[]) {
  const database = await createTestDatabase()
  await saveReadings(database, readings)
  return readReportData(database, { startDate: '2026-06-01', endDate: '2026-06-30' })
}

describe('readReportData', () => {
  it('includes the first and the last local minute of the range, and no later one', async () => {
    const localTimes = ['2026-06-01T00:00', '2026-06-30T23:59', '2026-07-01T00:00']
    const readings = localTimes.map((localTime) =>
      buildGlucoseReading({
        id: localTime,
        takenAt: new Date(`${localTime}+02:00`).toISOString(),
        utcOffsetMinutes: 120,
      }),
    )

    const data = await readJuneData(readings)

    expect(data.readings.map(({ id }) => id)).toEqual(['2026-06-01T00:00', '2026-06-30T23:59'])
  })

  it('takes the latest HbA1c up to the end date, also from before the range', async () => {
    const data = await readJuneData([
      buildHba1cReading({ valuePercent: 7.6, takenAt: '2026-03-01T09:00:00.000Z' }),
      buildHba1cReading({ valuePercent: 7.0, takenAt: '2026-07-01T09:00:00.000Z' }),
    ])

    expect(data.recentHba1cReadings).toMatchObject([{ valuePercent: 7.6 }])
  })
})
