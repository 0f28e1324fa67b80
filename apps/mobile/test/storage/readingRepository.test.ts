import type { Reading } from '@steadyfork/core'
import {
  findLastGlucoseReading,
  listLatestHba1cReadings,
  listReadingPage,
  listRecipeReadings,
  READING_PAGE_SIZE,
  saveReadings,
} from '../../src/storage/readingRepository'
import { createTestDatabase } from '../fakes/sqlite'
import { buildGlucoseReading, buildHba1cReading } from '../support/builders'

async function createDiary(readings: Reading[]) {
  const database = await createTestDatabase()
  await saveReadings(database, readings)
  return database
}

describe('listReadingPage', () => {
  it('returns each reading once when equal times span two pages', async () => {
    const readings = Array.from({ length: READING_PAGE_SIZE + 5 }, () => buildGlucoseReading())
    const database = await createDiary(readings)

    const firstPage = await listReadingPage(database, null, null)
    const secondPage = await listReadingPage(database, null, firstPage.at(-1) ?? null)

    expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(
      readings.map(({ id }) => id).sort(),
    )
  })

  it('orders by local date before the instant', async () => {
    const database = await createDiary([
      buildGlucoseReading({
        id: 'new-york',
        takenAt: '2027-01-11T03:30:00.000Z',
        utcOffsetMinutes: -300,
      }),
      buildGlucoseReading({
        id: 'paris',
        takenAt: '2027-01-11T00:30:00.000Z',
        utcOffsetMinutes: 60,
      }),
    ])

    expect(await listReadingPage(database, null, null)).toMatchObject([
      { id: 'paris' },
      { id: 'new-york' },
    ])
  })

  it('filters by context', async () => {
    const database = await createDiary([
      buildGlucoseReading({ context: 'bedtime' }),
      buildGlucoseReading(),
      buildHba1cReading(),
    ])

    expect(await listReadingPage(database, 'bedtime', null)).toMatchObject([{ context: 'bedtime' }])
  })
})

describe('findLastGlucoseReading', () => {
  it('returns the newest by takenAt, not the last saved', async () => {
    const database = await createDiary([
      buildGlucoseReading({ id: 'newest', takenAt: '2027-01-12T08:00:00.000Z' }),
      buildGlucoseReading({ takenAt: '2027-01-11T08:00:00.000Z' }),
    ])

    expect(await findLastGlucoseReading(database)).toMatchObject({ id: 'newest' })
  })

  it('ignores HbA1c readings', async () => {
    expect(await findLastGlucoseReading(await createDiary([buildHba1cReading()]))).toBeNull()
  })
})

describe('listLatestHba1cReadings', () => {
  it('returns the newest readings up to endDate', async () => {
    const database = await createDiary(
      ['01', '02', '03', '04'].map((month) =>
        buildHba1cReading({ id: month, takenAt: `2026-${month}-10T09:00:00.000Z` }),
      ),
    )

    expect(await listLatestHba1cReadings(database, '2026-03-10', 2)).toMatchObject([
      { id: '03' },
      { id: '02' },
    ])
  })
})

describe('listRecipeReadings', () => {
  it('returns only the readings that are linked to the recipe', async () => {
    const database = await createDiary([
      ...['soup', 'salad'].map((recipeId) =>
        buildGlucoseReading({ id: recipeId, meal: { recipeId, title: 'Meal', carbsG: 30 } }),
      ),
      buildGlucoseReading(),
    ])

    expect(await listRecipeReadings(database, 'soup')).toMatchObject([{ id: 'soup' }])
  })
})
