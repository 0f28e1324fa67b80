import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import type { System } from '../native/adapters'
import { useAdapters } from '../providers/contexts'
import { useToast } from '../providers/ToastProvider'

/** Returns a function that opens Settings, a mail draft or the share sheet, and shows a failure. */
export function useSystemAction() {
  const { t } = useTranslation()
  const { system } = useAdapters()
  const showToast = useToast()

  return useMutation({
    mutationFn: (runAction: (system: System) => Promise<void>) => runAction(system),
    onError: () => showToast({ message: t('errors.system') }),
  }).mutate
}
