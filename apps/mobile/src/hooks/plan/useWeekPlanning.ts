import {
  getWeekRange,
  suggestAlternatives,
  type DateRange,
  type PlanEntry,
  type PlanPosition,
} from '@steadyfork/core'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useAccount, useAdapters, useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { useToast } from '../../providers/ToastProvider'
import { useToday } from '../../providers/TodayProvider'
import { copyPreviousPlanWeek, fillPlanWeek, readPlanningInput } from '../../services/editPlan'
import { deletePlanEntries } from '../../storage/planRepository'
import { getCatalogueQueryOptions } from '../catalogue/useCatalogue'
import { QUERY_KEYS } from '../queryKeys'
import { useLocalMutation } from '../useLocalMutation'
import { useUndoToast } from '../useUndoToast'

function usePlanningRequest() {
  const { database } = useAccount()
  const { getCurrentTime } = useAdapters()
  const profile = useProfile()
  const queryClient = useQueryClient()

  return async (week: DateRange) => ({
    week,
    profile,
    seed: getCurrentTime().getTime(),
    catalogue: await queryClient.fetchQuery(getCatalogueQueryOptions(database, 'recipe')),
  })
}

/** Announces added entries, with one Undo for all of them. */
function useAdditionToast() {
  const showToast = useToast()
  const showUndoToast = useUndoToast()
  const removal = useLocalMutation({ changedScopes: ['plan'], write: deletePlanEntries })

  return (message: string, entries: PlanEntry[]) =>
    entries.length > 0
      ? showUndoToast(message, () => removal.mutate(entries))
      : showToast({ message })
}

export function useFillWeek() {
  const { t } = useTranslation()
  const today = useToday()
  const buildRequest = usePlanningRequest()
  const showAdditionToast = useAdditionToast()

  function describeResult(
    addedCount: number,
    unfilledCount: number,
    hasCatalogue: boolean,
  ): string {
    if (!hasCatalogue) return t('recipes.needsFirstConnection')
    if (addedCount + unfilledCount === 0) return t('plan.nothingToFill')
    const addedText = t('plan.mealsAdded', { count: addedCount })
    return unfilledCount === 0
      ? addedText
      : `${addedText} ${t('plan.unfilled', { count: unfilledCount })}`
  }

  return useLocalMutation({
    changedScopes: ['plan'],
    async write(database, week: DateRange) {
      const request = await buildRequest(week)
      return {
        ...(await fillPlanWeek(database, request, today)),
        hasCatalogue: request.catalogue.length > 0,
      }
    },
    onSuccess: ({ entries, unfilledCount, hasCatalogue }) =>
      showAdditionToast(describeResult(entries.length, unfilledCount, hasCatalogue), entries),
  })
}

export function useCopyPreviousWeek() {
  const { t } = useTranslation()
  const today = useToday()
  const showAdditionToast = useAdditionToast()

  return useLocalMutation({
    changedScopes: ['plan'],
    write: (database, week: DateRange) => copyPreviousPlanWeek(database, week, today),
    onSuccess: (entries) =>
      showAdditionToast(
        entries.length > 0
          ? t('plan.mealsAdded', { count: entries.length })
          : t('plan.nothingToCopy'),
        entries,
      ),
  })
}

export function useAlternatives(position: PlanPosition) {
  const { database } = useAccount()
  const { firstWeekday } = useLocale()
  const buildRequest = usePlanningRequest()

  return useQuery({
    queryKey: [...QUERY_KEYS.recipes, 'alternatives', position.date, position.slot],
    async queryFn() {
      const request = await buildRequest(getWeekRange(position.date, firstWeekday))
      return suggestAlternatives(await readPlanningInput(database, request), position)
    },
    gcTime: 0,
  })
}
