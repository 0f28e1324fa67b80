import { getReadingClockTime, getReadingDate, type ReadingTime } from '@steadyfork/core'
import { parseISO } from 'date-fns/parseISO'
import Clock from 'lucide-react-native/icons/clock'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { DateRow } from '../../components/DateRow'
import { SelectRow } from '../../components/SelectRow'
import { useAdapters } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { useToday } from '../../providers/TodayProvider'
import { changeReadingTime, getPhoneReadingTime } from './changeReadingTime'

interface Props {
  time: ReadingTime
  /** Not called when the current value is confirmed, so that its seconds are kept. */
  onChange: (time: ReadingTime) => void
}

export function ReadingDateRow({ time, onChange }: Props) {
  const { t } = useTranslation()
  const today = useToday()
  const date = getReadingDate(time)
  return (
    <DateRow
      label={t('common.date')}
      value={date}
      maxDate={date > today ? date : today}
      onChange={(newDate) => {
        if (newDate !== date) onChange(changeReadingTime(time, newDate, getReadingClockTime(time)))
      }}
    />
  )
}

export function ReadingTimeRow({ time, onChange }: Props) {
  const { t } = useTranslation()
  const { formatTime } = useLocale()
  const { DateTimeDialog } = useAdapters()
  const [isOpen, setIsOpen] = useState(false)
  const date = getReadingDate(time)
  const clockTime = getReadingClockTime(time)

  function openDialog() {
    Keyboard.dismiss()
    setIsOpen(true)
  }

  function confirmTime(pickedTime: Date) {
    setIsOpen(false)
    const newClockTime = getReadingClockTime(getPhoneReadingTime(pickedTime))
    if (newClockTime !== clockTime) onChange(changeReadingTime(time, date, newClockTime))
  }

  return (
    <>
      <SelectRow
        label={t('diary.form.time')}
        icon={Clock}
        value={formatTime(Date.parse(time.takenAt), time.utcOffsetMinutes)}
        onPress={openDialog}
      />
      {isOpen && (
        <DateTimeDialog
          mode="time"
          title={t('diary.form.time')}
          // The dialog shows the phone's zone, so it gets the reading's wall-clock time in that zone.
          value={parseISO(`${date}T${clockTime}`)}
          onCancel={() => setIsOpen(false)}
          onConfirm={confirmTime}
        />
      )}
    </>
  )
}
