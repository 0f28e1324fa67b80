import type { CataloguePage } from '@steadyfork/api-client'
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios'

interface FakeResponse {
  status: number
  data?: unknown
}

/** Keyed as `GET /recipes`. A request without a handler fails as it would offline. */
export type Routes = Record<
  string,
  (request: InternalAxiosRequestConfig) => FakeResponse | Promise<FakeResponse>
>

/** Replaces axios's transport. The API client and its interceptors stay real. */
export function installFakeServer(routes: Routes): void {
  axios.defaults.adapter = async (config) => {
    const handleRequest = routes[`${config.method?.toUpperCase()} ${config.url}`]
    if (!handleRequest) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)

    const response = {
      data: '',
      statusText: '',
      headers: {},
      config,
      ...(await handleRequest(config)),
    }
    if (response.status >= 400)
      throw new AxiosError('Request failed', undefined, config, null, response)
    return response
  }
}

export function buildPage<Item>(
  items: Item[],
  overrides: Partial<CataloguePage<Item>> = {},
): CataloguePage<Item> {
  return {
    items,
    withdrawnIds: [],
    nextCursor: '1',
    hasMore: false,
    remainingCount: 0,
    importId: null,
    isReset: false,
    ...overrides,
  }
}
