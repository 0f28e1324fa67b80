import type { Favourite } from '@steadyfork/core'
import type { Queryable } from './database'
import { insertRows, selectRows } from './table'
import { FAVOURITE_TABLE } from './tables'

export async function listFavouriteIds(database: Queryable): Promise<string[]> {
  const favourites = await selectRows(database, FAVOURITE_TABLE, 'ORDER BY createdAt DESC')
  return favourites.map((favourite) => favourite.recipeId)
}

export async function insertFavourite(database: Queryable, favourite: Favourite): Promise<void> {
  await insertRows(database, FAVOURITE_TABLE, [favourite], 'keep_existing')
}

export async function deleteFavourite(database: Queryable, recipeId: string): Promise<void> {
  await database.execute('DELETE FROM favourites WHERE recipeId = ?', [recipeId])
}
