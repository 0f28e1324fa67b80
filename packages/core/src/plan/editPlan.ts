import { addDays, DAYS_PER_WEEK, type CalendarDate } from '../calendar'
import { findEntryAt, type PlanEntry, type PlanPosition } from './planEntry'

/** Returns the previous week's entries, a week later, for the empty slots from `firstDate` on. */
export function copyPreviousWeek(
  previousEntries: PlanEntry[],
  currentEntries: PlanEntry[],
  firstDate: CalendarDate,
): Omit<PlanEntry, 'id'>[] {
  return previousEntries
    .map(({ id: _id, ...entry }) => ({ ...entry, date: addDays(entry.date, DAYS_PER_WEEK) }))
    .filter((entry) => entry.date >= firstDate && !findEntryAt(currentEntries, entry))
}

/** Returns the moved entry and, if the destination has an occupant, that one in exchange. */
export function moveEntry(
  entry: PlanEntry,
  { date, slot }: PlanPosition,
  occupant?: PlanEntry,
): PlanEntry[] {
  const movedEntry = { ...entry, date, slot }
  return occupant ? [movedEntry, { ...occupant, date: entry.date, slot: entry.slot }] : [movedEntry]
}
