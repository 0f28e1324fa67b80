import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { describeError } from '../../i18n/describeError'
import { playLightHaptic } from '../../native/haptics'
import { useDeviceSettings } from '../../providers/contexts'
import { useToast } from '../../providers/ToastProvider'

/** Returns a function that saves device settings and shows a failure. */
export function useSaveDeviceSettings() {
  const { t } = useTranslation()
  const { saveSettings } = useDeviceSettings()
  const showToast = useToast()

  return useMutation({
    mutationFn: saveSettings,
    onSuccess: playLightHaptic,
    onError: (error) => showToast({ message: describeError(t, error) }),
  }).mutate
}
