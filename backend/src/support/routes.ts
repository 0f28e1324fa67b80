import { Router } from 'express'
import { requireSession } from '../auth/requireSession.js'
import type { Dependencies } from '../dependencies.js'
import { insertSupportMessage, markSupportMessageMailed } from './repository.js'
import { supportMessageSchema } from './schemas.js'

export function createSupportRouter({
  pool,
  settings,
  rateLimiter,
  sendMail,
}: Dependencies): Router {
  const router = Router()

  router.post('/support', async (request, response) => {
    const { userId } = await requireSession(pool, request)
    const body = supportMessageSchema.parse(request.body)
    await rateLimiter.consume('supportMessagesPerUser', userId)

    const messageId = await insertSupportMessage(pool, userId, body)
    await sendMail({
      to: settings.supportEmail,
      replyTo: body.email,
      subject: `Steadyfork support request ${messageId.slice(0, 8)}`,
      text: body.message,
    })
    await markSupportMessageMailed(pool, messageId)
    response.status(204).end()
  })

  return router
}
