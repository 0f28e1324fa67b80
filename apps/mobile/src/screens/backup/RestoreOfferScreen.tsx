import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ErrorNotice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { Row } from '../../components/Stack'
import { StateView } from '../../components/StateView'
import { useSignOut } from '../../hooks/account/useSignOut'
import type { ScreenProps } from '../../navigation/routes'
import { RestoreButton } from './RestoreButton'

/** A restore stores the profile, which replaces the onboarding navigator with the main one. */
export function RestoreOfferScreen({ navigation }: ScreenProps<'RestoreOffer'>) {
  const { t } = useTranslation()
  const signOut = useSignOut()

  return (
    <Screen
      footer={
        <>
          <RestoreButton label={t('backup.restore.title')} />
          <Button
            label={t('backup.offer.setUpAsNew')}
            variant="tonal"
            onPress={() => navigation.navigate('AboutYouStep')}
          />
        </>
      }
    >
      <Row justify="flex-end">
        <Button label={t('settings.signOut')} variant="text" onPress={() => signOut.mutate()} />
      </Row>
      <ErrorNotice error={signOut.error} />
      <StateView
        icon={ArchiveRestore}
        title={t('backup.offer.title')}
        message={t('backup.offer.message')}
      />
    </Screen>
  )
}
