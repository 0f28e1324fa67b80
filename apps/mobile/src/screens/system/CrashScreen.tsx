import CircleAlert from 'lucide-react-native/icons/circle-alert'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Utensils from 'lucide-react-native/icons/utensils'
import type { FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Screen } from '../../components/Screen'
import { StateView } from '../../components/StateView'

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation()
  return (
    <Screen>
      <StateView
        icon={Utensils}
        badgeIcon={CircleAlert}
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
      >
        <Button label={t('common.tryAgain')} icon={RefreshCw} onPress={resetErrorBoundary} />
      </StateView>
    </Screen>
  )
}
