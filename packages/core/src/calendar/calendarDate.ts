// Calendar arithmetic runs in UTC, where every day has 24 hours.
export const MINUTE_MS = 60_000
export const DAY_MS = 86_400_000
export const DAYS_PER_WEEK = 7

/** A date without a time or a zone, as `2027-01-13`. */
export type CalendarDate = string

/** Includes both ends. */
export interface DateRange {
  startDate: CalendarDate
  endDate: CalendarDate
}

export function getCalendarDate(epochMs: number, utcOffsetMinutes: number): CalendarDate {
  return new Date(epochMs + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10)
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getCalendarDate(Date.parse(date) + dayCount * DAY_MS, 0)
}

export function shiftRange({ startDate, endDate }: DateRange, dayCount: number): DateRange {
  return { startDate: addDays(startDate, dayCount), endDate: addDays(endDate, dayCount) }
}

export function countDays({ startDate, endDate }: DateRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1
}

export function listDates(range: DateRange): CalendarDate[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.startDate, index))
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay()
}

export function getWeekRange(date: CalendarDate, firstWeekday: number): DateRange {
  const startDate = addDays(
    date,
    -((getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK),
  )
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) }
}
