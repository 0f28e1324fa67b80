import { z } from 'zod'
import { foldText } from '../text'

/** In the order of a walk through a supermarket. */
export const AISLES = ['produce', 'meat_fish', 'dairy', 'grocery', 'frozen', 'other'] as const
export const MAX_ITEM_NAME_LENGTH = 80
export const MAX_ITEM_UNIT_LENGTH = 16

export const shoppingItemSchema = z.object({
  id: z.string().min(1),
  name: z.string().trim().min(1).max(MAX_ITEM_NAME_LENGTH),
  quantity: z.number().positive().nullable(),
  unit: z.string().max(MAX_ITEM_UNIT_LENGTH).nullable(),
  aisle: z.enum(AISLES),
  checked: z.boolean(),
  source: z.enum(['plan', 'manual']),
  /** What a plan item was built from. Editing the item leaves it unchanged. */
  origin: z
    .object({ startDate: z.iso.date(), endDate: z.iso.date(), mergeKey: z.string() })
    .nullable(),
  createdAt: z.iso.datetime(),
})

export type Aisle = (typeof AISLES)[number]
export type ShoppingItem = z.infer<typeof shoppingItemSchema>

/** Groups by aisle and sorts by name, which keeps different units of one ingredient adjacent. */
export function groupByAisle(items: ShoppingItem[]): { aisle: Aisle; items: ShoppingItem[] }[] {
  const sortedItems = items
    .map((item) => ({
      item,
      sortKey: `${item.origin?.mergeKey ?? foldText(item.name)} ${item.createdAt}`,
    }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ item }) => item)

  return AISLES.map((aisle) => ({
    aisle,
    items: sortedItems.filter((item) => item.aisle === aisle),
  })).filter((group) => group.items.length > 0)
}
