import { addDays, isGlucoseReading, type Reading, type ReadingContext } from '@steadyfork/core'
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query'
import { useAccount } from '../../providers/contexts'
import { useToday } from '../../providers/TodayProvider'
import {
  findLastGlucoseReading,
  findReading,
  listHba1cReadings,
  listLatestHba1cReadings,
  listReadingPage,
  listReadings,
  listRecipeReadings,
  READING_PAGE_SIZE,
} from '../../storage/readingRepository'
import { QUERY_KEYS } from '../queryKeys'

export function useReadingPages(context: ReadingContext | null) {
  const { database } = useAccount()
  return useInfiniteQuery({
    queryKey: [...QUERY_KEYS.readings, 'pages', context],
    queryFn: ({ pageParam }) => listReadingPage(database, context, pageParam),
    initialPageParam: null as Reading | null,
    getNextPageParam: (page) => (page.length === READING_PAGE_SIZE ? page.at(-1) : undefined),
    placeholderData: keepPreviousData,
  })
}

/** The glucose readings of the last `dayCount` days, today included, with that range. */
export function useRecentGlucoseReadings(dayCount: number) {
  const { database } = useAccount()
  const today = useToday()
  return useQuery({
    queryKey: [...QUERY_KEYS.readings, 'recent', today, dayCount],
    async queryFn() {
      const range = { startDate: addDays(today, 1 - dayCount), endDate: today }
      return { range, readings: (await listReadings(database, range)).filter(isGlucoseReading) }
    },
    placeholderData: keepPreviousData,
  })
}

export function useLastGlucoseReading() {
  const { database } = useAccount()
  return useQuery({
    queryKey: [...QUERY_KEYS.readings, 'lastGlucose'],
    queryFn: () => findLastGlucoseReading(database),
  })
}

export function useLatestHba1cReading() {
  const { database } = useAccount()
  const today = useToday()
  return useQuery({
    queryKey: [...QUERY_KEYS.readings, 'latestHba1c', today],
    queryFn: async () => (await listLatestHba1cReadings(database, today, 1))[0] ?? null,
    placeholderData: keepPreviousData,
  })
}

export function useHba1cReadings() {
  const { database } = useAccount()
  return useQuery({
    queryKey: [...QUERY_KEYS.readings, 'hba1cHistory'],
    queryFn: () => listHba1cReadings(database),
  })
}

export function useRecipeReadings(recipeId: string) {
  const { database } = useAccount()
  return useQuery({
    queryKey: [...QUERY_KEYS.readings, 'recipe', recipeId],
    queryFn: () => listRecipeReadings(database, recipeId),
  })
}

export function useReading(id: string | undefined) {
  const { database } = useAccount()
  return useQuery({
    queryKey: [...QUERY_KEYS.readings, 'byId', id],
    queryFn: () => (id === undefined ? null : findReading(database, id)),
    initialData: id === undefined ? null : undefined,
    // The form copies the first result, which must not come from an invalidated cache entry.
    gcTime: 0,
  })
}
