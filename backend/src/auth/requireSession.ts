import type { Request } from 'express'
import type { Queryable } from '../database/pool.js'
import { HttpError } from '../http/errors.js'
import { hashToken } from './secrets.js'
import { resumeSession, type Session } from './sessionRepository.js'

/** Returns the session of the request's Bearer token, or throws a 401. */
export async function requireSession(database: Queryable, request: Request): Promise<Session> {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1]
  const session = token && (await resumeSession(database, hashToken(token)))
  if (!session) throw new HttpError('unauthorized', 'A valid Bearer token is required')
  return session
}
