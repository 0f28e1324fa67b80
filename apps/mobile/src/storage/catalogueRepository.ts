import type { Article, Recipe } from '@steadyfork/core'
import type { Queryable } from './database'
import { IN_JSON_ARRAY, insertRows, type Table } from './table'

export interface CatalogueItems {
  recipe: Recipe
  article: Article
}

export type CatalogueKind = keyof CatalogueItems

interface CatalogueRow {
  kind: CatalogueKind
  id: string
  content: object
  isWithdrawn: boolean
  /** The sync generation that last delivered the item. */
  generation: number
}

const CATALOGUE_TABLE: Table<CatalogueRow> = {
  name: 'catalogueItems',
  columns: {
    kind: 'value',
    id: 'value',
    content: 'json',
    isWithdrawn: 'boolean',
    generation: 'value',
  },
}

/** Lists the items that are not withdrawn, in the order in which they first arrived. */
export async function listPublishedItems<Kind extends CatalogueKind>(
  database: Queryable,
  kind: Kind,
): Promise<CatalogueItems[Kind][]> {
  const rows = await database.query<{ content: string }>(
    'SELECT content FROM catalogueItems WHERE kind = ? AND NOT isWithdrawn ORDER BY rowid',
    [kind],
  )
  return rows.map((row) => JSON.parse(row.content))
}

/** Includes withdrawn recipes, which stay readable from the plan and the favourites. */
export async function listRecipesByIds(database: Queryable, ids: string[]): Promise<Recipe[]> {
  const rows = await database.query<{ content: string }>(
    `SELECT content FROM catalogueItems WHERE kind = 'recipe' AND id ${IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  )
  return rows.map((row) => JSON.parse(row.content))
}

export async function saveSyncedItems(
  database: Queryable,
  kind: CatalogueKind,
  items: { id: string }[],
  generation: number,
): Promise<void> {
  const rows = items.map((content) => ({
    kind,
    id: content.id,
    content,
    isWithdrawn: false,
    generation,
  }))
  await insertRows(database, CATALOGUE_TABLE, rows, 'overwrite')
}

/** Adds the recipes that are missing as withdrawn, so that only a sync publishes them. */
export async function insertUnlistedRecipes(database: Queryable, recipes: Recipe[]): Promise<void> {
  const rows = recipes.map((content): CatalogueRow => ({
    kind: 'recipe',
    id: content.id,
    content,
    isWithdrawn: true,
    generation: 0,
  }))
  await insertRows(database, CATALOGUE_TABLE, rows, 'keep_existing')
}

export function withdrawItems(
  database: Queryable,
  kind: CatalogueKind,
  ids: string[],
): Promise<number> {
  return database.execute(
    `UPDATE catalogueItems SET isWithdrawn = 1 WHERE kind = ? AND id ${IN_JSON_ARRAY}`,
    [kind, JSON.stringify(ids)],
  )
}

export function withdrawEarlierGenerations(
  database: Queryable,
  kind: CatalogueKind,
  generation: number,
): Promise<number> {
  return database.execute(
    'UPDATE catalogueItems SET isWithdrawn = 1 WHERE kind = ? AND generation < ? AND NOT isWithdrawn',
    [kind, generation],
  )
}
