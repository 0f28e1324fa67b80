import type { DietStyle, Profile } from '../profile'
import { findDislikedIngredient } from './dislikes'
import type { Recipe, RecipeTag } from './recipe'

export type FoodProfile = Pick<Profile, 'intolerances' | 'dietStyle' | 'dislikes'>

export type ProfileConflict =
  { kind: 'tag'; tag: RecipeTag } | { kind: 'dislike'; ingredientName: string }

const EXCLUDED_TAGS: Record<DietStyle, RecipeTag[]> = {
  none: [],
  vegetarian: ['meat', 'pork', 'fish', 'shellfish', 'animal_rennet'],
  pescatarian: ['meat', 'pork'],
  no_pork: ['pork'],
}

export function findProfileConflicts(recipe: Recipe, profile: FoodProfile): ProfileConflict[] {
  const excludedTags = [...profile.intolerances, ...EXCLUDED_TAGS[profile.dietStyle]]
  const conflicts: ProfileConflict[] = recipe.tags
    .filter((tag) => excludedTags.includes(tag))
    .map((tag) => ({ kind: 'tag', tag }))

  for (const term of profile.dislikes) {
    const ingredient = findDislikedIngredient(recipe, term)
    if (ingredient) conflicts.push({ kind: 'dislike', ingredientName: ingredient.name })
  }
  return conflicts
}

export function filterSuitableRecipes(recipes: Recipe[], profile: FoodProfile): Recipe[] {
  return recipes.filter((recipe) => findProfileConflicts(recipe, profile).length === 0)
}
