import {
  buildReportCsv,
  buildReportHtml,
  READING_CONTEXTS,
  DAY_MS,
  type DateRange,
  type GlucoseReading,
  type Paper,
  type Profile,
  type Report,
} from '@steadyfork/core'
import { createI18n } from '../../src/i18n/createI18n'
import { createFormatters } from '../../src/i18n/formatters'
import { createReportLocale } from '../../src/i18n/reportText'
import { LIGHT_COLORS } from '../../src/theme/colors'
import { buildGlucoseReading, buildProfile } from './builders'

/** The 90 days that end on TODAY. */
export const REPORT_RANGE = { startDate: '2026-10-16', endDate: '2027-01-13' }

export interface ReportOptions extends Partial<Omit<Report, 'settings'>> {
  profile?: Partial<Profile>
  localeTag?: string
  name?: string
  paper?: Paper
}

function buildReport({ profile, localeTag = 'en-GB', ...overrides }: ReportOptions) {
  const report: Report = {
    range: REPORT_RANGE,
    readings: [],
    recentHba1cReadings: [],
    includesNotes: false,
    settings: buildProfile(profile),
    ...overrides,
  }
  const formatters = { localeTag, ...createFormatters(localeTag, localeTag !== 'en-US') }
  const { t } = createI18n(localeTag)
  return { report, locale: createReportLocale(t, formatters, report.settings.glucoseUnit) }
}

export function renderReportHtml({ name = '', paper = 'a4', ...options }: ReportOptions): string {
  const { report, locale } = buildReport(options)
  return buildReportHtml(report, locale, { name, paper, colors: LIGHT_COLORS })
}

export function renderReportCsv(options: ReportOptions): string {
  const { report, locale } = buildReport(options)
  return buildReportCsv(report, locale)
}

/** Returns `count` readings, evenly spread over `range`, in every context and status. */
export function buildReadingSeries(
  count: number,
  overrides: Partial<GlucoseReading> = {},
  { startDate, endDate }: DateRange = REPORT_RANGE,
): GlucoseReading[] {
  const startMs = Date.parse(startDate)
  const intervalMs = (Date.parse(endDate) + DAY_MS - startMs) / count
  return Array.from({ length: count }, (_, index) =>
    buildGlucoseReading({
      takenAt: new Date(startMs + (index + 0.3) * intervalMs).toISOString(),
      valueMgdl: Math.round(135 + 45 * Math.sin(index * 1.7) + 30 * Math.sin(index * 0.23)),
      context: READING_CONTEXTS[index % READING_CONTEXTS.length],
      ...overrides,
    }),
  )
}
