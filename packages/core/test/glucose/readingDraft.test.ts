import {
  createLinkedMeal,
  isDraftInFuture,
  isSameMeal,
  isValueIncomplete,
  mapRecipesById,
  parseReadingDraft,
  suggestReadingContext,
  type ReadingDraft,
} from '../../src'
import {
  buildGlucoseReading,
  buildHba1cReading,
  buildPlanEntry,
  buildRecipe,
  NOW,
} from '../support/builders'

const MEAL = { recipeId: 'soup', title: 'Lentil soup', carbsG: 43 }

function buildDraft(overrides: Partial<ReadingDraft> = {}): ReadingDraft {
  return {
    id: 'reading',
    type: 'glucose',
    valueText: '126',
    glucoseUnit: 'mgdl',
    hba1cUnit: 'percent',
    takenAt: NOW,
    utcOffsetMinutes: 0,
    context: 'fasting',
    meal: null,
    note: '',
    ...overrides,
  }
}

describe('parseReadingDraft', () => {
  it.each([
    ['7.1', 127],
    ['7.2', 130],
  ])('saves a stored 127 mg/dL with the text %s mmol/L as %d', (valueText, valueMgdl) => {
    const draft = buildDraft({ glucoseUnit: 'mmol', valueText })

    expect(parseReadingDraft(draft, buildGlucoseReading({ valueMgdl: 127 }))).toMatchObject({
      reading: { valueMgdl },
    })
  })

  it('keeps a mmol/mol value whose percentage is unchanged', () => {
    const storedReading = buildHba1cReading({ valuePercent: 7.5, valueMmolMol: 59 })

    expect(
      parseReadingDraft(buildDraft({ type: 'hba1c', valueText: '7.5' }), storedReading),
    ).toMatchObject({ reading: { valueMmolMol: 59 } })
  })

  it('keeps the origin of a meter reading', () => {
    const origin = { source: 'meter', meterId: 'meter', meterSequence: 4 } as const

    expect(parseReadingDraft(buildDraft(), buildGlucoseReading(origin))).toMatchObject({
      reading: origin,
    })
  })

  it('drops the meal when the context is not after a meal', () => {
    expect(parseReadingDraft(buildDraft({ context: 'bedtime', meal: MEAL }), null)).toMatchObject({
      reading: { meal: null },
    })
  })

  it('stores a blank note as null', () => {
    expect(parseReadingDraft(buildDraft({ note: '  ' }), null)).toMatchObject({
      reading: { note: null },
    })
  })
})

describe('isDraftInFuture', () => {
  it('accepts the current time', () => {
    expect(isDraftInFuture(buildDraft(), null, Date.parse(NOW))).toBe(false)
  })

  it('rejects a later time', () => {
    expect(isDraftInFuture(buildDraft(), null, Date.parse(NOW) - 1)).toBe(true)
  })

  it('accepts a later time that is already stored', () => {
    expect(isDraftInFuture(buildDraft(), buildGlucoseReading(), Date.parse(NOW) - 1)).toBe(false)
  })
})

describe('isValueIncomplete', () => {
  it.each([
    ['12', 'mgdl', true],
    ['700', 'mgdl', false],
    ['6,', 'mmol', true],
    ['40', 'mmol', false],
  ] as const)('returns for "%s" in %s: %s', (valueText, glucoseUnit, expected) => {
    expect(isValueIncomplete(buildDraft({ valueText, glucoseUnit }))).toBe(expected)
  })
})

describe('suggestReadingContext', () => {
  it.each([
    ['01', 'bedtime'],
    ['07', 'fasting'],
    ['12', 'before_meal'],
    ['20', 'after_meal'],
    ['22', 'bedtime'],
  ])('maps the hour %s to %s', (hour, context) => {
    expect(
      suggestReadingContext({ takenAt: `2027-01-13T${hour}:00:00.000Z`, utcOffsetMinutes: 0 }),
    ).toBe(context)
  })

  it('uses the local hour', () => {
    expect(
      suggestReadingContext({ takenAt: '2027-01-13T12:00:00.000Z', utcOffsetMinutes: -300 }),
    ).toBe('fasting')
  })
})

describe('linked meals', () => {
  it('copy the title and carbohydrate of the recipe', () => {
    const recipesById = mapRecipesById([buildRecipe({ id: 'soup', carbsG: 42.6 })])

    expect(createLinkedMeal(buildPlanEntry({ recipeId: 'soup' }), recipesById)).toEqual(MEAL)
  })

  it('have no carbohydrate for a free-text meal', () => {
    expect(createLinkedMeal(buildPlanEntry({ freeText: 'Pizza' }), new Map())).toEqual({
      recipeId: null,
      title: 'Pizza',
      carbsG: null,
    })
  })

  it('match a renamed recipe', () => {
    expect(isSameMeal(MEAL, { ...MEAL, title: 'Red lentil soup' })).toBe(true)
  })

  it('distinguish free-text meals by title', () => {
    const pizza = { recipeId: null, title: 'Pizza', carbsG: null }

    expect(isSameMeal(pizza, { ...pizza, title: 'Curry' })).toBe(false)
  })
})
