import { Router, type Request } from 'express'
import ipaddr from 'ipaddr.js'
import type { Dependencies } from '../dependencies.js'
import { requireSession } from './requireSession.js'
import { codeRequestSchema, codeVerificationSchema } from './schemas.js'
import { sendSignInCode, verifySignInCode } from './service.js'
import { deleteSession } from './sessionRepository.js'
import { deleteUser } from './userRepository.js'

/** One IPv6 client controls a whole /64 network, so the network is the key. */
function getClientKey({ ip = '' }: Request): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip
  const address = ipaddr.process(ip)
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString()
}

export function createAuthRouter(dependencies: Dependencies): Router {
  const { pool, rateLimiter } = dependencies
  const router = Router()

  router.post('/auth/request', async (request, response) => {
    const body = codeRequestSchema.parse(request.body)
    await rateLimiter.consume('codeRequestsPerClient', getClientKey(request))
    await sendSignInCode(dependencies, body)
    response.status(204).end()
  })

  router.post('/auth/verify', async (request, response) => {
    const body = codeVerificationSchema.parse(request.body)
    await rateLimiter.consume('codeAttemptsPerClient', getClientKey(request))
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
