import { getCalendars, getLocales, Weekday } from 'expo-localization'
import type { DeviceLocale } from '../adapters'

export function readDeviceLocale(): DeviceLocale {
  const locales = getLocales()
  const [calendar] = getCalendars()
  return {
    languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
    regionCode: locales[0].regionCode,
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    uses24HourClock: calendar.uses24hourClock ?? true,
  }
}
