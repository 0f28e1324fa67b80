import Columns2 from 'lucide-react-native/icons/columns-2'
import History from 'lucide-react-native/icons/history'
import ScanBarcode from 'lucide-react-native/icons/scan-barcode'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, type ButtonProps } from '../../components/Button'
import { ButtonRow } from '../../components/ButtonRow'
import { StackHeader } from '../../components/Headers'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { StateView } from '../../components/StateView'
import { useScanHistory } from '../../hooks/scanner/useScanHistory'
import type { ScreenProps } from '../../navigation/routes'
import { HistoryList } from './HistoryList'

const COMPARED_PRODUCT_COUNT = 2

/** Selecting a third barcode deselects the first. */
function toggleBarcode(selection: string[], barcode: string): string[] {
  return selection.includes(barcode)
    ? selection.filter((selectedBarcode) => selectedBarcode !== barcode)
    : [...selection, barcode].slice(-COMPARED_PRODUCT_COUNT)
}

export function ScanHistoryScreen({ navigation }: ScreenProps<'ScanHistory'>) {
  const { t } = useTranslation()
  const historyQuery = useScanHistory()
  const [selection, setSelection] = useState<string[] | null>(null)
  const { products = [], pendingScans = [] } = historyQuery.data ?? {}
  const hasScans = products.length + pendingScans.length > 0

  const scanProduct: ButtonProps = {
    icon: ScanBarcode,
    label: t('scanner.scanProduct'),
    onPress: () => navigation.navigate('Scanner'),
  }
  const compare = { icon: Columns2, label: t('scanner.comparison.title') }

  function startSelection() {
    const hasChoice = products.length > COMPARED_PRODUCT_COUNT
    setSelection(hasChoice ? [] : products.map((product) => product.barcode))
  }

  function openComparison() {
    const [first, second] = selection ?? []
    if (first && second) navigation.navigate('ProductComparison', { barcodes: [first, second] })
  }

  function renderFooter() {
    if (selection) {
      return (
        <ButtonRow
          secondary={{ label: t('common.cancel'), onPress: () => setSelection(null) }}
          primary={{
            ...compare,
            isDisabled: selection.length < COMPARED_PRODUCT_COUNT,
            onPress: openComparison,
          }}
        />
      )
    }
    if (products.length < COMPARED_PRODUCT_COUNT) return <Button {...scanProduct} />
    return (
      <ButtonRow
        secondary={{ ...compare, onPress: startSelection }}
        primary={{ ...scanProduct, label: t('scanner.result.scanAnother') }}
      />
    )
  }

  return (
    <Screen
      header={<StackHeader title={t('scanner.history.title')} />}
      footer={hasScans && renderFooter()}
      isScrollable={!hasScans}
    >
      <QueryState query={historyQuery} skeletonHeights={[84, 84, 84]}>
        {(history) =>
          hasScans ? (
            <HistoryList
              history={history}
              selection={selection}
              onToggle={(barcode) => setSelection(toggleBarcode(selection ?? [], barcode))}
            />
          ) : (
            <StateView
              icon={History}
              title={t('scanner.history.emptyTitle')}
              message={t('scanner.history.emptyMessage')}
            >
              <Button {...scanProduct} />
            </StateView>
          )
        }
      </QueryState>
    </Screen>
  )
}
