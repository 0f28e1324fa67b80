import fc from 'fast-check'
import { convertToScannedProduct, estimateProductGrade } from '../../src'
import { NOW } from '../support/builders'
import { buildProduct, buildProductNutrition } from '../support/productBuilders'

describe('estimateProductGrade', () => {
  it.each([
    [null, 'unknown'],
    [0, 'C'],
    [4.5, 'A'],
  ])('grades one product with fibre %s as %s', (fibreG, expected) => {
    const per100g = buildProductNutrition({
      sugarsG: 4.5,
      satFatG: 1,
      saltG: 1,
      proteinG: 3.2,
      fibreG,
    })

    expect(estimateProductGrade(per100g)).toBe(expected)
  })

  it.each([
    [0, 'A'],
    [0.01, 'B'],
    [3, 'B'],
    [3.01, 'C'],
    [10, 'C'],
    [10.01, 'D'],
    [18, 'D'],
    [18.01, 'E'],
  ])('grades %s points as %s', (satFatG, expected) => {
    expect(estimateProductGrade(buildProductNutrition({ satFatG }))).toBe(expected)
  })

  it.each(['sugarsG', 'satFatG', 'saltG', 'fibreG', 'proteinG'])(
    'gives no grade without %s',
    (nutrient) => {
      expect(estimateProductGrade(buildProductNutrition({ [nutrient]: null }))).toBe('unknown')
    },
  )

  it('gives the better grade to any sum that equals a limit', () => {
    const limits = fc.constantFrom(
      [0, 'A'] as const,
      [3, 'B'] as const,
      [10, 'C'] as const,
      [18, 'D'] as const,
    )
    const tenthsOfPoint = fc.nat(50)
    fc.assert(
      fc.property(limits, tenthsOfPoint, tenthsOfPoint, ([limit, expected], sugars, salt) => {
        // Fibre cancels the points of sugars, and protein those of salt.
        const per100g = buildProductNutrition({
          satFatG: limit,
          sugarsG: (sugars * 45) / 100,
          fibreG: (sugars * 9) / 100,
          saltG: (salt * 25) / 1000,
          proteinG: (salt * 16) / 100,
        })
        expect(estimateProductGrade(per100g)).toBe(expected)
      }),
      { seed: 1, numRuns: 500 },
    )
  })
})

describe('convertToScannedProduct', () => {
  it('prefers the server grade to the estimate', () => {
    expect(convertToScannedProduct(buildProduct({ grade: 'D' }), NOW)).toMatchObject({
      grade: 'D',
      gradeSource: 'server',
    })
  })

  it('estimates a grade that the server omits', () => {
    expect(convertToScannedProduct(buildProduct({ grade: undefined }), NOW)).toMatchObject({
      grade: 'A',
      gradeSource: 'estimate',
    })
  })

  it.each([
    ['beverage', true],
    ['water', true],
    ['cheese', false],
    [null, false],
  ] as const)('maps category %s to isDrink %s', (category, expected) => {
    expect(convertToScannedProduct(buildProduct({ category }), NOW).isDrink).toBe(expected)
  })
})
