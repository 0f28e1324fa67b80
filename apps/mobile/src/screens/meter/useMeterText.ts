import { convertToEpochMs, getCalendarDate, type Meter, type MeterTime } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { useRelativeDate } from '../../components/useRelativeDate'
import { getUtcOffsetMinutes } from '../../i18n/phoneTime'
import { useLocale } from '../../providers/LocaleProvider'

export function useMeterText() {
  const { t } = useTranslation()
  const { formatTime } = useLocale()
  const formatRelativeDate = useRelativeDate()

  function formatDateTime(epochMs: number, utcOffsetMinutes: number): string {
    const date = formatRelativeDate(getCalendarDate(epochMs, utcOffsetMinutes), 'short')
    return `${date}, ${formatTime(epochMs, utcOffsetMinutes)}`
  }

  return {
    getMeterName: ({ name }: { name: string }) => name || t('meter.title'),
    formatMeterTime: (meterTime: MeterTime) => formatDateTime(convertToEpochMs(meterTime, 0), 0),
    describeLastSync({ lastSyncedAt }: Meter): string {
      if (lastSyncedAt === null) return t('meter.neverSynced')
      const instant = new Date(lastSyncedAt)
      const time = formatDateTime(instant.getTime(), getUtcOffsetMinutes(instant))
      return t('meter.lastSync', { time })
    },
  }
}
