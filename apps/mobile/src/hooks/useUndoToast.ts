import { useTranslation } from 'react-i18next'
import { useToast } from '../providers/ToastProvider'

export function useUndoToast() {
  const { t } = useTranslation()
  const showToast = useToast()
  return (message: string, undo: () => void) =>
    showToast({ message, action: { label: t('common.undo'), onPress: undo } })
}
