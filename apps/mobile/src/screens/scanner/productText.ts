import {
  roundToDecimals,
  type NutritionLabel,
  type ProductNutrient,
  type ScannedProduct,
} from '@steadyfork/core'
import type { TFunction } from 'i18next'

/** In display order: carbohydrate first, then the nutrients that have a level. */
export const DISPLAYED_NUTRIENTS: ProductNutrient[] = [
  'carbsG',
  'sugarsG',
  'fatG',
  'satFatG',
  'saltG',
  'fibreG',
  'proteinG',
  'kcal',
]

export function getPortionUnit({ isDrink }: Pick<NutritionLabel, 'isDrink'>) {
  return isDrink ? 'ml' : 'g'
}

export function describeBasis(t: TFunction, product: ScannedProduct): string {
  const unit = getPortionUnit(product)
  return t(product.isPrepared ? 'scanner.per100Prepared' : 'scanner.per100', { unit })
}

export function describeNutrientValue(
  t: TFunction,
  { per100g }: NutritionLabel,
  nutrient: ProductNutrient,
): string {
  const value = per100g[nutrient]
  if (value === null) return t('scanner.notGiven')
  return nutrient === 'kcal'
    ? t('scanner.kcal', { value: Math.round(value) })
    : t('common.grams', { value: roundToDecimals(value, 2) })
}

export function describeCarbs(t: TFunction, product: ScannedProduct): string {
  const { carbsG } = product.per100g
  if (carbsG === null) return t('scanner.carbsNotGiven')
  return t(product.isPrepared ? 'scanner.carbsPer100Prepared' : 'scanner.carbsPer100', {
    value: roundToDecimals(carbsG, 2),
    portionUnit: getPortionUnit(product),
  })
}

export function isGradeEstimated({ grade, gradeSource }: ScannedProduct): boolean {
  return grade !== 'unknown' && gradeSource === 'estimate'
}

export function describeGrade(t: TFunction, product: ScannedProduct): string {
  const { grade } = product
  if (grade === 'unknown') return t('scanner.qualities.unknown')
  return t(isGradeEstimated(product) ? 'scanner.estimatedGrade' : 'scanner.grade', { grade })
}
