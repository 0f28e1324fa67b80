import { formatQuantity, type ProfileConflict } from '@steadyfork/core'
import type { TFunction } from 'i18next'
import type { Formatters } from './formatters'

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

export function describeUnit(t: TFunction, unit: string | null): string {
  if (unit === 'piece' || unit === null) return ''
  return unit === 'tsp' || unit === 'tbsp' ? t(`recipes.units.${unit}`) : unit
}

/** Returns "150 g", "1½ tsp" or "½", and an empty string when there is no quantity. */
export function describeQuantity(
  t: TFunction,
  { formatNumber }: Formatters,
  { quantity, unit }: { quantity: number | null; unit: string | null },
): string {
  if (quantity === null) return ''
  const formatted = formatQuantity(quantity, unit ?? '', formatNumber)
  return `${formatted.amount} ${describeUnit(t, formatted.unit)}`.trim()
}

/** Returns "Contains lactose, olives", or undefined when there is no conflict. */
export function describeConflicts(t: TFunction, conflicts: ProfileConflict[]): string | undefined {
  if (conflicts.length === 0) return undefined
  const names = conflicts.map((conflict) =>
    conflict.kind === 'tag' ? t(`recipes.tags.${conflict.tag}`) : conflict.ingredientName,
  )
  return t('recipes.contains', { list: [...new Set(names)].join(', ') })
}

export function describeDuration(t: TFunction, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60)
  const minutes = totalMinutes % 60
  if (hours === 0) return t('recipes.minutes', { minutes })
  return minutes === 0
    ? t('recipes.hours', { hours })
    : t('recipes.hoursAndMinutes', { hours, minutes })
}
