import MailCheck from 'lucide-react-native/icons/mail-check'
import Send from 'lucide-react-native/icons/send'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { StackHeader } from '../../components/Headers'
import { Notice } from '../../components/Notice'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { StateView } from '../../components/StateView'
import { Text } from '../../components/Text'
import { useSendSupportMessage } from '../../hooks/settings/useSendSupportMessage'
import type { ScreenProps } from '../../navigation/routes'
import { useDiscardGuard } from '../../navigation/useDiscardGuard'
import { SupportFailure } from './SupportFailure'
import { MessageField, ReplyAddressField } from './SupportFields'
import { useSupportForm } from './useSupportForm'

export function SupportScreen({ navigation }: ScreenProps<'Support'>) {
  const { t } = useTranslation()
  const { control, handleSubmit } = useSupportForm()
  const message = useWatch({ control, name: 'message' })
  const sendMessage = useSendSupportMessage()
  useDiscardGuard(message.trim() !== '' && !sendMessage.isSuccess)
  const header = <StackHeader title={t('settings.support.title')} />

  if (sendMessage.isSuccess) {
    return (
      <Screen header={header}>
        <StateView
          icon={MailCheck}
          title={t('settings.support.sentTitle')}
          message={t('settings.support.sentMessage', { email: sendMessage.variables.email })}
        >
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </StateView>
      </Screen>
    )
  }

  const footer = (
    <Button
      label={t('settings.support.send')}
      icon={Send}
      isLoading={sendMessage.isPending}
      onPress={handleSubmit((values) => sendMessage.mutate(values))}
    />
  )

  return (
    <Screen header={header} footer={footer} scrollResetKey={sendMessage.failureCount}>
      {sendMessage.error ? (
        <SupportFailure error={sendMessage.error} message={message} />
      ) : (
        <>
          <PageIntro
            title={t('settings.support.introTitle')}
            message={t('settings.support.introMessage')}
          />
          <Notice icon={Stethoscope} message={t('settings.support.medicalNotice')} />
        </>
      )}
      <MessageField control={control} />
      <ReplyAddressField control={control} />
      <Text variant="caption" color="textSecondary">
        {t('settings.support.privacy')}
      </Text>
    </Screen>
  )
}
