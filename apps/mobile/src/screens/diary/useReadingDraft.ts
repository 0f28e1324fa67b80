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
import { useState } from 'react'
import type { Formatters } from '../../i18n/formatters'
import { formatGlucose, formatHba1cNumber } from '../../i18n/glucoseText'
import { useAdapters, useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { getPhoneReadingTime } from './changeReadingTime'

function createEmptyDraft(
  type: Reading['type'],
  { glucoseUnit, hba1cUnit }: Profile,
  now: Date,
): ReadingDraft {
  const time = getPhoneReadingTime(now)
  const context = suggestReadingContext(time)
  // The id is fixed here, so that a double tap on Save writes the same row twice.
  return {
    ...time,
    id: randomUUID(),
    type,
    valueText: '',
    glucoseUnit,
    hba1cUnit,
    context,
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
  const [initialDraft] = useState(() =>
    storedReading
      ? createStoredDraft(storedReading, profile, locale)
      : createEmptyDraft(type, profile, getCurrentTime()),
  )
  const [draft, setDraft] = useState(initialDraft)
  const result = parseReadingDraft(draft, storedReading)
  const changeDraft = (changes: Partial<ReadingDraft>) =>
    setDraft((current) => ({ ...current, ...changes }))

  /** Converts a valid value. Invalid text is kept, since it may be meant in the new unit. */
  function changeHba1cUnit(hba1cUnit: Hba1cUnit) {
    const valueText =
      result.isValid && result.reading.type === 'hba1c'
        ? formatHba1cNumber(locale, result.reading, hba1cUnit)
        : draft.valueText
    changeDraft({ hba1cUnit, valueText })
  }

  return {
    draft,
    result,
    isInFuture: isDraftInFuture(draft, storedReading, getCurrentTime().getTime()),
    hasChanges: (['valueText', 'takenAt', 'context', 'meal', 'note'] as const).some(
      (field) => draft[field] !== initialDraft[field],
    ),
    changeDraft,
    changeHba1cUnit,
  }
}
