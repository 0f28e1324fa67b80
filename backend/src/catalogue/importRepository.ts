import type pg from 'pg'
import type { StoredArticle } from '../articles/schemas.js'
import { runTransaction, type Queryable } from '../database/pool.js'
import type { StoredRecipe } from '../recipes/schemas.js'
import type { CatalogueKind } from './pageRepository.js'

export interface Catalogue {
  recipes: StoredRecipe[]
  articles: StoredArticle[]
}

// Changed rows are numbered in md5 order, so that the first page mixes meal types and cuisines.
const REPLACE_ITEMS_QUERY = `
  WITH incoming AS (
    SELECT content ->> 'id' AS id, content FROM jsonb_array_elements($2) AS content
  ), stored AS (
    SELECT * FROM catalogue_items WHERE kind = $1
  ), target AS (
    SELECT id, coalesce(incoming.content, stored.content) AS content,
           incoming.content IS NULL AS is_withdrawn
    FROM incoming FULL JOIN stored USING (id)
  ), changed AS (
    SELECT * FROM target EXCEPT SELECT id, content, is_withdrawn FROM stored
  )
  INSERT INTO catalogue_items (kind, id, content, is_withdrawn, version)
  SELECT $1, id, content, is_withdrawn,
         (SELECT greatest(max(version), $3::bigint) FROM stored) + row_number() OVER (ORDER BY md5(id))
  FROM changed
  ON CONFLICT (kind, id) DO UPDATE
  SET content = excluded.content, is_withdrawn = excluded.is_withdrawn, version = excluded.version`

async function replaceItems(
  client: Queryable,
  kind: CatalogueKind,
  items: object[],
  minVersion: number,
): Promise<number> {
  const result = await client.query(REPLACE_ITEMS_QUERY, [kind, JSON.stringify(items), minVersion])
  return result.rowCount ?? 0
}

/** Stores new and changed items, and withdraws those that `catalogue` no longer holds. */
export function importCatalogue(pool: pg.Pool, catalogue: Catalogue) {
  return runTransaction(pool, async (client) => {
    // Serialising imports makes versions visible in increasing order, so no client skips one.
    await client.query("SELECT pg_advisory_xact_lock(hashtext('catalogue_items'))")
    const changedRecipeCount = await replaceItems(client, 'recipe', catalogue.recipes, 0)
    const changedArticleCount = await replaceItems(
      client,
      'article',
      catalogue.articles,
      Date.now(),
    )
    if (changedRecipeCount + changedArticleCount > 0) {
      await client.query('INSERT INTO content_imports DEFAULT VALUES')
    }
    return { changedRecipeCount, changedArticleCount }
  })
}
