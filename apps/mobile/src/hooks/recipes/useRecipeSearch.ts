import { buildRecipeIndex, searchRecipes, type Recipe, type RecipeFilter } from '@steadyfork/core'
import { useDeferredValue, useMemo } from 'react'
import { useProfile } from '../../providers/contexts'

export function useRecipeSearch(
  recipes: Recipe[] | undefined,
  filter: RecipeFilter,
  pinnedRecipes?: Recipe[],
) {
  const { intolerances, dietStyle, dislikes } = useProfile()
  // The field shows each keystroke before the list does.
  const deferredFilter = useDeferredValue(filter)

  const index = useMemo(
    () => buildRecipeIndex(recipes ?? [], { intolerances, dietStyle, dislikes }),
    [recipes, intolerances, dietStyle, dislikes],
  )
  const orderedIndex = useMemo(() => {
    const pinnedIds = new Set(pinnedRecipes?.map((recipe) => recipe.id))
    return [
      ...index.filter(({ recipe }) => pinnedIds.has(recipe.id)),
      ...index.filter(({ recipe }) => !pinnedIds.has(recipe.id)),
    ]
  }, [index, pinnedRecipes])

  return useMemo(() => searchRecipes(orderedIndex, deferredFilter), [orderedIndex, deferredFilter])
}
