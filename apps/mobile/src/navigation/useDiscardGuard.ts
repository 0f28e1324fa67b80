import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useConfirmation } from '../providers/ConfirmationProvider'

/** Asks before a changed form is left. Returns a function that goes back without asking. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const askConfirmation = useConfirmation()
  const isSavedRef = useRef(false)

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isSavedRef.current ||
      (await askConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }))
    if (mayLeave) navigation.dispatch(data.action)
  })

  return function leaveAfterSave() {
    if (isSavedRef.current) return
    isSavedRef.current = true
    navigation.goBack()
  }
}
