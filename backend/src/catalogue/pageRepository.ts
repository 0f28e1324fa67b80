import { getOnlyRow, type Queryable } from '../database/pool.js'

const PAGE_SIZE = 200

export type CatalogueKind = 'recipe' | 'article'

interface Change<Content> {
  id: string
  version: number
  content: Content
  is_withdrawn: boolean
}

interface PageRow<Content> {
  changes: Change<Content>[]
  change_count: number
  import_id: string | null
  is_reset: boolean
}

// One statement reads one snapshot, so the import id always matches the changes.
const PAGE_QUERY = `
  WITH request AS (
    SELECT $3::uuid IS NOT NULL AND NOT EXISTS (SELECT FROM content_imports WHERE id = $3) AS is_reset
  ), pending AS NOT MATERIALIZED (
    SELECT id, version, content, is_withdrawn FROM catalogue_items
    WHERE kind = $1 AND version > (SELECT CASE WHEN is_reset THEN 0 ELSE $2::bigint END FROM request)
  )
  SELECT
    (SELECT coalesce(json_agg(page ORDER BY version), '[]')
     FROM (SELECT * FROM pending ORDER BY version LIMIT ${PAGE_SIZE}) AS page) AS changes,
    (SELECT count(*)::int FROM pending) AS change_count,
    (SELECT id FROM content_imports ORDER BY sequence_number DESC LIMIT 1) AS import_id,
    is_reset
  FROM request`

/** Returns the next changes after `sinceVersion`, or from the start if `importId` is unknown. */
export async function readCataloguePage<Content>(
  database: Queryable,
  {
    kind,
    sinceVersion,
    importId,
  }: { kind: CatalogueKind; sinceVersion: number; importId?: string },
) {
  const row = getOnlyRow(
    await database.query<PageRow<Content>>(PAGE_QUERY, [kind, sinceVersion, importId]),
  )
  const remainingCount = row.change_count - row.changes.length
  return {
    changes: row.changes.filter((change) => !change.is_withdrawn),
    withdrawnIds: row.changes.filter((change) => change.is_withdrawn).map((change) => change.id),
    lastVersion: row.changes.at(-1)?.version ?? (row.is_reset ? 0 : sinceVersion),
    hasMore: remainingCount > 0,
    remainingCount,
    importId: row.import_id,
    isReset: row.is_reset,
  }
}
