import type { CatalogueKind } from './catalogueRepository'
import type { Queryable } from './database'
import { insertRows, selectRows, type Table } from './table'

export interface SyncState {
  kind: CatalogueKind
  cursor: string
  importId: string | null
  /** Increases whenever the server restarts the sync from the beginning. */
  generation: number
}

const SYNC_STATE_TABLE: Table<SyncState> = {
  name: 'syncStates',
  columns: { kind: 'value', cursor: 'value', importId: 'value', generation: 'value' },
}

export async function findSyncState(
  database: Queryable,
  kind: CatalogueKind,
): Promise<SyncState | undefined> {
  const [state] = await selectRows(database, SYNC_STATE_TABLE, 'WHERE kind = ?', [kind])
  return state
}

export async function saveSyncState(database: Queryable, state: SyncState): Promise<void> {
  await insertRows(database, SYNC_STATE_TABLE, [state], 'overwrite')
}
