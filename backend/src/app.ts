import compression from 'compression'
import express, { type Express } from 'express'
import helmet from 'helmet'
import { createArticleRouter } from './articles/routes.js'
import { createAuthRouter } from './auth/routes.js'
import type { Dependencies } from './dependencies.js'
import { createHealthRouter } from './health/routes.js'
import { createErrorHandler, HttpError } from './http/errors.js'
import { createRequestLogging } from './http/requestLogging.js'
import { createProductRouter } from './products/routes.js'
import { createRecipeRouter } from './recipes/routes.js'
import { createSupportRouter } from './support/routes.js'

export function createApp(dependencies: Dependencies): Express {
  const app = express()
  app.set('trust proxy', dependencies.settings.trustProxyHops)
  app.set('etag', false)

  app.use(createRequestLogging(dependencies.logger))
  app.use(helmet())
  app.use(['/recipes', '/articles'], compression())
  app.use(express.json({ limit: '32kb' }))

  // Product lookups are the most frequent requests, and each router that is passed has a cost.
  app.use(createProductRouter(dependencies))
  app.use(createHealthRouter(dependencies))
  app.use(createAuthRouter(dependencies))
  app.use(createRecipeRouter(dependencies))
  app.use(createArticleRouter(dependencies))
  app.use(createSupportRouter(dependencies))

  app.use(() => {
    throw new HttpError('not_found', 'No such route')
  })
  app.use(createErrorHandler(dependencies.logger))
  return app
}
