import type { Recipe } from '@steadyfork/core'
import { useCallback } from 'react'
import { useStackNavigation } from '../../navigation/useStackNavigation'

export function useOpenRecipe() {
  const navigation = useStackNavigation()
  return useCallback(
    (recipe: Recipe) => navigation.navigate('RecipeDetail', { recipeId: recipe.id }),
    [navigation],
  )
}
