import type { AxiosError } from 'axios'
import { z } from 'zod'
import type { components } from './schema.generated'

type ServerErrorCode = components['schemas']['ErrorResponse']['code']

/** `no_connection` includes timeouts. `bad_response` is a body that is not the API's. */
export type ApiErrorCode = ServerErrorCode | 'no_connection' | 'bad_response'

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(`API request failed: ${code}`)
    this.name = 'ApiError'
  }
}

export function isApiError(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code
}

const errorBodySchema = z.object({
  code: z.custom<ServerErrorCode>((code) => typeof code === 'string'),
  retryAfterSeconds: z.number().optional(),
})

export function convertToApiError({ response }: AxiosError): ApiError {
  if (!response) return new ApiError('no_connection')
  const body = errorBodySchema.safeParse(response.data).data
  return new ApiError(body?.code ?? 'bad_response', body?.retryAfterSeconds)
}
