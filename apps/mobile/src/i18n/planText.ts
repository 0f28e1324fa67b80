import { sumCarbs, type PlanEntry, type PlanPosition, type RecipesById } from '@steadyfork/core'
import type { TFunction } from 'i18next'
import type { Formatters } from './formatters'

/** Returns "Dinner, Wed 13 Jan". */
export function describePosition(
  t: TFunction,
  { formatDate }: Formatters,
  { date, slot }: PlanPosition,
): string {
  return t('plan.position', {
    slot: t(`plan.slots.${slot}`),
    date: formatDate(date, 'shortWithWeekday'),
  })
}

/** Returns "112 g", or "46 g+" when a meal's carbohydrate is unknown. */
export function describeCarbTotal(
  t: TFunction,
  entries: PlanEntry[],
  recipesById: RecipesById,
): string {
  const { carbsG, isIncomplete } = sumCarbs(entries, recipesById)
  return `${t('common.grams', { value: carbsG })}${isIncomplete ? '+' : ''}`
}
