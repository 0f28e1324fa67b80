import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'
import { useApiClient } from '../../providers/ApiProvider'
import { useAccount } from '../../providers/contexts'
import { syncCatalogue, type SyncProgress } from '../../services/syncCatalogue'
import type { CatalogueKind } from '../../storage/catalogueRepository'
import { CATALOGUE_SCOPES, invalidateScopes, QUERY_KEYS } from '../queryKeys'

const getProgressKey = (kind: CatalogueKind) => [...QUERY_KEYS.sync, kind, 'progress']

/** Syncs when the account opens and when the app returns to the foreground. Callers share one sync. */
export function useCatalogueSync(kind: CatalogueKind) {
  const apiClient = useApiClient()
  const { database } = useAccount()
  const queryClient = useQueryClient()

  async function runSync(): Promise<null> {
    const refreshQueries = () => invalidateScopes(queryClient, CATALOGUE_SCOPES[kind])
    let hasChanges = false
    try {
      await syncCatalogue(database, apiClient, kind, (progress) => {
        hasChanges = progress.changeCount > 0
        queryClient.setQueryData(getProgressKey(kind), progress)
        // The first page is usable at once. Reloading after every page would take quadratic time.
        if (progress.pageCount === 1 && progress.remainingCount > 0) void refreshQueries()
      })
    } finally {
      if (hasChanges) await refreshQueries()
      queryClient.setQueryData(getProgressKey(kind), null)
    }
    return null
  }

  return useQuery({
    queryKey: [...QUERY_KEYS.sync, kind],
    queryFn: runSync,
    refetchOnWindowFocus: 'always',
  })
}

/** Returns the progress of the running sync, once its first page has arrived. */
export function useSyncProgress(kind: CatalogueKind): SyncProgress | null {
  return (
    useQuery<SyncProgress | null>({ queryKey: getProgressKey(kind), queryFn: skipToken }).data ??
    null
  )
}
