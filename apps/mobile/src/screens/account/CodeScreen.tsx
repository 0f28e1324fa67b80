import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { StackHeader } from '../../components/Headers'
import { ErrorNotice, Notice } from '../../components/Notice'
import { PageIntro } from '../../components/PageIntro'
import { Screen } from '../../components/Screen'
import { Column } from '../../components/Stack'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { useRequestCode, useVerifyCode } from '../../hooks/account/useSignIn'
import { describeError } from '../../i18n/describeError'
import type { ScreenProps } from '../../navigation/routes'
import { TYPOGRAPHY } from '../../theme'

const CODE_LENGTH = 6
const RESEND_DELAY_SECONDS = 30

function useResendCountdown() {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS)

  useEffect(() => {
    if (remainingSeconds === 0) return
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000)
    return () => clearTimeout(timer)
  }, [remainingSeconds])

  return { remainingSeconds, restartCountdown: () => setRemainingSeconds(RESEND_DELAY_SECONDS) }
}

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const { email } = route.params
  const { t } = useTranslation()
  const verifyCode = useVerifyCode()
  const requestCode = useRequestCode()
  const { remainingSeconds, restartCountdown } = useResendCountdown()
  const [code, setCode] = useState('')

  function changeCode(text: string) {
    // A pasted code may hold spaces, so the field has no maxLength.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH)
    if (digits === code || verifyCode.isPending) return
    setCode(digits)
    if (digits.length === CODE_LENGTH) verifyCode.mutate({ email, code: digits })
    else verifyCode.reset()
  }

  function resendCode() {
    changeCode('')
    requestCode.mutate(email, { onSuccess: restartCountdown })
  }

  const footer = (
    <Button
      label={t('account.verify')}
      isDisabled={code.length < CODE_LENGTH}
      isLoading={verifyCode.isPending}
      onPress={() => verifyCode.mutate({ email, code })}
    />
  )

  return (
    <Screen header={<StackHeader />} footer={footer}>
      <Column gap="lg">
        <PageIntro title={t('account.codeTitle')} message={t('account.codeMessage', { email })} />
        <TextField
          autoFocus
          label={t('account.codeLabel')}
          value={code}
          error={verifyCode.error ? describeError(t, verifyCode.error) : undefined}
          inputMode="numeric"
          autoComplete="one-time-code"
          maxFontSizeMultiplier={1.2}
          onChangeText={changeCode}
          style={styles.code}
        />
        {requestCode.isSuccess && <Notice message={t('account.resent')} />}
        <ErrorNotice error={requestCode.error} />
        <Column>
          <Text variant="label" color="textSecondary" align="center">
            {t('account.codeHint')}
          </Text>
          <Button
            variant="text"
            label={
              remainingSeconds > 0
                ? t('account.resendIn', { count: remainingSeconds })
                : t('account.resend')
            }
            isDisabled={remainingSeconds > 0}
            isLoading={requestCode.isPending}
            onPress={resendCode}
          />
        </Column>
      </Column>
    </Screen>
  )
}

const styles = StyleSheet.create({
  code: {
    minHeight: 76,
    fontFamily: TYPOGRAPHY.title.fontFamily,
    fontSize: 34,
    letterSpacing: 10,
    textAlign: 'center',
  },
})
