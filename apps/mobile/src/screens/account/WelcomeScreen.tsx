import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { CheckMark } from '../../components/CheckMark'
import { FieldError } from '../../components/FieldError'
import { Logo } from '../../components/Logo'
import { ErrorNotice, Notice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useAcceptNotice } from '../../hooks/account/useSignIn'
import type { ScreenProps } from '../../navigation/routes'
import { useDeviceSettings } from '../../providers/contexts'
import { WelcomeCollage } from './WelcomeCollage'

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation()
  const { hasSessionExpired } = useDeviceSettings().settings
  const acceptNotice = useAcceptNotice()
  const [isAccepted, setIsAccepted] = useState(false)
  const [refusalCount, setRefusalCount] = useState(0)
  const [noticeOffset, setNoticeOffset] = useState(0)

  function startSignIn() {
    if (isAccepted)
      acceptNotice.mutate(undefined, { onSuccess: () => navigation.navigate('Email') })
    else setRefusalCount(refusalCount + 1)
  }

  const footer = (
    <>
      {refusalCount > 0 && !isAccepted && <FieldError message={t('account.noticeRequired')} />}
      <ErrorNotice error={acceptNotice.error} />
      <Button label={t('account.signIn')} onPress={startSignIn} />
    </>
  )

  return (
    <Screen
      footer={footer}
      scrollResetKey={refusalCount}
      scrollResetOffset={refusalCount > 0 ? noticeOffset : 0}
    >
      <WelcomeCollage />
      {hasSessionExpired && <Notice tone="warning" message={t('account.sessionExpired')} />}
      <Logo />
      <Text role="heading" variant="title" style={styles.headline}>
        {t('account.headline')}
      </Text>
      <Text color="textSecondary">{t('account.valueStatement')}</Text>
      <Touchable
        role="checkbox"
        aria-checked={isAccepted}
        onLayout={(event) => setNoticeOffset(event.nativeEvent.layout.y)}
        onPress={() => setIsAccepted(!isAccepted)}
      >
        <Card style={styles.notice}>
          <CheckMark isChecked={isAccepted} />
          <Text variant="label">{t('account.notice')}</Text>
        </Card>
      </Touchable>
    </Screen>
  )
}

const styles = StyleSheet.create({
  headline: { maxWidth: 300, fontSize: 33, lineHeight: 41 },
  notice: { flexDirection: 'row' },
})
