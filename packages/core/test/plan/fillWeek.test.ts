import fc from 'fast-check'
import {
  createSeededRandom,
  DIET_STYLES,
  fillWeek,
  findEntryAt,
  findProfileConflicts,
  INTOLERANCES,
  listDates,
  mapRecipesById,
  MEAL_TYPES,
  MEALS_PER_DAY_OPTIONS,
  SLOT_MEAL_TYPES,
  SLOTS,
  suggestAlternatives,
  type PlanEntry,
  type PlanningInput,
  type Recipe,
} from '../../src'
import {
  buildIngredient,
  buildPlanEntry,
  buildProfile,
  buildRecipe,
  CURRENT_WEEK,
  TODAY,
} from '../support/builders'

const FRIDAY = '2027-01-15'

function buildInput(
  catalogue: Recipe[],
  entries: PlanEntry[] = [],
  overrides: Partial<PlanningInput> = {},
): PlanningInput {
  return {
    plan: { entries, recipesById: mapRecipesById(catalogue) },
    catalogue,
    profile: buildProfile(),
    favouriteIds: new Set(),
    random: () => 0,
    ...overrides,
  }
}

/** Returns Friday's best dinner, given an optional lunch on that day. Ties go to the first dinner. */
function chooseDinner(dinners: Recipe[], lunch?: Recipe, overrides: Partial<PlanningInput> = {}) {
  const entries = lunch ? [buildPlanEntry({ date: FRIDAY, slot: 2, recipeId: lunch.id })] : []
  const catalogue = [...dinners, buildRecipe({ mealType: 'lunch' }), ...(lunch ? [lunch] : [])]
  return suggestAlternatives(buildInput(catalogue, entries, overrides), {
    date: FRIDAY,
    slot: 4,
  })[0]
}

describe('fillWeek', () => {
  const TAGS = [...INTOLERANCES, 'meat', 'pork', 'animal_rennet'] as const
  const NAMES = ['leek', 'olives', 'kale']

  const scenarioArbitrary = fc
    .record({
      catalogue: fc.array(
        fc
          .record({
            mealType: fc.constantFrom(...MEAL_TYPES),
            tags: fc.subarray([...TAGS], { maxLength: 2 }),
            ingredients: fc
              .subarray(NAMES)
              .map((names) => names.map((name) => buildIngredient({ name }))),
          })
          .map(buildRecipe),
        { minLength: 20, maxLength: 80 },
      ),
      profile: fc.record({
        intolerances: fc.subarray([...INTOLERANCES]),
        dietStyle: fc.constantFrom(...DIET_STYLES),
        dislikes: fc.subarray(NAMES, { maxLength: 1 }),
        mealsPerDay: fc.constantFrom(...MEALS_PER_DAY_OPTIONS),
      }),
      positions: fc.subarray(
        listDates(CURRENT_WEEK).flatMap((date) => SLOTS.map((slot) => ({ date, slot }))),
      ),
      seed: fc.integer(),
    })
    .map(({ catalogue, profile, positions, seed }) => {
      const entries = positions.map((position, index) =>
        buildPlanEntry({ ...position, recipeId: catalogue[index]?.id ?? null }),
      )
      const input = buildInput(catalogue, entries, { profile, random: createSeededRandom(seed) })
      return {
        profile,
        entries,
        entriesBefore: JSON.stringify(entries),
        meals: fillWeek(input, CURRENT_WEEK, TODAY).meals,
      }
    })
  const scenarios = fc.sample(scenarioArbitrary, { seed: 1, numRuns: 200 })

  it('chooses no recipe that conflicts with the profile', () => {
    for (const { meals, profile } of scenarios) {
      expect(meals.flatMap((meal) => findProfileConflicts(meal.recipe, profile))).toEqual([])
    }
  })

  it('changes no existing entry', () => {
    for (const { meals, entries, entriesBefore } of scenarios) {
      expect(meals.filter((meal) => findEntryAt(entries, meal))).toEqual([])
      expect(JSON.stringify(entries)).toBe(entriesBefore)
    }
  })

  it('matches the meal type of each slot', () => {
    const meals = scenarios.flatMap((scenario) => scenario.meals)

    expect(meals.filter((meal) => meal.recipe.mealType !== SLOT_MEAL_TYPES[meal.slot])).toEqual([])
  })

  it('fills the days from today on', () => {
    const dates = scenarios.flatMap((scenario) => scenario.meals.map((meal) => meal.date))

    expect(new Set(dates)).toEqual(new Set(listDates({ ...CURRENT_WEEK, startDate: TODAY })))
  })

  it('repeats no lunch or dinner of the week', () => {
    for (const { meals, entries } of scenarios) {
      const addedIds = meals
        .filter(({ slot }) => slot === 2 || slot === 4)
        .map((meal) => meal.recipe.id)
      const existingIds = new Set(entries.map((entry) => entry.recipeId))
      expect(new Set([...addedIds, ...existingIds]).size).toBe(addedIds.length + existingIds.size)
    }
  })

  it('counts the slots that it cannot fill', () => {
    const result = fillWeek(
      buildInput([buildRecipe({ mealType: 'dinner' })]),
      CURRENT_WEEK,
      CURRENT_WEEK.endDate,
    )

    expect([result.meals.length, result.unfilledCount]).toEqual([1, 2])
  })

  it('gives the same week for the same seed', () => {
    const catalogue = Array.from({ length: 30 }, () => buildRecipe())
    const fillWithSeed = () =>
      fillWeek(buildInput(catalogue, [], { random: createSeededRandom(7) }), CURRENT_WEEK, TODAY)

    expect(fillWithSeed()).toEqual(fillWithSeed())
  })
})

describe('suggestAlternatives', () => {
  it('prefers a favourite', () => {
    const favourite = buildRecipe()

    expect(
      chooseDinner([buildRecipe(), favourite], undefined, {
        favouriteIds: new Set([favourite.id]),
      }),
    ).toBe(favourite)
  })

  it('prefers a quick meal on a weekday', () => {
    const quick = buildRecipe({ prepMinutes: 20 })

    expect(chooseDinner([buildRecipe({ prepMinutes: 90 }), quick])).toBe(quick)
  })

  it('varies the main protein', () => {
    const fish = buildRecipe({ mainProtein: 'fish' })

    expect(
      chooseDinner(
        [buildRecipe({ mainProtein: 'egg' }), fish],
        buildRecipe({ mealType: 'lunch', mainProtein: 'egg' }),
      ),
    ).toBe(fish)
  })

  it('prefers a fresh ingredient that the week already needs', () => {
    const withProduce = (name: string) => ({
      ingredients: [buildIngredient({ name, aisle: 'produce' })],
    })
    const leekDinner = buildRecipe(withProduce('leek'))

    expect(
      chooseDinner(
        [buildRecipe(withProduce('kale')), leekDinner],
        buildRecipe({ mealType: 'lunch', ...withProduce('leek') }),
      ),
    ).toBe(leekDinner)
  })

  it('balances a lunch that is high in carbohydrate', () => {
    const light = buildRecipe({ carbsG: 20 })

    expect(
      chooseDinner(
        [buildRecipe({ carbsG: 50 }), light],
        buildRecipe({ mealType: 'lunch', carbsG: 60 }),
      ),
    ).toBe(light)
  })

  it('does not offer the meal that is being swapped', () => {
    const current = buildRecipe()
    const entry = buildPlanEntry({ recipeId: current.id })

    expect(suggestAlternatives(buildInput([current], [entry]), entry)).toEqual([])
  })
})
