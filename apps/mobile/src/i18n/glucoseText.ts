import {
  convertToDisplayUnit,
  getHba1cValue,
  GLUCOSE_DECIMAL_COUNTS,
  HBA1C_DECIMAL_COUNTS,
  type GlucoseInputError,
  type GlucoseLimits,
  type GlucoseUnit,
  type Hba1cUnit,
  type Hba1cValue,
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

/** Returns "7.2 %" or "55 mmol/mol". */
export function formatHba1c(
  t: TFunction,
  { formatNumber }: Formatters,
  value: Hba1cValue,
  unit: Hba1cUnit,
): string {
  return t('diary.valueWithUnit', {
    value: formatNumber(getHba1cValue(value, unit), HBA1C_DECIMAL_COUNTS[unit]),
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
