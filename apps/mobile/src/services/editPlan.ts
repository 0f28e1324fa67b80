import {
  copyPreviousWeek,
  createSeededRandom,
  DAYS_PER_WEEK,
  fillWeek,
  findEntryAt,
  moveEntry,
  shiftRange,
  type CalendarDate,
  type DateRange,
  type PlanEntry,
  type PlanningInput,
  type PlanPosition,
  type Profile,
  type Recipe,
} from '@steadyfork/core'
import { randomUUID } from 'expo-crypto'
import type { Database, Queryable } from '../storage/database'
import { listFavouriteIds } from '../storage/favouriteRepository'
import { deletePlanEntries, insertPlanEntries, listPlanEntries } from '../storage/planRepository'
import { readPlan } from './readPlan'

interface PlanningRequest {
  week: DateRange
  catalogue: Recipe[]
  profile: Profile
  seed: number
}

export async function readPlanningInput(
  database: Queryable,
  { week, catalogue, profile, seed }: PlanningRequest,
): Promise<PlanningInput> {
  return {
    plan: await readPlan(database, week),
    favouriteIds: new Set(await listFavouriteIds(database)),
    random: createSeededRandom(seed),
    catalogue,
    profile,
  }
}

export function fillPlanWeek(database: Database, request: PlanningRequest, today: CalendarDate) {
  return database.runTransaction(async (transaction) => {
    const { meals, unfilledCount } = fillWeek(
      await readPlanningInput(transaction, request),
      request.week,
      today,
    )
    const entries = meals.map(({ date, slot, recipe }): PlanEntry => ({
      id: randomUUID(),
      date,
      slot,
      recipeId: recipe.id,
      freeText: null,
      servings: request.profile.householdSize,
      isLeftover: false,
    }))
    await insertPlanEntries(transaction, entries, 'keep_existing')
    return { entries, unfilledCount }
  })
}

/** Returns the added entries. */
export function copyPreviousPlanWeek(
  database: Database,
  week: DateRange,
  today: CalendarDate,
): Promise<PlanEntry[]> {
  return database.runTransaction(async (transaction) => {
    const previousEntries = await listPlanEntries(transaction, shiftRange(week, -DAYS_PER_WEEK))
    const copies = copyPreviousWeek(
      previousEntries,
      await listPlanEntries(transaction, week),
      today,
    )
    const entries = copies.map((copy) => ({ ...copy, id: randomUUID() }))
    await insertPlanEntries(transaction, entries, 'keep_existing')
    return entries
  })
}

export function movePlanEntry(
  database: Database,
  entry: PlanEntry,
  destination: PlanPosition,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const dayEntries = await listPlanEntries(transaction, {
      startDate: destination.date,
      endDate: destination.date,
    })
    const movedEntries = moveEntry(entry, destination, findEntryAt(dayEntries, destination))
    await deletePlanEntries(transaction, movedEntries)
    await insertPlanEntries(transaction, movedEntries, 'keep_existing')
  })
}
