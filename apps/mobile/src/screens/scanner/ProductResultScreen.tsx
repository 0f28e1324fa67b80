import PackageSearch from 'lucide-react-native/icons/package-search'
import Pencil from 'lucide-react-native/icons/pencil'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { StackHeader } from '../../components/Headers'
import { IconButton } from '../../components/IconButton'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { StateView } from '../../components/StateView'
import { useProductLookup } from '../../hooks/scanner/useProductLookup'
import { useSavedProduct } from '../../hooks/scanner/useScanHistory'
import type { ScreenProps } from '../../navigation/routes'
import type { ProductLookup } from '../../services/lookUpProduct'
import { FailedLookup } from './FailedLookup'
import { LookupProgress } from './LookupProgress'
import { ProductDetails } from './ProductDetails'
import { ResultActions } from './ResultActions'

export function ProductResultScreen({ navigation, route }: ScreenProps<'ProductResult'>) {
  const { barcode, isFromHistory = false } = route.params
  const { t } = useTranslation()
  const lookupQuery = useProductLookup(barcode, isFromHistory)
  const { data: savedProduct } = useSavedProduct(barcode)
  const openForm = () => navigation.navigate('ProductForm', { barcode })

  function renderLookup(lookup: ProductLookup) {
    switch (lookup.status) {
      case 'found':
        return <ProductDetails product={lookup.product} />
      case 'failed':
        return (
          <FailedLookup
            barcode={barcode}
            error={lookup.error}
            earlierProduct={lookup.earlierProduct}
          />
        )
      case 'not_found':
        return (
          <StateView
            icon={PackageSearch}
            title={t('scanner.result.notFoundTitle')}
            message={t('scanner.result.notFoundMessage', { barcode })}
          >
            <Button icon={Pencil} label={t('scanner.result.enterManually')} onPress={openForm} />
          </StateView>
        )
    }
  }

  const header = (
    <StackHeader title={t('scanner.result.title')}>
      {savedProduct?.isManual && (
        <IconButton icon={Pencil} label={t('scanner.result.edit')} onPress={openForm} />
      )}
    </StackHeader>
  )
  const footer = lookupQuery.data && (
    <ResultActions
      barcode={barcode}
      lookup={lookupQuery.data}
      isRetrying={lookupQuery.isFetching}
      onRetry={() => lookupQuery.refetch()}
    />
  )

  return (
    <Screen header={header} footer={footer} scrollResetKey={lookupQuery.data?.status}>
      {lookupQuery.isPending && !isFromHistory ? (
        <LookupProgress barcode={barcode} />
      ) : (
        <QueryState query={lookupQuery} skeletonHeights={[196, 76, 320]}>
          {renderLookup}
        </QueryState>
      )}
    </Screen>
  )
}
