import { foldText } from '../text'
import type { Recipe, RecipeIngredient } from './recipe'

// A few hundred names recur across the whole catalogue, and Unicode normalisation is slow on Hermes.
const foldedTextCache = new Map<string, string>()

function foldCachedText(text: string): string {
  const foldedText = foldedTextCache.get(text) ?? foldText(text)
  foldedTextCache.set(text, foldedText)
  return foldedText
}

export function findDislikedIngredient(recipe: Recipe, term: string): RecipeIngredient | undefined {
  const foldedTerm = foldCachedText(term)
  if (foldedTerm === '') return undefined
  return recipe.ingredients.find(
    ({ name, pluralName = name }) =>
      foldCachedText(name).includes(foldedTerm) || foldCachedText(pluralName).includes(foldedTerm),
  )
}

export function countRecipesWithDislike(recipes: Recipe[], term: string): number {
  return recipes.filter((recipe) => findDislikedIngredient(recipe, term)).length
}

/** Returns `dislikes` with `term` appended, unless the term is blank or already present. */
export function addDislike(dislikes: string[], term: string): string[] {
  const foldedTerm = foldText(term)
  const isNew = foldedTerm !== '' && dislikes.every((dislike) => foldText(dislike) !== foldedTerm)
  return isNew ? [...dislikes, term.trim()] : dislikes
}

export function listIngredientNames(recipes: Recipe[]): string[] {
  return [...new Set(recipes.flatMap((recipe) => recipe.ingredients.map(({ name }) => name)))]
}

/** Returns the names that contain `text`, shortest first. */
export function suggestDislikes(ingredientNames: string[], text: string): string[] {
  const foldedText = foldText(text)
  if (foldedText.length < 2) return []
  return ingredientNames
    .filter((name) => foldCachedText(name).includes(foldedText))
    .sort((left, right) => left.length - right.length)
}
