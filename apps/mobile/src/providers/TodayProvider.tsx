import type { CalendarDate } from '@steadyfork/core'
import { useEffect, useState, type PropsWithChildren } from 'react'
import { AppState } from 'react-native'
import { getPhoneDate } from '../i18n/phoneTime'
import { useAdapters } from './contexts'
import { createRequiredContext } from './createRequiredContext'

const CLOCK_POLL_INTERVAL_MS = 15_000

const [TodayContext, useToday] = createRequiredContext<CalendarDate>('TodayProvider')
export { useToday }

/** Re-renders the caller when the value that `select` derives from the current time changes. */
export function useClockValue<Value>(select: (now: Date) => Value): Value {
  const { getCurrentTime } = useAdapters()
  const [value, setValue] = useState(() => select(getCurrentTime()))

  useEffect(() => {
    const updateValue = () => setValue(select(getCurrentTime()))
    const timer = setInterval(updateValue, CLOCK_POLL_INTERVAL_MS)
    const subscription = AppState.addEventListener('change', updateValue)
    return () => {
      clearInterval(timer)
      subscription.remove()
    }
  }, [getCurrentTime, select])

  return value
}

/** Keeps the date right past midnight. */
export function TodayProvider({ children }: PropsWithChildren) {
  return <TodayContext value={useClockValue(getPhoneDate)}>{children}</TodayContext>
}
