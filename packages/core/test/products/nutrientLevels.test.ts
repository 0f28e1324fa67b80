import {
  calculateCarbDifference,
  classifyNutrient,
  findHighPortionNutrients,
  parsePortionSize,
  selectProductAdvice,
  type ProductNutrition,
} from '../../src'
import { buildProductNutrition } from '../support/productBuilders'

function buildLabel(kind: 'food' | 'drink', values: Partial<ProductNutrition>) {
  return { isDrink: kind === 'drink', per100g: buildProductNutrition(values) }
}

describe('classifyNutrient', () => {
  it.each([
    ['food', 'fatG', 3, 17.5],
    ['food', 'satFatG', 1.5, 5],
    ['food', 'sugarsG', 5, 22.5],
    ['food', 'saltG', 0.3, 1.5],
    ['drink', 'fatG', 1.5, 8.75],
    ['drink', 'satFatG', 0.75, 2.5],
    ['drink', 'sugarsG', 2.5, 11.25],
    ['drink', 'saltG', 0.3, 0.75],
  ] as const)(
    'rates %s %s as low up to %s and high above %s',
    (kind, nutrient, maxLow, maxMedium) => {
      const levels = [maxLow, maxLow + 0.01, maxMedium, maxMedium + 0.01].map((value) =>
        classifyNutrient(buildLabel(kind, { [nutrient]: value }), nutrient),
      )

      expect(levels).toEqual(['low', 'medium', 'medium', 'high'])
    },
  )

  it('does not rate a null value as low', () => {
    expect(classifyNutrient(buildLabel('food', { saltG: null }), 'saltG')).toBeNull()
  })

  it('does not rate carbohydrate', () => {
    expect(classifyNutrient(buildLabel('food', { carbsG: 80 }), 'carbsG')).toBeNull()
  })
})

describe('findHighPortionNutrients', () => {
  it('finds a medium nutrient that is high in a large portion', () => {
    expect(findHighPortionNutrients(buildLabel('drink', { sugarsG: 10.6 }), 250)).toEqual([
      'sugarsG',
    ])
  })

  it('excludes an amount that equals the threshold', () => {
    expect(findHighPortionNutrients(buildLabel('food', { saltG: 0.9 }), 200)).toEqual([])
  })

  it('does not rate a drink portion of 150 ml', () => {
    expect(findHighPortionNutrients(buildLabel('drink', { sugarsG: 10.6 }), 150)).toEqual([])
  })
})

describe('parsePortionSize', () => {
  it.each([
    ['12,5', 12.5],
    ['2000', 2000],
    ['2001', null],
    ['0', null],
    ['1e2', null],
    ['', null],
  ])('parses "%s" as %s', (text, expected) => {
    expect(parsePortionSize(text)).toBe(expected)
  })
})

describe('selectProductAdvice', () => {
  it.each([
    ['sugary_drink', 'drink', { carbsG: 10.6, sugarsG: 10.6 }],
    ['some_sugars', 'drink', { carbsG: 4.8, sugarsG: 4.8 }],
    ['mostly_sugar', 'food', { carbsG: 57.5, sugarsG: 56.3 }],
    ['high_sugars', 'food', { carbsG: 60, sugarsG: 50 }],
    ['high_carbs', 'food', { carbsG: 54, sugarsG: 2.8 }],
    ['high_saturates_and_salt', 'food', { satFatG: 21, saltG: 1.8 }],
    ['high_saturates', 'food', { satFatG: 14 }],
    ['high_salt', 'food', { saltG: 4 }],
    ['incomplete', 'food', { saltG: null }],
    ['some_carbs', 'food', { carbsG: 15 }],
    ['low_carbs', 'food', { carbsG: 7 }],
  ] as const)('selects %s for a %s with %j', (expected, kind, values) => {
    expect(selectProductAdvice(buildLabel(kind, values))).toBe(expected)
  })
})

describe('calculateCarbDifference', () => {
  it('subtracts without floating-point error', () => {
    expect(
      calculateCarbDifference(
        buildLabel('food', { carbsG: 0.3 }),
        buildLabel('food', { carbsG: 0.1 }),
      ),
    ).toBe(0.2)
  })

  it('does not compare a food with a drink', () => {
    expect(calculateCarbDifference(buildLabel('food', {}), buildLabel('drink', {}))).toBeNull()
  })

  it('does not treat a null value as 0', () => {
    expect(
      calculateCarbDifference(buildLabel('food', { carbsG: null }), buildLabel('food', {})),
    ).toBeNull()
  })
})
