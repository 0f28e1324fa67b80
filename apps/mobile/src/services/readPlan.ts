import { mapRecipesById, type DateRange, type Plan } from '@steadyfork/core'
import { listRecipesByIds } from '../storage/catalogueRepository'
import type { Queryable } from '../storage/database'
import { listPlanEntries } from '../storage/planRepository'

export async function readPlan(database: Queryable, range: DateRange): Promise<Plan> {
  const entries = await listPlanEntries(database, range)
  const recipes = await listRecipesByIds(
    database,
    entries.flatMap((entry) => entry.recipeId ?? []),
  )
  return { entries, recipesById: mapRecipesById(recipes) }
}
