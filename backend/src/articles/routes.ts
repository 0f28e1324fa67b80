import { Router } from 'express'
import { requireSession } from '../auth/requireSession.js'
import { readCataloguePage } from '../catalogue/pageRepository.js'
import type { Dependencies } from '../dependencies.js'
import { articleQuerySchema, type StoredArticle } from './schemas.js'

// An article's version is its update time in epoch milliseconds.
const formatVersion = (version: number) => new Date(version).toISOString()

export function createArticleRouter({ pool }: Dependencies): Router {
  const router = Router()

  router.get('/articles', async (request, response) => {
    await requireSession(pool, request)
    const { since, importId } = articleQuerySchema.parse(request.query)
    const { changes, lastVersion, ...page } = await readCataloguePage<StoredArticle>(pool, {
      kind: 'article',
      sinceVersion: since ? Date.parse(since) : 0,
      importId,
    })
    const items = changes.map(({ content, version }) => ({
      ...content,
      updatedAt: formatVersion(version),
    }))
    response.json({ items, nextCursor: formatVersion(lastVersion), ...page })
  })

  return router
}
