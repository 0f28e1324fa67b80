import Mail from 'lucide-react-native/icons/mail'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ErrorNotice } from '../../components/Notice'
import { SectionHeader } from '../../components/SectionHeader'
import { useSystemAction } from '../../hooks/useSystemAction'
import { SUPPORT_EMAIL_ADDRESS } from '../../supportAddress'

interface Props {
  error: Error
  /** The body of the pre-filled mail. */
  message: string
}

export function SupportFailure({ error, message }: Props) {
  const { t } = useTranslation()
  const runSystemAction = useSystemAction()
  const draft = {
    to: SUPPORT_EMAIL_ADDRESS,
    subject: t('settings.support.mailSubject'),
    body: message,
  }

  return (
    <>
      <SectionHeader
        title={t('settings.support.failedTitle')}
        subtitle={t('settings.support.failedMessage', { address: SUPPORT_EMAIL_ADDRESS })}
      />
      <ErrorNotice error={error} />
      <Button
        variant="tonal"
        icon={Mail}
        label={t('settings.support.useMailApp')}
        onPress={() => runSystemAction((system) => system.openMailDraft(draft))}
      />
    </>
  )
}
