import type { ShoppingItem } from '@steadyfork/core'
import type { Queryable } from './database'
import { IN_JSON_ARRAY, insertRows, selectRows } from './table'
import { SHOPPING_ITEM_TABLE } from './tables'

export function listShoppingItems(database: Queryable): Promise<ShoppingItem[]> {
  return selectRows(database, SHOPPING_ITEM_TABLE, 'ORDER BY rowid')
}

export async function saveShoppingItems(database: Queryable, items: ShoppingItem[]): Promise<void> {
  await insertRows(database, SHOPPING_ITEM_TABLE, items, 'overwrite')
}

export async function deleteShoppingItems(
  database: Queryable,
  items: ShoppingItem[],
): Promise<void> {
  await database.execute(`DELETE FROM shoppingItems WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(items.map((item) => item.id)),
  ])
}
