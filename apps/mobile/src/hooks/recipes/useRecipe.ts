import { useQuery } from '@tanstack/react-query'
import { useAccount } from '../../providers/contexts'
import { listRecipesByIds } from '../../storage/catalogueRepository'
import { QUERY_KEYS } from '../queryKeys'

export function useRecipe(recipeId: string) {
  const { database } = useAccount()
  return useQuery({
    queryKey: [...QUERY_KEYS.recipes, 'detail', recipeId],
    async queryFn() {
      const [recipe] = await listRecipesByIds(database, [recipeId])
      if (!recipe) throw new Error(`Recipe ${recipeId} is not stored`)
      return recipe
    },
  })
}
