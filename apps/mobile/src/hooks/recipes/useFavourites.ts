import { mapRecipesById } from '@steadyfork/core'
import { useQuery } from '@tanstack/react-query'
import { playLightHaptic } from '../../native/haptics'
import { useAccount, useAdapters } from '../../providers/contexts'
import { listRecipesByIds } from '../../storage/catalogueRepository'
import {
  deleteFavourite,
  insertFavourite,
  listFavouriteIds,
} from '../../storage/favouriteRepository'
import { QUERY_KEYS } from '../queryKeys'
import { useLocalMutation } from '../useLocalMutation'

/** Newest first, withdrawn recipes included. */
export function useFavouriteRecipes() {
  const { database } = useAccount()
  return useQuery({
    queryKey: [...QUERY_KEYS.favourites, 'recipes'],
    async queryFn() {
      const ids = await listFavouriteIds(database)
      const recipesById = mapRecipesById(await listRecipesByIds(database, ids))
      return ids.flatMap((id) => recipesById.get(id) ?? [])
    },
  })
}

export function useFavourite(recipeId: string) {
  const { database } = useAccount()
  const { getCurrentTime } = useAdapters()

  const { data: isFavourite = false } = useQuery({
    queryKey: [...QUERY_KEYS.favourites, 'ids'],
    queryFn: () => listFavouriteIds(database),
    select: (ids) => ids.includes(recipeId),
  })
  const mutation = useLocalMutation({
    changedScopes: ['favourites'],
    write: () =>
      isFavourite
        ? deleteFavourite(database, recipeId)
        : insertFavourite(database, { recipeId, createdAt: getCurrentTime().toISOString() }),
    onSuccess: playLightHaptic,
  })

  return { isFavourite, toggleFavourite: () => mutation.mutate() }
}
