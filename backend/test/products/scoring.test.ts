import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import type { StoredProduct } from '../../src/products/schemas.js'
import { computeScore, convertScoreToGrade, getGrade } from '../../src/products/scoring.js'
import { buildProduct } from './builders.js'

const UNFAVOURABLE_FIELDS = ['energyKj', 'sugarsG', 'satFatG', 'saltG'] as const
const FAVOURABLE_FIELDS = ['fibreG', 'proteinG', 'fruitVegLegumePercent'] as const

type NumericField = (typeof UNFAVOURABLE_FIELDS | typeof FAVOURABLE_FIELDS)[number]
type ScoredCategory = Parameters<typeof computeScore>[0]

const scoreProduct = (category: ScoredCategory, overrides: Partial<StoredProduct>) =>
  computeScore(category, buildProduct(overrides))

describe('computeScore', () => {
  it.each<[string, ScoredCategory, Partial<StoredProduct>, number]>([
    ['gives no point for a value equal to a threshold', 'general', { saltG: 0.6 }, 2],
    ['gives a point just above a threshold', 'general', { saltG: 0.61 }, 3],
    ['converts kcal when kJ is missing', 'general', { energyKj: null, kcal: 81 }, 1],
    ['prefers kJ to kcal', 'general', { energyKj: 335, kcal: 81 }, 0],
    ['gives missing fibre no points', 'general', { fibreG: null }, 0],
    ['gives 5 points above 80 % fruit', 'general', { fruitVegLegumePercent: 81 }, -5],
    ['counts protein at 10 unfavourable points', 'general', { saltG: 2.1, proteinG: 20 }, 3],
    ['ignores protein at 11 unfavourable points', 'general', { saltG: 2.3, proteinG: 20 }, 11],
    ['always counts the protein of cheese', 'cheese', { saltG: 2.3, proteinG: 20 }, 4],
    ['caps the protein of red meat at 2 points', 'red_meat', { proteinG: 20 }, -2],
    [
      'gives a point for a ratio equal to a threshold',
      'fat_oil_nuts_seeds',
      { fatG: 10, satFatG: 1 },
      1,
    ],
    ['rounds the ratio to one decimal', 'fat_oil_nuts_seeds', { fatG: 10.04, satFatG: 1 }, 1],
    [
      'takes the energy of a fat from saturated fat',
      'fat_oil_nuts_seeds',
      { energyKj: 3700, fatG: 100, satFatG: 7 },
      2,
    ],
    [
      'counts the protein of a fat at 6 unfavourable points',
      'fat_oil_nuts_seeds',
      { saltG: 1.3, proteinG: 20 },
      -1,
    ],
    [
      'ignores the protein of a fat at 7 unfavourable points',
      'fat_oil_nuts_seeds',
      { saltG: 1.5, proteinG: 20 },
      7,
    ],
    ['uses the drink tables for a drink', 'beverage', { energyKj: 180, sugarsG: 10.6 }, 12],
    [
      'always counts the protein of a drink',
      'beverage',
      { sugarsG: 12, saltG: 0.3, proteinG: 3.4 },
      4,
    ],
    ['adds 4 points for a sweetener in a drink', 'beverage', { hasSweetener: true }, 4],
    ['ignores a sweetener in a food', 'general', { hasSweetener: true }, 0],
  ])('%s', (_name, category, overrides, expectedScore) => {
    expect(scoreProduct(category, overrides)).toBe(expectedScore)
  })
})

describe('convertScoreToGrade', () => {
  it.each<[ScoredCategory, number, string, string]>([
    ['general', 0, 'A', 'B'],
    ['general', 2, 'B', 'C'],
    ['general', 10, 'C', 'D'],
    ['general', 18, 'D', 'E'],
    ['fat_oil_nuts_seeds', -6, 'A', 'B'],
    ['fat_oil_nuts_seeds', 2, 'B', 'C'],
    ['fat_oil_nuts_seeds', 10, 'C', 'D'],
    ['fat_oil_nuts_seeds', 18, 'D', 'E'],
    ['beverage', 2, 'B', 'C'],
    ['beverage', 6, 'C', 'D'],
    ['beverage', 9, 'D', 'E'],
  ])('for %s, %i is the last score of %s before %s', (category, score, grade, nextGrade) => {
    expect(convertScoreToGrade(category, score)).toBe(grade)
    expect(convertScoreToGrade(category, score + 1)).toBe(nextGrade)
  })
})

describe('getGrade', () => {
  it.each<[string, Partial<StoredProduct>]>([
    ['sugars', { sugarsG: null, carbsG: 5 }],
    ['saturated fat', { satFatG: null, fatG: 5 }],
    ['salt', { saltG: null }],
    ['protein', { proteinG: null }],
    ['category', { category: null }],
    ['total fat, for a fat', { category: 'fat_oil_nuts_seeds', fatG: null }],
  ])('returns null without %s', (_name, overrides) => {
    expect(getGrade(buildProduct(overrides))).toBeNull()
  })

  it.each<[string, Partial<StoredProduct>]>([
    ['sugars when carbohydrate is 0', { sugarsG: null, carbsG: 0 }],
    ['saturated fat when fat is 0', { satFatG: null, fatG: 0 }],
    ['total fat, for a general food', { fatG: null }],
    ['any nutrient, for water', { category: 'water', saltG: null, proteinG: null }],
  ])('does not need %s', (_name, overrides) => {
    expect(getGrade(buildProduct(overrides))).toBe('A')
  })
})

describe('score properties', () => {
  const PROPERTY_OPTIONS = { seed: 2023, numRuns: 1000 }
  const gramsArbitrary = fc.integer({ min: 0, max: 3000 }).map((centigrams) => centigrams / 100)
  const categoryArbitrary = fc.constantFrom<ScoredCategory>(
    'general',
    'red_meat',
    'cheese',
    'fat_oil_nuts_seeds',
    'beverage',
  )
  const inputsArbitrary = fc.record({
    energyKj: fc.integer({ min: 0, max: 3700 }),
    sugarsG: gramsArbitrary,
    fibreG: gramsArbitrary,
    fatG: gramsArbitrary,
    satFatG: gramsArbitrary,
    proteinG: gramsArbitrary,
    saltG: gramsArbitrary.map((grams) => grams / 6),
    fruitVegLegumePercent: fc.integer({ min: 0, max: 100 }),
    hasSweetener: fc.boolean(),
  })

  /** Generates the change in score that an increase of `field` causes. */
  function createScoreChangeArbitrary(field: NumericField) {
    return fc
      .tuple(categoryArbitrary, inputsArbitrary, gramsArbitrary)
      .map(([category, inputs, increase]) => {
        const increasedInputs = { ...inputs, [field]: inputs[field] + increase }
        return (
          (scoreProduct(category, increasedInputs) ?? NaN) - (scoreProduct(category, inputs) ?? NaN)
        )
      })
  }

  it.each(UNFAVOURABLE_FIELDS)('more %s never lowers the score', (field) => {
    fc.assert(
      fc.property(createScoreChangeArbitrary(field), (change) => change >= 0),
      PROPERTY_OPTIONS,
    )
  })

  it.each(FAVOURABLE_FIELDS)('more %s never raises the score', (field) => {
    fc.assert(
      fc.property(createScoreChangeArbitrary(field), (change) => change <= 0),
      PROPERTY_OPTIONS,
    )
  })

  it('a drink other than water never gets an A', () => {
    fc.assert(
      fc.property(
        inputsArbitrary,
        (inputs) => getGrade(buildProduct({ ...inputs, category: 'beverage' })) !== 'A',
      ),
      PROPERTY_OPTIONS,
    )
  })
})
