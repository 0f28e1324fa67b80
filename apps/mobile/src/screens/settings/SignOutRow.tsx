import LogOut from 'lucide-react-native/icons/log-out'
import { useTranslation } from 'react-i18next'
import { useSignOut } from '../../hooks/account/useSignOut'
import { describeError } from '../../i18n/describeError'
import { useConfirmation } from '../../providers/ConfirmationProvider'
import { useAccount } from '../../providers/contexts'
import { useToast } from '../../providers/ToastProvider'
import { SettingsRow } from './SettingsRow'

export function SignOutRow() {
  const { t } = useTranslation()
  const { email } = useAccount().account
  const askConfirmation = useConfirmation()
  const showToast = useToast()
  const signOut = useSignOut()

  async function confirmSignOut() {
    const isConfirmed = await askConfirmation({
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage', { email }),
      confirmLabel: t('settings.signOut'),
    })
    if (!isConfirmed) return
    signOut.mutate(undefined, {
      onError: (error) => showToast({ message: describeError(t, error) }),
    })
  }

  return (
    <SettingsRow
      icon={LogOut}
      tone="neutral"
      title={t('settings.signOut')}
      onPress={confirmSignOut}
    />
  )
}
