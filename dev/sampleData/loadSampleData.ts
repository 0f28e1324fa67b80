import { getWeekRange } from '@steadyfork/core'
import { getPhoneDate } from '@steadyfork/mobile/src/i18n/phoneTime'
import { fillPlanWeek } from '@steadyfork/mobile/src/services/editPlan'
import { readPlan } from '@steadyfork/mobile/src/services/readPlan'
import { listPublishedItems } from '@steadyfork/mobile/src/storage/catalogueRepository'
import type { Database } from '@steadyfork/mobile/src/storage/database'
import { findProfile } from '@steadyfork/mobile/src/storage/profileRepository'
import { saveReadings } from '@steadyfork/mobile/src/storage/readingRepository'
import { createSampleReadings } from './sampleReadings'

export async function loadSampleData(
  database: Database,
  now: Date,
  firstWeekday: number,
): Promise<void> {
  const profile = await findProfile(database)
  if (!profile) throw new Error('Finish onboarding first')

  const week = getWeekRange(getPhoneDate(now), firstWeekday)
  const catalogue = await listPublishedItems(database, 'recipe')
  await fillPlanWeek(database, { week, catalogue, profile, seed: 1 }, week.startDate)
  await saveReadings(database, createSampleReadings(await readPlan(database, week), now))
}
