import { MINUTE_MS, roundToDecimals, type CalendarDate, type DateRange } from '@steadyfork/core'

const DATE_STYLES = {
  /** Wed */
  weekday: { weekday: 'short' },
  /** 13 */
  day: { day: 'numeric' },
  /** 13 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Wed 13 Jan */
  shortWithWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 13 Jan 2027 */
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 13 January */
  long: { day: 'numeric', month: 'long' },
  /** Wednesday 13 January */
  longWithWeekday: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 13 January 2027 */
  longWithYear: { day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

const MAX_DECIMAL_COUNT = 2

export type DateStyle = keyof typeof DATE_STYLES
export type Formatters = ReturnType<typeof createFormatters>

/** Constructing an Intl formatter is slow on Hermes, so each is created once, on first use. */
function memoize<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>()
  return (key) => {
    const value = cache.get(key) ?? createValue(key)
    cache.set(key, value)
    return value
  }
}

export function createFormatters(localeTag: string, uses24HourClock: boolean) {
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(localeTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  )
  const getNumberFormat = memoize(
    (decimalCount?: number) =>
      new Intl.NumberFormat(localeTag, {
        minimumFractionDigits: decimalCount ?? 0,
        maximumFractionDigits: decimalCount ?? MAX_DECIMAL_COUNT,
      }),
  )
  const inputFormat = new Intl.NumberFormat(localeTag, {
    useGrouping: false,
    maximumFractionDigits: MAX_DECIMAL_COUNT,
  })
  const timeFormat = new Intl.DateTimeFormat(localeTag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  })

  const formatDate = (date: CalendarDate, style: DateStyle) =>
    getDateFormat(style).format(Date.parse(date))

  return {
    formatDate,
    formatDateRange: ({ startDate, endDate }: DateRange, style: DateStyle = 'short') =>
      `${formatDate(startDate, style)} – ${formatDate(endDate, style)}`,
    /** Formats the wall-clock time at `utcOffsetMinutes`, whatever the phone's zone is now. */
    formatTime: (epochMs: number, utcOffsetMinutes: number) =>
      timeFormat.format(epochMs + utcOffsetMinutes * MINUTE_MS),
    /**
     * Shows exactly `decimalCount` decimals, or by default up to two. It rounds first, because on
     * iOS Hermes rounds a half to the even digit.
     */
    formatNumber: (value: number, decimalCount?: number) =>
      getNumberFormat(decimalCount).format(
        roundToDecimals(value, decimalCount ?? MAX_DECIMAL_COUNT),
      ),
    /** Omits the thousands separator, which parseDecimal would read as a decimal mark. */
    formatInputNumber: (value: number) =>
      inputFormat.format(roundToDecimals(value, MAX_DECIMAL_COUNT)),
  }
}
