import { Router } from 'express'
import type { Dependencies } from '../dependencies.js'
import { getClientKey } from '../http/clientKey.js'
import { requireSession } from './requireSession.js'
import { codeRequestSchema, codeVerificationSchema } from './schemas.js'
import { sendSignInCode, verifySignInCode } from './service.js'
import { deleteSession } from './sessionRepository.js'
import { deleteUser } from './userRepository.js'

export function createAuthRouter(dependencies: Dependencies): Router {
  const { pool, rateLimiter } = dependencies
  const router = Router()

  router.post('/auth/request', async (request, response) => {
    const body = codeRequestSchema.parse(request.body)
    await rateLimiter.consume('codeRequestsPerClient', getClientKey(request.ip))
    await sendSignInCode(dependencies, body)
    response.status(204).end()
  })

  router.post('/auth/verify', async (request, response) => {
    const body = codeVerificationSchema.parse(request.body)
    await rateLimiter.consume('codeAttemptsPerClient', getClientKey(request.ip))
    response.json(await verifySignInCode(dependencies, body))
  })

  router.post('/auth/logout', async (request, response) => {
    const { tokenHash } = await requireSession(pool, request)
    await deleteSession(pool, tokenHash)
    response.status(204).end()
  })

  router.delete('/account', async (request, response) => {
    const { userId } = await requireSession(pool, request)
    await deleteUser(pool, userId)
    response.status(204).end()
  })

  return router
}
