import {
  countDays,
  roundToDecimals,
  type DateRange,
  type GlucoseUnit,
  type ReportLocale,
} from '@steadyfork/core'
import type { TFunction } from 'i18next'
import type { Formatters } from './formatters'
import { formatGlucose, formatHba1c } from './glucoseText'

export function formatReportFileName(
  t: TFunction,
  { startDate, endDate }: DateRange,
  extension: 'pdf' | 'csv',
): string {
  return `${t('report.fileName', { startDate, endDate })}.${extension}`
}

export function createReportLocale(
  t: TFunction,
  formatters: Formatters & { localeTag: string },
  unit: GlucoseUnit,
): ReportLocale {
  return {
    localeTag: formatters.localeTag,
    decimalSeparator: formatters.formatInputNumber(0.5).includes(',') ? ',' : '.',
    labels: t('report.labels', { returnObjects: true }),
    contexts: t('diary.contexts', { returnObjects: true }),
    statuses: t('diary.statuses', { returnObjects: true }),
    sources: t('report.sources', { returnObjects: true }),
    glucoseUnit: t(`common.glucoseUnits.${unit}`),
    medicalNotice: t('common.medicalNotice'),
    formatDate: formatters.formatDate,
    formatTime: formatters.formatTime,
    formatNumber: formatters.formatNumber,
    formatPercent: (value) => t('diary.percent', { value }),
    formatGlucose: (valueMgdl) => formatGlucose(formatters, valueMgdl, unit),
    formatHba1c: (reading, hba1cUnit) => formatHba1c(t, formatters, reading, hba1cUnit),
    describeRange: (range) =>
      `${formatters.formatDateRange(range, 'longWithYear')} (${t('report.days', { count: countDays(range) })})`,
    describeFrequency: (readingsPerDay) =>
      t('report.frequency', { value: roundToDecimals(readingsPerDay, readingsPerDay < 1 ? 2 : 1) }),
    describeMeal: ({ title, carbsG }) =>
      carbsG === null ? title : t('report.mealWithCarbs', { title, carbsG: Math.round(carbsG) }),
    describePage: (pageNumber, pageCount) => t('report.page', { pageNumber, pageCount }),
  }
}
