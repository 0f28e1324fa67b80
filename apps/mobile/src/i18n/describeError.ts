import { ApiError } from '@steadyfork/api-client'
import type { TFunction } from 'i18next'

/** Returns the user's text for a failed request, or for a failed local operation. */
export function describeError(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) return t('errors.local')

  switch (error.code) {
    case 'no_connection':
    case 'code_wrong':
    case 'code_expired':
    case 'code_locked':
    case 'mail_unavailable':
    case 'unauthorized':
      return t(`errors.${error.code}`)
    case 'rate_limited':
      return t('errors.rate_limited', { count: Math.ceil((error.retryAfterSeconds ?? 60) / 60) })
    default:
      return t('errors.server')
  }
}
