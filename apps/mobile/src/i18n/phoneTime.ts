// Conversions that depend on the phone's current time zone.
import { getCalendarDate, type CalendarDate } from '@steadyfork/core'
import { parseISO } from 'date-fns/parseISO'

export function getUtcOffsetMinutes(instant: Date): number {
  // Subtracting from zero avoids a negative zero.
  return 0 - instant.getTimezoneOffset()
}

export function getPhoneDate(instant: Date): CalendarDate {
  return getCalendarDate(instant.getTime(), getUtcOffsetMinutes(instant))
}

/** Noon exists on every date, also where a clock change skips midnight. */
export function getPhoneNoon(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`)
}
