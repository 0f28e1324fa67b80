import type { ApiClient, CataloguePage } from '@steadyfork/api-client'
import {
  saveSyncedItems,
  withdrawEarlierGenerations,
  withdrawItems,
  type CatalogueKind,
} from '../storage/catalogueRepository'
import type { Database } from '../storage/database'
import { findSyncState, saveSyncState, type SyncState } from '../storage/syncStateRepository'

export interface SyncProgress {
  pageCount: number
  /** The number of items stored or withdrawn so far. */
  changeCount: number
  remainingCount: number
}

/** Stores a page with its cursor in one transaction, and returns the number of changes. */
function storePage(
  database: Database,
  page: CataloguePage<{ id: string }>,
  state: SyncState,
): Promise<number> {
  const { kind, generation } = state
  return database.runTransaction(async (transaction) => {
    await saveSyncedItems(transaction, kind, page.items, generation)
    await saveSyncState(transaction, state)
    const withdrawnCount = await withdrawItems(transaction, kind, page.withdrawnIds)
    // What a restarted sync has not delivered by its last page is no longer on the server.
    const missingCount = page.hasMore
      ? 0
      : await withdrawEarlierGenerations(transaction, kind, generation)
    return page.items.length + withdrawnCount + missingCount
  })
}

/** Downloads the changes since the stored cursor. An interrupted sync resumes at the next page. */
export async function syncCatalogue(
  database: Database,
  apiClient: Pick<ApiClient, 'fetchRecipePage' | 'fetchArticlePage'>,
  kind: CatalogueKind,
  onProgress: (progress: SyncProgress) => void,
): Promise<void> {
  const fetchPage = kind === 'recipe' ? apiClient.fetchRecipePage : apiClient.fetchArticlePage
  let state = await findSyncState(database, kind)
  let changeCount = 0

  for (let pageCount = 1; ; pageCount += 1) {
    const page = await fetchPage({ since: state?.cursor, importId: state?.importId ?? undefined })
    const generation = (state?.generation ?? 0) + (page.isReset ? 1 : 0)
    state = { kind, cursor: page.nextCursor, importId: page.importId, generation }
    changeCount += await storePage(database, page, state)
    onProgress({ pageCount, changeCount, remainingCount: page.remainingCount })
    if (!page.hasMore) return
  }
}
