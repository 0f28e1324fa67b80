import { join } from 'node:path'
import express, { Router } from 'express'
import { requireSession } from '../auth/requireSession.js'
import { readCataloguePage } from '../catalogue/pageRepository.js'
import { CONTENT_DIRECTORY } from '../content/contentDirectory.js'
import type { Dependencies } from '../dependencies.js'
import { recipeQuerySchema, type StoredRecipe } from './schemas.js'

export function createRecipeRouter({ pool, settings }: Dependencies): Router {
  const router = Router()

  router.get('/recipes', async (request, response) => {
    await requireSession(pool, request)
    const { since = 0, importId } = recipeQuerySchema.parse(request.query)
    const { changes, lastVersion, ...page } = await readCataloguePage<StoredRecipe>(pool, {
      kind: 'recipe',
      sinceVersion: since,
      importId,
    })
    const items = changes.map(({ content: { imagePath, ...recipe }, version }) => ({
      ...recipe,
      imageUrl: `${settings.publicUrl}/${imagePath}`,
      version,
    }))
    response.json({ items, nextCursor: String(lastVersion), ...page })
  })

  router.use(
    '/images',
    express.static(join(CONTENT_DIRECTORY, 'images'), {
      maxAge: '1y',
      immutable: true,
      redirect: false,
    }),
  )

  return router
}
