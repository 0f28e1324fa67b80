import { describe, expect, it } from 'vitest'
import { ingredientTable } from './catalogueRecipes.js'
import { findUndeclaredTerms } from './catalogueVocabulary.js'

const ingredients = [...ingredientTable.values()]

describe('the ingredient table', () => {
  it('tags every allergen and meat that a name contains', () => {
    const untagged = ingredients.filter(
      ({ name, tags }) => findUndeclaredTerms(name, tags).length > 0,
    )

    expect(untagged.map(({ name }) => name)).toEqual([])
  })

  it.each([
    ['baking powder', ['gluten']],
    ['black bean sauce', ['gluten', 'soy']],
    ['chorizo', ['gluten', 'lactose']],
    ['dark chocolate (70%)', ['lactose', 'soy']],
    ['fish sauce', ['shellfish']],
    ['green pesto', ['lactose', 'nuts', 'animal_rennet']],
    ['horseradish sauce', ['egg']],
    ['kimchi', ['fish', 'shellfish']],
    ['light mayonnaise', ['lactose']],
    ['oyster sauce', ['gluten']],
    ['porridge oats', ['gluten']],
    ['reduced-salt chicken stock', ['gluten']],
    ['reduced-salt vegetable stock', ['gluten']],
    ['sambal oelek', ['shellfish']],
    ['Shaoxing wine', ['gluten']],
    ['Thai green curry paste', ['fish', 'shellfish']],
    ['Thai red curry paste', ['fish', 'shellfish']],
    ['wholewheat noodles', ['egg']],
  ])('tags the hidden contents of %s: %j', (name, expectedTags) => {
    expect(ingredientTable.get(name)?.tags).toEqual(expect.arrayContaining(expectedTags))
  })

  it('gives a plural name to every ingredient that is counted in pieces', () => {
    const withoutPlural = ingredients.filter(
      ({ unit, pluralName }) => unit === 'piece' && !pluralName,
    )

    expect(withoutPlural.map(({ name }) => name)).toEqual([])
  })
})
