import { describe, expect, it } from 'vitest'
import { computeMinimumMinutes } from './catalogueDurations.js'
import { findUndeclaredTerms, mentionsIngredient } from './catalogueVocabulary.js'

describe('findUndeclaredTerms', () => {
  it('reports an allergen whose tag is not declared', () => {
    expect(findUndeclaredTerms('Top with anchovies.', ['nuts'])).toEqual(['anchovy'])
  })

  it('accepts an allergen whose tag is declared', () => {
    expect(findUndeclaredTerms('Top with anchovies.', ['fish'])).toEqual([])
  })

  it('ignores a term inside a longer word', () => {
    expect(findUndeclaredTerms('Add the nutmeg and coconut.', [])).toEqual([])
  })

  it('ignores a misleading phrase', () => {
    expect(findUndeclaredTerms('Add the butter beans.', [])).toEqual([])
  })

  it('reports the nut in a nut butter', () => {
    expect(findUndeclaredTerms('Add the peanut butter.', [])).toEqual(['peanut'])
  })
})

describe('mentionsIngredient', () => {
  it('matches a plural', () => {
    expect(mentionsIngredient('Slice the tomatoes.', 'tomato')).toBe(true)
  })

  it('matches a collective term', () => {
    expect(mentionsIngredient('Add the spices.', 'ground cumin')).toBe(true)
  })

  it('does not match on a qualifier', () => {
    expect(mentionsIngredient('Add the red onion.', 'red chilli')).toBe(false)
  })
})

describe('computeMinimumMinutes', () => {
  it('adds consecutive durations', () => {
    expect(computeMinimumMinutes(['Chill for 1 hour.', 'Fry for 3–4 minutes a side.'])).toBe(66)
  })

  it('takes the longest of concurrent durations', () => {
    expect(computeMinimumMinutes(['Boil for 25 minutes.', 'Meanwhile, fry for 5 minutes.'])).toBe(
      25,
    )
  })
})
