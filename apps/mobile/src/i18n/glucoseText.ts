import {
  convertToDisplayUnit,
  GLUCOSE_DECIMAL_COUNTS,
  type GlucoseInputError,
  type GlucoseLimits,
  type GlucoseUnit,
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
