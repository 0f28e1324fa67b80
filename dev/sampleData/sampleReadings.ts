import {
  addDays,
  createLinkedMeal,
  createSeededRandom,
  findEntryAt,
  listDates,
  type CalendarDate,
  type GlucoseReading,
  type Hba1cReading,
  type LinkedMeal,
  type Plan,
  type RandomSource,
  type Reading,
  type ReadingContext,
  type Slot,
} from '@steadyfork/core'
import { getPhoneDate, getUtcOffsetMinutes } from '@steadyfork/mobile/src/i18n/phoneTime'
import { addMinutes } from 'date-fns/addMinutes'
import { parseISO } from 'date-fns/parseISO'

const DAY_COUNT = 90
/** The values start this much higher and decline to their mean, as the HbA1c values do. */
const INITIAL_EXCESS_MGDL = 18
const MAX_DELAY_MINUTES = 25

interface DailyCheck {
  context: ReadingContext
  clockTime: string
  meanMgdl: number
  spreadMgdl: number
  probability: number
  slot?: Slot
}

const DAILY_CHECKS: DailyCheck[] = [
  { context: 'fasting', clockTime: '06:50', meanMgdl: 118, spreadMgdl: 26, probability: 1 },
  { context: 'before_meal', clockTime: '12:05', meanMgdl: 108, spreadMgdl: 30, probability: 0.5 },
  {
    context: 'after_meal',
    clockTime: '14:20',
    meanMgdl: 148,
    spreadMgdl: 40,
    probability: 0.3,
    slot: 2,
  },
  {
    context: 'after_meal',
    clockTime: '20:25',
    meanMgdl: 156,
    spreadMgdl: 44,
    probability: 0.8,
    slot: 4,
  },
  { context: 'bedtime', clockTime: '22:35', meanMgdl: 134, spreadMgdl: 28, probability: 0.4 },
]

const NOTED_READINGS = [
  {
    daysAgo: 2,
    clockTime: '16:40',
    valueMgdl: 204,
    context: 'after_meal',
    note: 'Birthday cake',
  },
  {
    daysAgo: 4,
    clockTime: '11:20',
    valueMgdl: 66,
    context: 'before_meal',
    note: 'Long walk, late lunch',
  },
  {
    daysAgo: 19,
    clockTime: '16:10',
    valueMgdl: 228,
    context: 'after_meal',
    note: 'Big family lunch',
  },
  {
    daysAgo: 41,
    clockTime: '10:15',
    valueMgdl: 192,
    context: 'other',
    note: 'Heavy cold, slept badly',
  },
  {
    daysAgo: 63,
    clockTime: '17:30',
    valueMgdl: 68,
    context: 'other',
    note: 'Gardening all afternoon',
  },
] as const

const HBA1C_RESULTS = [
  { daysAgo: 9, valuePercent: 6.8 },
  { daysAgo: 101, valuePercent: 7.2 },
  { daysAgo: 195, valuePercent: 7.5 },
  { daysAgo: 284, valuePercent: 8.1 },
]

/** The id derives from the time, so that loading the sample twice adds no duplicates. */
function createCommonFields(date: CalendarDate, clockTime: string, delayMinutes = 0) {
  const instant = addMinutes(parseISO(`${date}T${clockTime}`), delayMinutes)
  return {
    id: `sample-${date}-${clockTime}`,
    takenAt: instant.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(instant),
    note: null,
  }
}

const MANUAL_GLUCOSE_FIELDS = {
  type: 'glucose',
  source: 'manual',
  meterId: null,
  meterSequence: null,
  meal: null,
} as const

function findPlannedMeal(
  { entries, recipesById }: Plan,
  date: CalendarDate,
  slot?: Slot,
): LinkedMeal | null {
  const entry = slot === undefined ? undefined : findEntryAt(entries, { date, slot })
  return entry ? createLinkedMeal(entry, recipesById) : null
}

function createDayReadings(
  date: CalendarDate,
  excessMgdl: number,
  plan: Plan,
  random: RandomSource,
): GlucoseReading[] {
  return DAILY_CHECKS.filter(({ probability }) => random() < probability).map(
    ({ context, clockTime, meanMgdl, spreadMgdl, slot }) => ({
      ...createCommonFields(date, clockTime, Math.floor(random() * MAX_DELAY_MINUTES)),
      ...MANUAL_GLUCOSE_FIELDS,
      context,
      valueMgdl: Math.round(meanMgdl + excessMgdl + spreadMgdl * (random() - random())),
      meal: findPlannedMeal(plan, date, slot),
    }),
  )
}

/** Creates 90 days of readings up to `now`. After-meal readings link to the meals of `plan`. */
export function createSampleReadings(plan: Plan, now: Date): Reading[] {
  const today = getPhoneDate(now)
  const random = createSeededRandom(2027)
  const dailyReadings = listDates({
    startDate: addDays(today, 1 - DAY_COUNT),
    endDate: today,
  }).flatMap((date, index) =>
    createDayReadings(date, INITIAL_EXCESS_MGDL * (1 - index / DAY_COUNT), plan, random),
  )
  const notedReadings = NOTED_READINGS.map(({ daysAgo, clockTime, ...fields }): GlucoseReading => ({
    ...createCommonFields(addDays(today, -daysAgo), clockTime),
    ...MANUAL_GLUCOSE_FIELDS,
    ...fields,
  }))
  const hba1cReadings = HBA1C_RESULTS.map(({ daysAgo, valuePercent }): Hba1cReading => ({
    ...createCommonFields(addDays(today, -daysAgo), '09:30'),
    type: 'hba1c',
    valuePercent,
    valueMmolMol: null,
  }))
  return [...dailyReadings, ...notedReadings, ...hba1cReadings].filter(
    ({ takenAt }) => Date.parse(takenAt) <= now.getTime(),
  )
}
