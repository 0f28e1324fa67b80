import { parseDecimal } from '../text'
import { parseGlucoseInput, READING_LIMITS, type GlucoseInputError } from './glucoseInput'
import { convertToDisplayUnit, type GlucoseUnit } from './glucoseUnit'
import { getHba1cValue, parseHba1cInput } from './hba1c'
import {
  HBA1C_LIMITS,
  type Hba1cUnit,
  type LinkedMeal,
  type Reading,
  type ReadingContext,
} from './reading'
import { getWallClockMs, type ReadingTime } from './readingTime'

/** The state of the reading form. */
export interface ReadingDraft extends ReadingTime {
  id: string
  type: Reading['type']
  valueText: string
  glucoseUnit: GlucoseUnit
  hba1cUnit: Hba1cUnit
  context: ReadingContext
  meal: LinkedMeal | null
  note: string
}

export type DraftResult =
  { isValid: true; reading: Reading } | { isValid: false; reason: GlucoseInputError }

const CONTEXT_PERIODS: { endHour: number; context: ReadingContext }[] = [
  { endHour: 4, context: 'bedtime' },
  { endHour: 9, context: 'fasting' },
  { endHour: 11, context: 'after_meal' },
  { endHour: 13, context: 'before_meal' },
  { endHour: 17, context: 'after_meal' },
  { endHour: 19, context: 'before_meal' },
  { endHour: 22, context: 'after_meal' },
]

export function suggestReadingContext(time: ReadingTime): ReadingContext {
  const hour = new Date(getWallClockMs(time)).getUTCHours()
  return CONTEXT_PERIODS.find(({ endHour }) => hour < endHour)?.context ?? 'bedtime'
}

function getCommonFields({ id, takenAt, utcOffsetMinutes, note }: ReadingDraft) {
  return { id, takenAt, utcOffsetMinutes, note: note.trim() || null }
}

function parseGlucoseDraft(draft: ReadingDraft, storedReading: Reading | null): DraftResult {
  const { glucoseUnit, context } = draft
  const parsed = parseGlucoseInput(draft.valueText, glucoseUnit)
  if (!parsed.isValid) return parsed

  const stored = storedReading?.type === 'glucose' ? storedReading : null
  const isValueUnchanged =
    stored &&
    convertToDisplayUnit(stored.valueMgdl, glucoseUnit) ===
      convertToDisplayUnit(parsed.valueMgdl, glucoseUnit)
  return {
    isValid: true,
    reading: {
      ...getCommonFields(draft),
      type: 'glucose',
      valueMgdl: isValueUnchanged ? stored.valueMgdl : parsed.valueMgdl,
      context,
      meal: context === 'after_meal' ? draft.meal : null,
      source: stored?.source ?? 'manual',
      meterId: stored?.meterId ?? null,
      meterSequence: stored?.meterSequence ?? null,
    },
  }
}

function parseHba1cDraft(draft: ReadingDraft, storedReading: Reading | null): DraftResult {
  const { hba1cUnit } = draft
  const parsed = parseHba1cInput(draft.valueText, hba1cUnit)
  if (!parsed.isValid) return parsed

  const isValueUnchanged =
    storedReading?.type === 'hba1c' &&
    getHba1cValue(storedReading, hba1cUnit) === getHba1cValue(parsed.value, hba1cUnit)
  const { valuePercent, valueMmolMol } = isValueUnchanged ? storedReading : parsed.value
  return {
    isValid: true,
    reading: { ...getCommonFields(draft), type: 'hba1c', valuePercent, valueMmolMol },
  }
}

/**
 * Keeps the value of `storedReading` while `draft.valueText` displays it, because a round trip
 * through another unit is lossy: 127 mg/dL displays as 7.1 mmol/L, which parses as 128.
 */
export function parseReadingDraft(draft: ReadingDraft, storedReading: Reading | null): DraftResult {
  return draft.type === 'glucose'
    ? parseGlucoseDraft(draft, storedReading)
    : parseHba1cDraft(draft, storedReading)
}

/** A stored time is accepted as it is, since a meter's clock may be a few minutes ahead. */
export function isDraftInFuture(
  { takenAt }: ReadingDraft,
  storedReading: Reading | null,
  nowMs: number,
): boolean {
  return takenAt !== storedReading?.takenAt && Date.parse(takenAt) > nowMs
}

/** True for an invalid `valueText` that may be the prefix of a valid one, as `12` or `6,`. */
export function isValueIncomplete({
  type,
  valueText,
  glucoseUnit,
  hba1cUnit,
}: ReadingDraft): boolean {
  const minValue =
    type === 'glucose'
      ? convertToDisplayUnit(READING_LIMITS.minMgdl, glucoseUnit)
      : HBA1C_LIMITS[hba1cUnit].min
  return /^\d+[.,]$/.test(valueText) || (parseDecimal(valueText) ?? Infinity) < minValue
}
