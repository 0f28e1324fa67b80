import fc from 'fast-check'
import { formatQuantity, getIngredientName } from '../../src'
import { buildIngredient } from '../support/builders'

describe('formatQuantity', () => {
  it.each([
    [0.5, 'piece', '½ piece'],
    [1.99, 'piece', '2 piece'],
    [36.5, 'piece', '37 piece'],
    [1.5, 'tsp', '1½ tsp'],
    [0.02, 'tsp', '⅛ tsp'],
    [4, 'tsp', '4 tsp'],
    [4.5, 'tsp', '1½ tbsp'],
    [10, 'tsp', '3⅓ tbsp'],
    [149.6, 'g', '150 g'],
    [0.1 + 0.2, 'l', '0.3 l'],
  ])('writes %d %s as %s', (quantity, unit, expectedText) => {
    const formatted = formatQuantity(quantity, unit, String)

    expect(`${formatted.amount} ${formatted.unit}`).toBe(expectedText)
  })

  it('never writes a positive quantity as zero or as nothing', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 0.01, max: 5000, noNaN: true }),
        fc.constantFrom('g', 'ml', 'tsp', 'piece'),
        (quantity, unit) => {
          expect(formatQuantity(quantity, unit, String).amount).not.toMatch(/^0?$/)
        },
      ),
      { seed: 1 },
    )
  })
})

describe('getIngredientName', () => {
  it.each([
    [1, 'onion'],
    [1.5, 'onions'],
  ])('names a quantity of %d "%s"', (quantity, expectedName) => {
    expect(
      getIngredientName(buildIngredient({ name: 'onion', pluralName: 'onions', quantity })),
    ).toBe(expectedName)
  })
})
