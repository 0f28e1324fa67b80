import { getCalendarDate, MINUTE_MS, type CalendarDate } from '../calendar'
import type { Reading } from './reading'

export type ReadingTime = Pick<Reading, 'takenAt' | 'utcOffsetMinutes'>

/** The date on the wall clock where the reading was taken. */
export function getReadingDate({ takenAt, utcOffsetMinutes }: ReadingTime): CalendarDate {
  return getCalendarDate(Date.parse(takenAt), utcOffsetMinutes)
}

/** The wall-clock time where the reading was taken, as the epoch time of the same digits in UTC. */
export function getWallClockMs({ takenAt, utcOffsetMinutes }: ReadingTime): number {
  return Date.parse(takenAt) + utcOffsetMinutes * MINUTE_MS
}

/** Returns the wall-clock time where the reading was taken, as `07:30`. */
export function getReadingClockTime(time: ReadingTime): string {
  return new Date(getWallClockMs(time)).toISOString().slice(11, 16)
}
