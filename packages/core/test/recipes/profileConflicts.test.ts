import {
  addDislike,
  findProfileConflicts,
  suggestDislikes,
  type DietStyle,
  type RecipeTag,
} from '../../src'
import { buildIngredient, buildProfile, buildRecipe } from '../support/builders'

describe('findProfileConflicts', () => {
  it('reports a tag that matches an intolerance', () => {
    const conflicts = findProfileConflicts(
      buildRecipe({ tags: ['egg', 'lactose'] }),
      buildProfile({ intolerances: ['lactose'] }),
    )

    expect(conflicts).toEqual([{ kind: 'tag', tag: 'lactose' }])
  })

  it.each<[DietStyle, RecipeTag[]]>([
    ['none', []],
    ['no_pork', ['pork']],
    ['pescatarian', ['meat', 'pork']],
    ['vegetarian', ['meat', 'pork', 'fish', 'shellfish', 'animal_rennet']],
  ])('applies the diet style %s', (dietStyle, expectedTags) => {
    const recipe = buildRecipe({
      tags: ['meat', 'pork', 'fish', 'shellfish', 'animal_rennet', 'egg'],
    })

    expect(findProfileConflicts(recipe, buildProfile({ dietStyle }))).toEqual(
      expectedTags.map((tag) => ({ kind: 'tag', tag })),
    )
  })

  it.each([' CRÈME ', 'fraiche', 'tubs'])('matches the dislike "%s"', (term) => {
    const recipe = buildRecipe({
      ingredients: [buildIngredient({ name: 'crème fraîche', pluralName: 'tubs' })],
    })

    expect(findProfileConflicts(recipe, buildProfile({ dislikes: [term] }))).toEqual([
      { kind: 'dislike', ingredientName: 'crème fraîche' },
    ])
  })

  it('ignores a blank dislike', () => {
    expect(findProfileConflicts(buildRecipe(), buildProfile({ dislikes: [' '] }))).toEqual([])
  })
})

describe('addDislike', () => {
  it.each([' ', 'OLIVES '])('does not add "%s"', (term) => {
    expect(addDislike(['olives'], term)).toEqual(['olives'])
  })
})

describe('suggestDislikes', () => {
  it('lists the matching names, shortest first', () => {
    expect(suggestDislikes(['black olives', 'leek', 'olive oil'], 'Oli')).toEqual([
      'olive oil',
      'black olives',
    ])
  })
})
