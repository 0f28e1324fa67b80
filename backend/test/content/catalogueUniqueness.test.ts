import { describe, expect, it } from 'vitest'
import type { RecipeFile } from '../../src/content/recipeFile.js'
import { recipes } from './catalogueRecipes.js'

/** One swap in a list of 7 ingredients gives 6 shared of 8 distinct. */
const NEAR_IDENTICAL_SIMILARITY = 0.75

/** Excluded from the comparison, so that a change of oil or seasoning is not a new recipe. */
const STAPLES = new Set(['salt', 'black pepper', 'olive oil', 'rapeseed oil'])

const TITLE_STOP_WORDS = new Set(['a', 'and', 'in', 'on', 'with'])

/** Ignores case, word order and stop words. */
function normaliseTitle(title: string): string {
  const words = title.toLowerCase().split(/[\s,-]+/)
  return words
    .filter((word) => !TITLE_STOP_WORDS.has(word))
    .sort()
    .join(' ')
}

function listIngredientNames({ ingredients }: RecipeFile): string[] {
  return ingredients.map(({ ingredient }) => ingredient.name).filter((name) => !STAPLES.has(name))
}

function computeJaccardSimilarity(left: string[], right: string[]): number {
  const sharedCount = left.filter((name) => right.includes(name)).length
  return sharedCount / (left.length + right.length - sharedCount)
}

function findMatchingPairs<Key>(
  getKey: (recipe: RecipeFile) => Key,
  isMatch: (left: Key, right: Key) => boolean,
): string[] {
  const entries = recipes.map((recipe) => ({ id: recipe.id, key: getKey(recipe) }))
  return entries.flatMap((left, index) =>
    entries
      .slice(index + 1)
      .filter((right) => isMatch(left.key, right.key))
      .map((right) => `${left.id} and ${right.id}`),
  )
}

describe('no two recipes', () => {
  it('have the same title', () => {
    const pairs = findMatchingPairs(
      (recipe) => normaliseTitle(recipe.title),
      (left, right) => left === right,
    )

    expect(pairs).toEqual([])
  })

  it('have near-identical ingredient sets', () => {
    const pairs = findMatchingPairs(
      listIngredientNames,
      (left, right) => computeJaccardSimilarity(left, right) >= NEAR_IDENTICAL_SIMILARITY,
    )

    expect(pairs).toEqual([])
  })
})
