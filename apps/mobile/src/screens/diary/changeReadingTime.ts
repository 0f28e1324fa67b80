import { MINUTE_MS, type CalendarDate, type ReadingTime } from '@steadyfork/core'
import { parseISO } from 'date-fns/parseISO'
import { getUtcOffsetMinutes } from '../../i18n/phoneTime'

export function getPhoneReadingTime(instant: Date): ReadingTime {
  return { takenAt: instant.toISOString(), utcOffsetMinutes: getUtcOffsetMinutes(instant) }
}

export function isInPhoneZone({ takenAt, utcOffsetMinutes }: ReadingTime): boolean {
  return getUtcOffsetMinutes(new Date(takenAt)) === utcOffsetMinutes
}

/**
 * Moves `time` to `clockTime` (as `07:30`) on `date`. In the phone's zone the offset follows
 * daylight saving time; a time from another zone keeps its offset.
 */
export function changeReadingTime(
  time: ReadingTime,
  date: CalendarDate,
  clockTime: string,
): ReadingTime {
  if (isInPhoneZone(time)) return getPhoneReadingTime(parseISO(`${date}T${clockTime}`))

  const { utcOffsetMinutes } = time
  const epochMs = Date.parse(`${date}T${clockTime}:00Z`) - utcOffsetMinutes * MINUTE_MS
  return { takenAt: new Date(epochMs).toISOString(), utcOffsetMinutes }
}
