import {
  copyPreviousWeek,
  listSlots,
  mapRecipesById,
  moveEntry,
  sumCarbs,
  type MealsPerDay,
} from '../../src'
import { buildPlanEntry, buildRecipe } from '../support/builders'

describe('listSlots', () => {
  it.each<[MealsPerDay, number[]]>([
    [2, [2, 4]],
    [3, [0, 2, 4]],
    [4, [0, 2, 3, 4]],
    [5, [0, 1, 2, 3, 4]],
  ])('gives the slots of %i meals a day', (mealsPerDay, slots) => {
    expect(listSlots(mealsPerDay)).toEqual(slots)
  })

  it('keeps an occupied slot when four meals a day are lowered to three', () => {
    expect(listSlots(3, [buildPlanEntry({ slot: 3 })])).toEqual([0, 2, 3, 4])
  })
})

describe('sumCarbs', () => {
  it('counts one serving of each meal', () => {
    const recipe = buildRecipe({ carbsG: 40 })
    const entries = [buildPlanEntry({ recipeId: recipe.id, servings: 4 })]

    expect(sumCarbs(entries, mapRecipesById([recipe]))).toEqual({ carbsG: 40, isIncomplete: false })
  })

  it('is incomplete with a free-text meal', () => {
    expect(sumCarbs([buildPlanEntry({ freeText: 'Café' })], new Map()).isIncomplete).toBe(true)
  })
})

describe('copyPreviousWeek', () => {
  const previousEntry = buildPlanEntry({ date: '2027-01-07', freeText: 'Café' })

  it('copies a meal to the same weekday', () => {
    expect(copyPreviousWeek([previousEntry], [], '2027-01-14')).toMatchObject([
      { date: '2027-01-14', freeText: 'Café' },
    ])
  })

  it('skips an occupied slot', () => {
    expect(
      copyPreviousWeek([previousEntry], [buildPlanEntry({ date: '2027-01-14' })], '2027-01-11'),
    ).toEqual([])
  })

  it('skips a day that has passed', () => {
    expect(copyPreviousWeek([previousEntry], [], '2027-01-15')).toEqual([])
  })
})

describe('moveEntry', () => {
  it('exchanges positions with the occupant', () => {
    const lunch = buildPlanEntry({ slot: 2 })
    const dinner = buildPlanEntry({ slot: 4 })

    expect(moveEntry(lunch, dinner, dinner)).toEqual([
      { ...lunch, slot: 4 },
      { ...dinner, slot: 2 },
    ])
  })
})
