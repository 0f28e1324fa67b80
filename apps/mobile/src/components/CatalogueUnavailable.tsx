import { isApiError } from '@steadyfork/api-client'
import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { describeError } from '../i18n/describeError'
import { Button } from './Button'
import { StateView } from './StateView'

interface Props {
  icon: LucideIcon
  offlineTitle: string
  error: Error
  onRetry: () => void
}

/** Shown when no recipe or article is stored and the first download has failed. */
export function CatalogueUnavailable({ icon, offlineTitle, error, onRetry }: Props) {
  const { t } = useTranslation()
  const state = isApiError(error, 'no_connection')
    ? { badgeIcon: WifiOff, title: offlineTitle, message: t('common.worksOfflineOnceDownloaded') }
    : { badgeIcon: CircleAlert, title: t('errors.readTitle'), message: describeError(t, error) }

  return (
    <StateView icon={icon} {...state}>
      <Button label={t('common.tryAgain')} icon={RefreshCw} onPress={onRetry} />
    </StateView>
  )
}
