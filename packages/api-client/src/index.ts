export { ApiError, isApiError } from './ApiError'
export { createApiClient, type ApiClient, type TokenStore } from './createApiClient'
export { recipeSchema } from './responseSchemas'
export type * from './types'
