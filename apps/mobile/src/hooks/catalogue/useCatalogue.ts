import { queryOptions, useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { describeError } from '../../i18n/describeError'
import { useAccount } from '../../providers/contexts'
import { useToast } from '../../providers/ToastProvider'
import { listPublishedItems, type CatalogueKind } from '../../storage/catalogueRepository'
import type { Database } from '../../storage/database'
import { QUERY_KEYS } from '../queryKeys'
import { useCatalogueSync } from './useCatalogueSync'

export function getCatalogueQueryOptions<Kind extends CatalogueKind>(
  database: Database,
  kind: Kind,
) {
  return queryOptions({
    queryKey: [...QUERY_KEYS[kind === 'recipe' ? 'recipes' : 'articles'], 'published'],
    queryFn: () => listPublishedItems(database, kind),
    gcTime: Infinity,
    structuralSharing: false,
  })
}

/** The stored recipes or articles, or undefined while they load. */
export function useCatalogueItems<Kind extends CatalogueKind>(kind: Kind) {
  return useQuery(getCatalogueQueryOptions(useAccount().database, kind)).data
}

/** The stored items, with the state of their sync, for the screens that list them. */
export function useCatalogue<Kind extends CatalogueKind>(kind: Kind) {
  const { t } = useTranslation()
  const showToast = useToast()
  const stored = useQuery(getCatalogueQueryOptions(useAccount().database, kind))
  const sync = useCatalogueSync(kind)
  const [isRefreshing, setIsRefreshing] = useState(false)
  const isEmpty = !stored.data?.length

  async function refresh() {
    setIsRefreshing(true)
    if (stored.isError) await stored.refetch()
    const { error } = await sync.refetch({ cancelRefetch: false })
    setIsRefreshing(false)
    if (error && !isEmpty) showToast({ message: describeError(t, error) })
  }

  return {
    items: stored.data,
    /** Nothing is stored yet, and a read or a sync is under way. */
    isLoading: stored.isPending || (isEmpty && sync.isFetching),
    /** Set only when there is nothing to show: a failed refresh keeps the stored items. */
    error: isEmpty ? (stored.error ?? sync.error) : null,
    isRefreshing,
    refresh,
  }
}
