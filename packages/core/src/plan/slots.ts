import type { MealsPerDay } from '../profile'
import type { MealType } from '../recipes'

/** 0 breakfast, 1 morning snack, 2 lunch, 3 afternoon snack, 4 dinner. */
export const SLOTS = [0, 1, 2, 3, 4] as const
export type Slot = (typeof SLOTS)[number]

export const SLOT_MEAL_TYPES: Record<Slot, MealType> = {
  0: 'breakfast',
  1: 'snack',
  2: 'lunch',
  3: 'snack',
  4: 'dinner',
}

const SLOTS_BY_MEALS_PER_DAY: Record<MealsPerDay, Slot[]> = {
  2: [2, 4],
  3: [0, 2, 4],
  4: [0, 2, 3, 4],
  5: [0, 1, 2, 3, 4],
}

/** Returns the profile's slots, plus any that `entries` occupy. */
export function listSlots(mealsPerDay: MealsPerDay, entries: { slot: Slot }[] = []): Slot[] {
  return SLOTS.filter(
    (slot) =>
      SLOTS_BY_MEALS_PER_DAY[mealsPerDay].includes(slot) ||
      entries.some((entry) => entry.slot === slot),
  )
}

export const DEFAULT_SLOTS: Record<MealType, Slot> = { breakfast: 0, lunch: 2, snack: 3, dinner: 4 }
