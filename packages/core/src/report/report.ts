import { countDays, type CalendarDate, type DateRange } from '../calendar'
import {
  getOtherHba1cUnit,
  type GlucoseReading,
  type GlucoseSettings,
  type GlucoseStatus,
  type Hba1cReading,
  type Hba1cUnit,
  type LinkedMeal,
  type Reading,
  type ReadingContext,
} from '../glucose'

export const MAX_REPORT_NAME_LENGTH = 60
export const REPORT_HBA1C_COUNT = 4

/** Bounds the memory of the web view that lays the PDF out: about 130 pages. */
export const MAX_PDF_READING_COUNT = 5000

export interface ReportData {
  range: DateRange
  /** Every reading of the range, oldest first. */
  readings: Reading[]
  /** The latest results up to the end of the range, newest first. */
  recentHba1cReadings: Hba1cReading[]
}

export interface Report extends ReportData {
  settings: GlucoseSettings & { hba1cUnit: Hba1cUnit }
  includesNotes: boolean
}

type LabelName =
  | 'title'
  | 'unit'
  | 'targetRange'
  | 'glucoseReadings'
  | 'meanGlucose'
  | 'readingsInRange'
  | 'latestHba1c'
  | 'recentHba1c'
  | 'notRecorded'
  | 'chart'
  | 'count'
  | 'share'
  | 'mean'
  | 'minimum'
  | 'maximum'
  | 'allReadings'
  | 'continued'
  | 'date'
  | 'time'
  | 'timeZone'
  | 'context'
  | 'glucose'
  | 'hba1c'
  | 'flag'
  | 'source'
  | 'meal'
  | 'carbs'
  | 'note'

/** The texts and formats of one locale. All are plain text, which the renderer escapes. */
export interface ReportLocale {
  localeTag: string
  decimalSeparator: '.' | ','
  labels: Record<LabelName, string>
  contexts: Record<ReadingContext, string>
  statuses: Record<GlucoseStatus, string>
  sources: Record<GlucoseReading['source'], string>
  glucoseUnit: string
  medicalNotice: string
  formatDate(date: CalendarDate, style: 'short' | 'shortWithWeekday' | 'shortWithYear'): string
  formatTime(epochMs: number, utcOffsetMinutes: number): string
  formatNumber(value: number): string
  formatPercent(percent: number): string
  /** In the display unit, without the unit's name. */
  formatGlucose(valueMgdl: number): string
  /** With the unit's name. */
  formatHba1c(reading: Hba1cReading, unit: Hba1cUnit): string
  describeRange(range: DateRange): string
  describeFrequency(readingsPerDay: number): string
  describeMeal(meal: LinkedMeal): string
  describePage(pageNumber: number, pageCount: number): string
}

/** Beyond a year, a day and month can occur twice in the range. */
export function isYearNeeded(range: DateRange): boolean {
  return countDays(range) > 365
}

/** Returns the result in both units, the user's own first. */
export function formatHba1cPair(
  reading: Hba1cReading,
  { settings }: Report,
  locale: ReportLocale,
): [string, string] {
  const otherUnit = getOtherHba1cUnit(settings.hba1cUnit)
  return [locale.formatHba1c(reading, settings.hba1cUnit), locale.formatHba1c(reading, otherUnit)]
}
