import type { CalendarDate, DateRange } from '@steadyfork/core'
import Calendar from 'lucide-react-native/icons/calendar'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { getPhoneDate, getPhoneNoon } from '../i18n/phoneTime'
import { useAdapters } from '../providers/contexts'
import { ListCard } from './Card'
import { SelectRow } from './SelectRow'
import { useRelativeDate } from './useRelativeDate'

interface Props {
  label: string
  value: CalendarDate
  maxDate?: CalendarDate
  onChange: (value: CalendarDate) => void
}

export function DateRow({ label, value, maxDate, onChange }: Props) {
  const { DateTimeDialog } = useAdapters()
  const formatRelativeDate = useRelativeDate()
  const [isOpen, setIsOpen] = useState(false)

  function openDialog() {
    Keyboard.dismiss()
    setIsOpen(true)
  }

  return (
    <>
      <SelectRow
        label={label}
        icon={Calendar}
        value={formatRelativeDate(value)}
        onPress={openDialog}
      />
      {isOpen && (
        <DateTimeDialog
          mode="date"
          title={label}
          value={getPhoneNoon(value)}
          maximumDate={maxDate ? getPhoneNoon(maxDate) : undefined}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false)
            onChange(getPhoneDate(date))
          }}
        />
      )}
    </>
  )
}

interface DateRangeCardProps {
  range: DateRange
  maxDate?: CalendarDate
  onChange: (range: DateRange) => void
}

/** Moving one end past the other moves both, so the range is always valid. */
export function DateRangeCard({
  range: { startDate, endDate },
  maxDate,
  onChange,
}: DateRangeCardProps) {
  const { t } = useTranslation()
  return (
    <ListCard>
      <DateRow
        label={t('common.from')}
        value={startDate}
        maxDate={maxDate}
        onChange={(date) => onChange({ startDate: date, endDate: date > endDate ? date : endDate })}
      />
      <DateRow
        label={t('common.to')}
        value={endDate}
        maxDate={maxDate}
        onChange={(date) =>
          onChange({ startDate: date < startDate ? date : startDate, endDate: date })
        }
      />
    </ListCard>
  )
}
