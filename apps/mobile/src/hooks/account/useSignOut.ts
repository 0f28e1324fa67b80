import { useMutation } from '@tanstack/react-query'
import { useApiClient } from '../../providers/ApiProvider'
import { useAdapters, useDeviceSettings } from '../../providers/contexts'

/** Signs out at once, also offline. A token that cannot be revoked expires on the server. */
export function useSignOut() {
  const apiClient = useApiClient()
  const { tokenStore } = useAdapters()
  const { saveSettings } = useDeviceSettings()
  const revocation = useMutation({ mutationFn: apiClient.revokeToken })

  return useMutation({
    async mutationFn() {
      const token = await tokenStore.readToken()
      if (token) revocation.mutate(token)
      await tokenStore.clearToken()
      await saveSettings({ account: null })
    },
  })
}
