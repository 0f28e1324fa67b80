import { groupByAisle, type ShoppingItem } from '@steadyfork/core'
import type { TFunction } from 'i18next'
import type { Formatters } from './formatters'
import { capitalize, describeQuantity } from './recipeText'

/** Writes what is still to buy as plain text, by aisle. */
export function formatShoppingList(
  t: TFunction,
  formatters: Formatters,
  items: ShoppingItem[],
): string {
  const formatLine = (item: ShoppingItem) =>
    `• ${capitalize(item.name)} ${describeQuantity(t, formatters, item)}`.trim()
  const sections = groupByAisle(items.filter((item) => !item.checked)).map((group) =>
    [t(`shopping.aisles.${group.aisle}`), ...group.items.map(formatLine)].join('\n'),
  )
  return [t('shopping.title'), ...sections].join('\n\n')
}
