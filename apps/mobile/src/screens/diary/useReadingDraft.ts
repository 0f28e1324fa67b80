import {
  isDraftInFuture,
  parseReadingDraft,
  suggestReadingContext,
  type Hba1cUnit,
  type Profile,
  type Reading,
  type ReadingDraft,
} from '@steadyfork/core'
import { randomUUID } from 'expo-crypto'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import type { Formatters } from '../../i18n/formatters'
import { formatGlucose, formatHba1cNumber } from '../../i18n/glucoseText'
import { useAdapters, useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { getPhoneReadingTime } from './changeReadingTime'

const EDITABLE_FIELDS = ['valueText', 'takenAt', 'context', 'meal', 'note'] as const

function getTimeDefaults(now: Date) {
  const time = getPhoneReadingTime(now)
  return { ...time, context: suggestReadingContext(time) }
}

function createEmptyDraft(
  type: Reading['type'],
  { glucoseUnit, hba1cUnit }: Profile,
  now: Date,
): ReadingDraft {
  // The id is fixed here, so that a double tap on Save writes the same row twice.
  return {
    ...getTimeDefaults(now),
    id: randomUUID(),
    type,
    valueText: '',
    glucoseUnit,
    hba1cUnit,
    meal: null,
    note: '',
  }
}

function createStoredDraft(
  reading: Reading,
  { glucoseUnit, hba1cUnit }: Profile,
  formatters: Formatters,
): ReadingDraft {
  const { id, type, takenAt, utcOffsetMinutes, note } = reading
  const commonFields = {
    id,
    type,
    takenAt,
    utcOffsetMinutes,
    glucoseUnit,
    hba1cUnit,
    note: note ?? '',
  }
  if (reading.type === 'hba1c') {
    const valueText = formatHba1cNumber(formatters, reading, hba1cUnit)
    return { ...commonFields, valueText, context: 'other', meal: null }
  }
  const valueText = formatGlucose(formatters, reading.valueMgdl, glucoseUnit)
  return { ...commonFields, valueText, context: reading.context, meal: reading.meal }
}

/** The state of the form for `storedReading` or, when that is null, for a new reading of `type`. */
export function useReadingDraft(storedReading: Reading | null, type: Reading['type']) {
  const locale = useLocale()
  const profile = useProfile()
  const { getCurrentTime } = useAdapters()
  const [initialDraft, setInitialDraft] = useState(() =>
    storedReading
      ? createStoredDraft(storedReading, profile, locale)
      : createEmptyDraft(type, profile, getCurrentTime()),
  )
  const [draft, setDraft] = useState(initialDraft)
  // Its value is kept while the draft displays it, since a round trip between units is lossy.
  const [baseReading, setBaseReading] = useState(storedReading)
  const result = parseReadingDraft(draft, baseReading)
  const hasChanges = EDITABLE_FIELDS.some((field) => draft[field] !== initialDraft[field])
  const changeDraft = (changes: Partial<ReadingDraft>) =>
    setDraft((current) => ({ ...current, ...changes }))

  // An empty form that was left open overnight must not date the next reading in the past.
  useEffect(() => {
    if (storedReading || hasChanges) return
    const subscription = AppState.addEventListener('change', () => {
      const timeDefaults = getTimeDefaults(getCurrentTime())
      setInitialDraft((current) => ({ ...current, ...timeDefaults }))
      setDraft((current) => ({ ...current, ...timeDefaults }))
    })
    return () => subscription.remove()
  }, [storedReading, hasChanges, getCurrentTime])

  /** Converts a valid value. Invalid text is kept, since it may be meant in the new unit. */
  function changeHba1cUnit(hba1cUnit: Hba1cUnit) {
    if (!result.isValid || result.reading.type !== 'hba1c') return changeDraft({ hba1cUnit })
    setBaseReading(result.reading)
    changeDraft({ hba1cUnit, valueText: formatHba1cNumber(locale, result.reading, hba1cUnit) })
  }

  return {
    draft,
    result,
    isInFuture: isDraftInFuture(draft, storedReading, getCurrentTime().getTime()),
    hasChanges,
    changeDraft,
    changeHba1cUnit,
  }
}
