import { zodResolver } from '@hookform/resolvers/zod'
import { isApiError } from '@steadyfork/api-client'
import { emailSchema } from '@steadyfork/core'
import Lock from 'lucide-react-native/icons/lock'
import Mail from 'lucide-react-native/icons/mail'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { Button } from '../../components/Button'
import { StackHeader } from '../../components/Headers'
import { ErrorNotice, Notice } from '../../components/Notice'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { Column } from '../../components/Stack'
import { TextField } from '../../components/TextField'
import { useRequestCode } from '../../hooks/account/useSignIn'
import type { ScreenProps } from '../../navigation/routes'

const formSchema = z.object({ email: emailSchema })

export function EmailScreen({ navigation }: ScreenProps<'Email'>) {
  const { t } = useTranslation()
  const requestCode = useRequestCode()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  })
  const { field, fieldState } = useController({ control, name: 'email' })

  const openCodeStep = (email: string) => navigation.navigate('Code', { email })
  const sendCode = handleSubmit(({ email }) =>
    requestCode.mutate(email, { onSuccess: () => openCodeStep(email) }),
  )

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button
          label={t('account.sendCode')}
          isLoading={requestCode.isPending}
          onPress={sendCode}
        />
      }
    >
      <Column gap="lg">
        <PageIntro title={t('account.emailTitle')} message={t('account.emailMessage')} />
        <TextField
          autoFocus
          label={t('account.emailLabel')}
          icon={Mail}
          value={field.value}
          error={fieldState.error && t('errors.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onChangeText={field.onChange}
          onSubmitEditing={sendCode}
        />
        <ErrorNotice error={requestCode.error} />
        {isApiError(requestCode.error, 'rate_limited') && (
          <Button
            label={t('account.haveCode')}
            variant="tonal"
            onPress={handleSubmit(({ email }) => openCodeStep(email))}
          />
        )}
        <Notice icon={Lock} message={t('account.emailPrivacy')} />
      </Column>
    </Screen>
  )
}
