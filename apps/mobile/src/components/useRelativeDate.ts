import { addDays, type CalendarDate } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import type { DateStyle } from '../i18n/formatters'
import { useLocale } from '../providers/LocaleProvider'
import { useToday } from '../providers/TodayProvider'

/** Returns a formatter that names nearby days, and adds the year to dates of another year. */
export function useRelativeDate() {
  const { t } = useTranslation()
  const { formatDate } = useLocale()
  const today = useToday()

  return function formatRelativeDate(
    date: CalendarDate,
    style: DateStyle = 'shortWithWeekday',
  ): string {
    if (date === today) return t('common.today')
    if (date === addDays(today, -1)) return t('common.yesterday')
    if (date === addDays(today, 1)) return t('common.tomorrow')
    const isThisYear = date.slice(0, 4) === today.slice(0, 4)
    return formatDate(date, isThisYear ? style : 'shortWithYear')
  }
}
