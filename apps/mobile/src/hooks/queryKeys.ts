import type { QueryClient } from '@tanstack/react-query'

/** The first element of every query key. A hook appends its own name and parameters. */
export const QUERY_KEYS = {
  device: ['device'],
  accountDatabase: ['accountDatabase'],
  sync: ['sync'],
  productLookup: ['productLookup'],
  permissions: ['permissions'],
  profile: ['profile'],
  recipes: ['recipes'],
  articles: ['articles'],
  favourites: ['favourites'],
  plan: ['plan'],
  shopping: ['shopping'],
  readings: ['readings'],
  meters: ['meters'],
  scans: ['scans'],
  backup: ['backup'],
} as const

export type DataScope = keyof typeof QUERY_KEYS

/** What a restore or a deletion of local data changes. */
export const USER_DATA_SCOPES: DataScope[] = [
  'profile',
  'favourites',
  'plan',
  'shopping',
  'readings',
  'meters',
  'scans',
  'backup',
]

/** What a sync changes. Plan and favourite queries embed recipes. */
export const CATALOGUE_SCOPES: Record<'recipe' | 'article', DataScope[]> = {
  recipe: ['recipes', 'plan', 'favourites'],
  article: ['articles'],
}

export async function invalidateScopes(
  queryClient: QueryClient,
  scopes: DataScope[],
): Promise<void> {
  await Promise.all(
    scopes.map(async (scope) => {
      const filters = { queryKey: QUERY_KEYS[scope] }
      // Invalidation does not restart a first fetch, which may have read the data before the write.
      await queryClient.cancelQueries(filters)
      await queryClient.invalidateQueries(filters)
    }),
  )
}
