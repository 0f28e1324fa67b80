import { describe, expect, it } from 'vitest'
import { getKeyword } from '../../tools/illustrator/dish/recipeText.js'

describe('getKeyword', () => {
  it.each([
    ['cherry tomatoes', 'tomato'],
    ['skinless boneless chicken thighs', 'chicken'],
    ['tinned tuna in spring water (drained)', 'tuna'],
  ])('reduces "%s" to "%s"', (ingredientName, expectedKeyword) => {
    expect(getKeyword(ingredientName)).toBe(expectedKeyword)
  })
})
