import type { ErrorRequestHandler } from 'express'
import type { Logger } from 'pino'
import { z } from 'zod'
import { isDatabaseOutage } from '../database/outage.js'

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  code_wrong: 400,
  code_expired: 400,
  code_locked: 400,
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
}

type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE

export const errorResponseSchema = z
  .strictObject({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)),
    message: z.string(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'ErrorResponse' })

export class HttpError extends Error {
  readonly retryAfterSeconds?: number

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: { cause?: unknown; retryAfterSeconds?: number } = {},
  ) {
    super(message, options)
    this.retryAfterSeconds = options.retryAfterSeconds
  }
}

/** The shape of errors that Express and its body parser raise for a malformed request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) })

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error
  if (error instanceof z.ZodError) return new HttpError('invalid_request', z.prettifyError(error))

  const status = clientErrorSchema.safeParse(error).data?.status
  if (status === 413) return new HttpError('payload_too_large', 'The request body is too large')
  if (status) return new HttpError('invalid_request', 'The request is malformed')
  if (isDatabaseOutage(error)) {
    return new HttpError('database_unavailable', 'The database did not answer', { cause: error })
  }
  return new HttpError('internal_error', 'Internal server error', { cause: error })
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { code, message, retryAfterSeconds, cause } = convertToHttpError(error)
    if (cause) logger.error({ error: cause }, message)
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds))
    // A failed image request already has the image's type and cache lifetime.
    response.type('json').set('Cache-Control', 'no-store')
    response.status(STATUS_BY_ERROR_CODE[code]).json({ code, message, retryAfterSeconds })
  }
}
