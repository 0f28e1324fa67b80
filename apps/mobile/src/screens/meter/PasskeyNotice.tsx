import KeyRound from 'lucide-react-native/icons/key-round'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/Notice'

export function PasskeyNotice() {
  const { t } = useTranslation()
  return (
    <Notice icon={KeyRound} title={t('meter.passkey.title')} message={t('meter.passkey.message')} />
  )
}
