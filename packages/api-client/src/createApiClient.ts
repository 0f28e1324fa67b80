import { create, type AxiosError, type AxiosRequestConfig } from 'axios'
import type { z } from 'zod'
import { ApiError, convertToApiError, isApiError } from './ApiError'
import {
  articleSchema,
  createPageSchema,
  emptyBodySchema,
  productSchema,
  recipeSchema,
  signInResultSchema,
} from './responseSchemas'
import type {
  CatalogueQuery,
  CodeRequest,
  CodeVerification,
  Product,
  SupportMessage,
} from './types'

const REQUEST_TIMEOUT_MS = 8000

export interface TokenStore {
  readToken(): Promise<string | null>
  saveToken(token: string): Promise<void>
  clearToken(): Promise<void>
}

interface ApiClientOptions {
  baseUrl: string
  tokenStore: TokenStore
  /** Called after a 401 has cleared the token. */
  onUnauthorized: () => Promise<void>
  timeoutMs?: number
}

export type ApiClient = ReturnType<typeof createApiClient>

export function createApiClient({
  baseUrl,
  tokenStore,
  onUnauthorized,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: ApiClientOptions) {
  const http = create({ baseURL: baseUrl, timeout: timeoutMs })

  http.interceptors.request.use(async (config) => {
    const token = await tokenStore.readToken()
    if (token) config.headers.setAuthorization(`Bearer ${token}`, false)
    return config
  })

  http.interceptors.response.use(undefined, async (error: AxiosError) => {
    if (error.response?.status === 401) {
      // A late 401 for an earlier session must not end the current one.
      const currentHeader = `Bearer ${await tokenStore.readToken()}`
      if (error.config?.headers.Authorization === currentHeader) {
        await tokenStore.clearToken()
        await onUnauthorized()
      }
    }
    throw convertToApiError(error)
  })

  async function sendRequest<Body>(
    schema: z.ZodType<Body>,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    const result = schema.safeParse((await http.request(config)).data)
    if (!result.success) throw new ApiError('bad_response')
    return result.data
  }

  async function sendCommand(config: AxiosRequestConfig): Promise<void> {
    await sendRequest(emptyBodySchema, config)
  }

  return {
    requestCode: (data: CodeRequest) => sendCommand({ method: 'POST', url: '/auth/request', data }),
    verifyCode: (data: CodeVerification) =>
      sendRequest(signInResultSchema, { method: 'POST', url: '/auth/verify', data }),
    revokeToken: (token: string) =>
      sendCommand({
        method: 'POST',
        url: '/auth/logout',
        headers: { Authorization: `Bearer ${token}` },
      }),
    deleteAccount: () => sendCommand({ method: 'DELETE', url: '/account' }),
    sendSupportMessage: (data: SupportMessage) =>
      sendCommand({ method: 'POST', url: '/support', data }),
    fetchRecipePage: (params: CatalogueQuery) =>
      sendRequest(createPageSchema(recipeSchema), { url: '/recipes', params }),
    fetchArticlePage: (params: CatalogueQuery) =>
      sendRequest(createPageSchema(articleSchema), { url: '/articles', params }),

    /** Returns null when the server does not know the barcode. */
    async fetchProduct(barcode: string): Promise<Product | null> {
      try {
        return await sendRequest(productSchema, { url: `/products/${barcode}` })
      } catch (error) {
        if (isApiError(error, 'not_found')) return null
        throw error
      }
    },
  }
}
