import { Router } from 'express'
import { z } from 'zod'
import type { Dependencies } from '../dependencies.js'
import { HttpError } from '../http/errors.js'

export const healthSchema = z.strictObject({ status: z.literal('ok') })

export function createHealthRouter({ pool }: Dependencies): Router {
  const router = Router()

  router.get('/health', async (_request, response) => {
    try {
      await pool.query('SELECT 1')
    } catch (cause) {
      throw new HttpError('database_unavailable', 'The database did not answer', { cause })
    }
    response.json({ status: 'ok' })
  })

  return router
}
