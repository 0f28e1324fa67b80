import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import ScanBarcode from 'lucide-react-native/icons/scan-barcode'
import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from '../../components/Button'
import { ButtonRow } from '../../components/ButtonRow'
import {
  useRemoveProduct,
  useSavedProduct,
  useSaveProduct,
} from '../../hooks/scanner/useScanHistory'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import type { ProductLookup } from '../../services/lookUpProduct'

interface Props {
  barcode: string
  lookup: ProductLookup
  isRetrying: boolean
  onRetry: () => void
}

export function ResultActions({ barcode, lookup, isRetrying, onRetry }: Props) {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { data: savedProduct } = useSavedProduct(barcode)
  const saveProduct = useSaveProduct()
  const removeProduct = useRemoveProduct()

  const scanAnother: ButtonProps = {
    icon: ScanBarcode,
    label: t('scanner.result.scanAnother'),
    onPress: () => navigation.popTo('Scanner'),
  }

  if (lookup.status === 'failed') {
    return (
      <ButtonRow
        secondary={scanAnother}
        primary={{
          icon: RefreshCw,
          label: t('common.tryAgain'),
          isLoading: isRetrying,
          onPress: onRetry,
        }}
      />
    )
  }
  if (lookup.status === 'not_found') return <Button variant="tonal" {...scanAnother} />

  const toggleSaved: ButtonProps = savedProduct
    ? {
        icon: BookmarkCheck,
        label: t('scanner.result.saved'),
        accessibilityLabel: t('scanner.result.savedLabel'),
        onPress: () => removeProduct.mutate(savedProduct),
      }
    : { icon: Bookmark, label: t('common.save'), onPress: () => saveProduct.mutate(lookup.product) }

  return <ButtonRow secondary={toggleSaved} primary={scanAnother} />
}
