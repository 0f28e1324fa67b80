import { useMutation } from '@tanstack/react-query'
import { playLightHaptic } from '../../native/haptics'
import { useApiClient } from '../../providers/ApiProvider'

/** Succeeds only when the mail server has accepted the message. */
export function useSendSupportMessage() {
  return useMutation({ mutationFn: useApiClient().sendSupportMessage, onSuccess: playLightHaptic })
}
