import { isApiError, type ApiError } from '@steadyfork/api-client'
import type { ScannedProduct } from '@steadyfork/core'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import ScanBarcode from 'lucide-react-native/icons/scan-barcode'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/Notice'
import { SectionHeader } from '../../components/SectionHeader'
import { StateView } from '../../components/StateView'
import { ProductDetails } from './ProductDetails'
import { useScanDate } from './useScanDate'

interface Props {
  barcode: string
  error: ApiError
  earlierProduct: ScannedProduct | null
}

export function FailedLookup({ barcode, error, earlierProduct }: Props) {
  const { t } = useTranslation()
  const formatScanDate = useScanDate()
  const isOffline = isApiError(error, 'no_connection')
  const icon = isOffline ? WifiOff : CircleAlert
  const title = t(isOffline ? 'scanner.result.offlineTitle' : 'scanner.result.failedTitle')
  const message = t('scanner.result.barcodeKept', { barcode })

  if (!earlierProduct) {
    return <StateView icon={ScanBarcode} badgeIcon={icon} title={title} message={message} />
  }
  return (
    <>
      <Notice tone="warning" icon={icon} title={title} message={message} />
      <SectionHeader
        title={t('scanner.result.earlierResult')}
        subtitle={formatScanDate(earlierProduct.scannedAt)}
      />
      <ProductDetails product={earlierProduct} />
    </>
  )
}
