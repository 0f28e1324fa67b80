import { describe, expect, it } from 'vitest'
import type { RecipeFile } from '../../src/content/recipeFile.js'
import { computeMinimumMinutes } from './catalogueDurations.js'
import { collectProblems, listTags, recipes } from './catalogueRecipes.js'
import { findUndeclaredTerms, mentionsIngredient } from './catalogueVocabulary.js'

const RAW_POULTRY_PATTERN = /^(skinless|chicken mince|lean turkey mince|turkey breast)/
const DONENESS_PATTERN =
  /cooked through|no (longer )?pink|runs? clear|white through|right through|the bone|falling|pulls/

/** A weight or volume with the words that follow it, up to the next punctuation mark. */
const AMOUNT_PATTERN = /\d (g|ml|litres?|tsp|tbsp)\b[^.,]*/g

const joinSteps = (recipe: RecipeFile) => recipe.steps.join(' ')

function hasIngredient(recipe: RecipeFile, namePattern: RegExp): boolean {
  return recipe.ingredients.some(({ ingredient }) => namePattern.test(ingredient.name))
}

/** Returns the ids of the recipes that have the ingredient and lack the instruction. */
function findRecipesLacking(instructionPattern: RegExp, ingredientPattern: RegExp): string[] {
  return recipes
    .filter((recipe) => hasIngredient(recipe, ingredientPattern))
    .filter((recipe) => !instructionPattern.test(joinSteps(recipe)))
    .map((recipe) => recipe.id)
}

describe('the steps of every recipe', () => {
  it('name no allergen or meat that is missing from the ingredients', () => {
    const undeclaredTerms = collectProblems((recipe) =>
      findUndeclaredTerms(joinSteps(recipe), listTags(recipe)),
    )

    expect(undeclaredTerms).toEqual([])
  })

  it('use every ingredient', () => {
    const unusedIngredients = collectProblems((recipe) =>
      recipe.ingredients
        .filter(({ ingredient }) => !mentionsIngredient(joinSteps(recipe), ingredient.name))
        .map(({ ingredient }) => ingredient.name),
    )

    expect(unusedIngredients).toEqual([])
  })

  it('fit within the total time', () => {
    const overruns = collectProblems(({ steps, prepMinutes }) => {
      const minimumMinutes = computeMinimumMinutes(steps)
      return minimumMinutes > prepMinutes ? [`${minimumMinutes} > ${prepMinutes} minutes`] : []
    })

    expect(overruns).toEqual([])
  })

  // The app scales the ingredient list and leaves the steps unchanged.
  it('give amounts only for water and cooking liquid', () => {
    const ingredientAmounts = collectProblems((recipe) =>
      (joinSteps(recipe).match(AMOUNT_PATTERN) ?? []).filter(
        (amount) => !/water|broth/.test(amount),
      ),
    )

    expect(ingredientAmounts).toEqual([])
  })

  it('say when raw poultry is done', () => {
    expect(findRecipesLacking(DONENESS_PATTERN, RAW_POULTRY_PATTERN)).toEqual([])
  })

  it('say which mussels to discard', () => {
    expect(findRecipesLacking(/discard.*open.*discard/i, /^mussels/)).toEqual([])
  })

  it('warn that grapefruit interacts with medicines', () => {
    expect(findRecipesLacking(/medicines/, /^grapefruit/)).toEqual([])
  })
})
