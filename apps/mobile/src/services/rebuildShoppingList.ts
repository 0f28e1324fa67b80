import { buildPlanItems, type DateRange } from '@steadyfork/core'
import { randomUUID } from 'expo-crypto'
import type { Database } from '../storage/database'
import {
  deleteShoppingItems,
  listShoppingItems,
  saveShoppingItems,
} from '../storage/shoppingRepository'
import { readPlan } from './readPlan'

/** Replaces the unchecked plan items. Manual and checked items stay. */
export function rebuildShoppingList(
  database: Database,
  range: DateRange,
  now: Date,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const existingItems = await listShoppingItems(transaction)
    const newItems = buildPlanItems(await readPlan(transaction, range), range, existingItems).map(
      (item) => ({
        ...item,
        id: randomUUID(),
        createdAt: now.toISOString(),
      }),
    )
    await deleteShoppingItems(
      transaction,
      existingItems.filter((item) => item.source === 'plan' && !item.checked),
    )
    await saveShoppingItems(transaction, newItems)
  })
}
