import {
  findEntryAt,
  getEntryTitle,
  type CalendarDate,
  type DateRange,
  type PlanPosition,
} from '@steadyfork/core'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useAccount } from '../../providers/contexts'
import { readPlan } from '../../services/readPlan'
import { QUERY_KEYS } from '../queryKeys'

export function usePlan(range: DateRange) {
  const { database } = useAccount()
  return useQuery({
    queryKey: [...QUERY_KEYS.plan, range.startDate, range.endDate],
    queryFn: () => readPlan(database, range),
    placeholderData: keepPreviousData,
  })
}

export function useDayPlan(date: CalendarDate) {
  return usePlan({ startDate: date, endDate: date })
}

/** The meal at `position`, if it holds one. */
export function useOccupant(position: PlanPosition) {
  const { data: plan, isFetching } = useDayPlan(position.date)
  const entry = plan && findEntryAt(plan.entries, position)
  return {
    occupant: entry && { id: entry.id, title: getEntryTitle(entry, plan.recipesById) },
    isFetching,
  }
}
