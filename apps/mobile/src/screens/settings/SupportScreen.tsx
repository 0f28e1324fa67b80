import Mail from 'lucide-react-native/icons/mail'
import MailCheck from 'lucide-react-native/icons/mail-check'
import Send from 'lucide-react-native/icons/send'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { StackHeader } from '../../components/Headers'
import { Notice } from '../../components/Notice'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { StateView } from '../../components/StateView'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { useSendSupportMessage } from '../../hooks/settings/useSendSupportMessage'
import type { ScreenProps } from '../../navigation/routes'
import { useDiscardGuard } from '../../navigation/useDiscardGuard'
import { SupportFailure } from './SupportFailure'
import { MAX_MESSAGE_LENGTH, useSupportForm } from './useSupportForm'

export function SupportScreen({ navigation }: ScreenProps<'Support'>) {
  const { t } = useTranslation()
  const { message, email, handleSubmit } = useSupportForm()
  const sendMessage = useSendSupportMessage()
  useDiscardGuard(message.field.value.trim() !== '' && !sendMessage.isSuccess)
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
        <SupportFailure error={sendMessage.error} message={message.field.value} />
      ) : (
        <PageIntro
          title={t('settings.support.introTitle')}
          message={t('settings.support.introMessage')}
        />
      )}
      <TextField
        multiline
        ref={message.field.ref}
        label={t('settings.support.message')}
        value={message.field.value}
        error={message.fieldState.error && t('settings.support.messageRequired')}
        maxLength={MAX_MESSAGE_LENGTH}
        onChangeText={message.field.onChange}
        style={styles.message}
      />
      <TextField
        ref={email.field.ref}
        label={t('settings.support.email')}
        icon={Mail}
        value={email.field.value}
        error={email.fieldState.error && t('errors.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={email.field.onChange}
      />
      <Text variant="caption" color="textSecondary">
        {t('settings.support.privacy')}
      </Text>
      <Notice icon={Stethoscope} message={t('settings.support.medicalNotice')} />
    </Screen>
  )
}

// The maximum height keeps a long message from extending beneath the keyboard.
const styles = StyleSheet.create({ message: { minHeight: 150, maxHeight: 220 } })
