import { FlashList } from '@shopify/flash-list'
import type { PendingScan, ScannedProduct } from '@steadyfork/core'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ListCardSegment } from '../../components/Card'
import { SectionHeader } from '../../components/SectionHeader'
import {
  useRemovePendingScan,
  useRemoveProduct,
  type ScanHistory,
} from '../../hooks/scanner/useScanHistory'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { SIZES, SPACING } from '../../theme'
import { PendingScanRow, ProductRow, SelectableProductRow } from './HistoryRows'

type ListItem =
  | { type: 'pending'; record: PendingScan; index: number; count: number }
  | { type: 'saved'; record: ScannedProduct; index: number; count: number }

function createListItems({ pendingScans, products }: ScanHistory): ListItem[] {
  return [
    ...pendingScans.map((record, index): ListItem => ({
      type: 'pending',
      record,
      index,
      count: pendingScans.length,
    })),
    ...products.map((record, index): ListItem => ({
      type: 'saved',
      record,
      index,
      count: products.length,
    })),
  ]
}

interface Props {
  history: ScanHistory
  /** The barcodes selected for a comparison, or null when the list is not in selection mode. */
  selection: string[] | null
  onToggle: (barcode: string) => void
}

export function HistoryList({ history, selection, onToggle }: Props) {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const removeProduct = useRemoveProduct()
  const removePendingScan = useRemovePendingScan()
  const isSelecting = selection !== null
  const items = useMemo(
    () => createListItems(isSelecting ? { ...history, pendingScans: [] } : history),
    [history, isSelecting],
  )

  function renderRow({ type, record }: ListItem) {
    const { barcode } = record
    if (type === 'pending') {
      return (
        <PendingScanRow
          scan={record}
          onRetry={() => navigation.navigate('ProductResult', { barcode })}
          onRemove={() => removePendingScan.mutate(record)}
        />
      )
    }
    return isSelecting ? (
      <SelectableProductRow
        product={record}
        isSelected={selection.includes(barcode)}
        onToggle={() => onToggle(barcode)}
      />
    ) : (
      <ProductRow
        product={record}
        onOpen={() => navigation.navigate('ProductResult', { barcode, isFromHistory: true })}
        onRemove={() => removeProduct.mutate(record)}
      />
    )
  }

  return (
    <FlashList
      data={items}
      extraData={selection}
      keyExtractor={({ type, record }) => `${type}-${record.barcode}`}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <>
          {item.index === 0 && (
            <View style={styles.sectionHeader}>
              <SectionHeader
                title={t(`scanner.history.sections.${isSelecting ? 'selecting' : item.type}`)}
              />
            </View>
          )}
          <ListCardSegment isFirst={item.index === 0} isLast={item.index === item.count - 1}>
            {renderRow(item)}
          </ListCardSegment>
        </>
      )}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.xl },
  sectionHeader: { paddingVertical: SPACING.sm },
})
