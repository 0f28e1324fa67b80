import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Database from 'lucide-react-native/icons/database'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Screen } from '../../components/Screen'
import { StateView } from '../../components/StateView'

export function StorageFailureScreen({ onRetry }: { onRetry: () => unknown }) {
  const { t } = useTranslation()
  return (
    <Screen>
      <StateView
        icon={Database}
        badgeIcon={CircleAlert}
        title={t('errors.storageTitle')}
        message={t('errors.storageMessage')}
      >
        <Button label={t('common.tryAgain')} icon={RefreshCw} onPress={() => onRetry()} />
      </StateView>
    </Screen>
  )
}
