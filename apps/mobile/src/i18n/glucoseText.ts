import {
  convertToDisplayUnit,
  getHba1cValue,
  GLUCOSE_DECIMAL_COUNTS,
  HBA1C_DECIMAL_COUNTS,
  HBA1C_LIMITS,
  READING_LIMITS,
  type GlucoseInputError,
  type GlucoseLimits,
  type GlucoseSettings,
  type GlucoseStatistics,
  type GlucoseUnit,
  type Hba1cUnit,
  type Hba1cValue,
  type LinkedMeal,
  type ReadingDraft,
} from '@steadyfork/core'
import type { TFunction } from 'i18next'
import type { Formatters } from './formatters'

/** Formats a stored value in the display unit, without the unit's name. */
export function formatGlucose(
  { formatNumber }: Formatters,
  valueMgdl: number,
  unit: GlucoseUnit,
): string {
  return formatNumber(convertToDisplayUnit(valueMgdl, unit), GLUCOSE_DECIMAL_COUNTS[unit])
}

/** Returns "126 mg/dL". */
export function formatGlucoseWithUnit(
  t: TFunction,
  formatters: Formatters,
  valueMgdl: number,
  unit: GlucoseUnit,
): string {
  return t('diary.valueWithUnit', {
    value: formatGlucose(formatters, valueMgdl, unit),
    unit: t(`common.glucoseUnits.${unit}`),
  })
}

/** Formats a stored value in `unit`, without the unit's name. */
export function formatHba1cNumber(
  { formatNumber }: Formatters,
  value: Hba1cValue,
  unit: Hba1cUnit,
): string {
  return formatNumber(getHba1cValue(value, unit), HBA1C_DECIMAL_COUNTS[unit])
}

/** Returns "7.2 %" or "55 mmol/mol". */
export function formatHba1c(
  t: TFunction,
  formatters: Formatters,
  value: Hba1cValue,
  unit: Hba1cUnit,
): string {
  return t('diary.valueWithUnit', {
    value: formatHba1cNumber(formatters, value, unit),
    unit: t(`common.hba1cUnits.${unit}`),
  })
}

export function describeGlucoseInputError(
  t: TFunction,
  formatters: Formatters,
  { reason, unit, limits }: { reason: GlucoseInputError; unit: GlucoseUnit; limits: GlucoseLimits },
): string {
  if (reason === 'too_many_decimals') return t('errors.oneDecimal')
  return t('errors.outOfRange', {
    min: formatGlucose(formatters, limits.minMgdl, unit),
    max: formatGlucose(formatters, limits.maxMgdl, unit),
  })
}

export function describeDraftError(
  t: TFunction,
  formatters: Formatters,
  { type, glucoseUnit, hba1cUnit }: ReadingDraft,
  reason: GlucoseInputError,
): string {
  if (type === 'glucose') {
    return describeGlucoseInputError(t, formatters, {
      reason,
      unit: glucoseUnit,
      limits: READING_LIMITS,
    })
  }
  const decimalCount = HBA1C_DECIMAL_COUNTS[hba1cUnit]
  if (reason === 'too_many_decimals') {
    return t(decimalCount === 0 ? 'diary.form.wholeNumber' : 'errors.oneDecimal')
  }
  const { min, max } = HBA1C_LIMITS[hba1cUnit]
  return t('errors.outOfRange', {
    min: formatters.formatNumber(min, decimalCount),
    max: formatters.formatNumber(max, decimalCount),
  })
}

/** The chart's alternative text for screen readers. */
export function describeChart(
  t: TFunction,
  formatters: Formatters,
  {
    statistics,
    settings,
    dayCount,
  }: { statistics: GlucoseStatistics; settings: GlucoseSettings; dayCount: number },
): string {
  const formatValue = (valueMgdl: number) =>
    formatGlucoseWithUnit(t, formatters, valueMgdl, settings.glucoseUnit)
  return t('diary.chart.summary', {
    ...statistics.statusCounts,
    dayCount,
    count: statistics.count,
    min: formatValue(statistics.minMgdl),
    max: formatValue(statistics.maxMgdl),
    mean: formatValue(statistics.meanMgdl),
    targetLow: formatValue(settings.targetLow),
    targetHigh: formatValue(settings.targetHigh),
  })
}

/** Returns "`text` · 43 g carbs", or `text` alone for a free-text meal. */
export function appendMealCarbs(t: TFunction, text: string, { carbsG }: LinkedMeal): string {
  if (carbsG === null) return text
  return `${text} · ${t('recipes.carbsAmount', { value: Math.round(carbsG) })}`
}
