import { createApiClient, type ApiClient } from '@steadyfork/api-client'
import { useMemo, type PropsWithChildren } from 'react'
import { useAdapters, useDeviceSettings } from './contexts'
import { createRequiredContext } from './createRequiredContext'

const [ApiContext, useApiClient] = createRequiredContext<ApiClient>('ApiProvider')
export { useApiClient }

export function ApiProvider({ children }: PropsWithChildren) {
  const { apiUrl, tokenStore } = useAdapters()
  const { saveSettings } = useDeviceSettings()

  const apiClient = useMemo(
    () =>
      createApiClient({
        baseUrl: apiUrl,
        tokenStore,
        onUnauthorized: () => saveSettings({ account: null, hasSessionExpired: true }),
      }),
    [apiUrl, tokenStore, saveSettings],
  )

  return <ApiContext value={apiClient}>{children}</ApiContext>
}
