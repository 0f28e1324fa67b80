import type { CodeVerification } from '@steadyfork/api-client'
import { useMutation } from '@tanstack/react-query'
import { useApiClient } from '../../providers/ApiProvider'
import { useAdapters, useDeviceSettings } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'

export function useAcceptNotice() {
  const { getCurrentTime } = useAdapters()
  const { saveSettings } = useDeviceSettings()
  return useMutation({
    mutationFn: () => saveSettings({ noticeAcceptedAt: getCurrentTime().toISOString() }),
  })
}

export function useRequestCode() {
  const apiClient = useApiClient()
  const { language } = useLocale()
  return useMutation({ mutationFn: (email: string) => apiClient.requestCode({ email, language }) })
}

export function useVerifyCode() {
  const apiClient = useApiClient()
  const { tokenStore } = useAdapters()
  const { saveSettings } = useDeviceSettings()

  return useMutation({
    async mutationFn(verification: CodeVerification) {
      const { token, userId, isNew } = await apiClient.verifyCode(verification)
      await tokenStore.saveToken(token)
      await saveSettings({
        account: { email: verification.email, userId, isNew },
        hasSessionExpired: false,
      })
    },
  })
}
