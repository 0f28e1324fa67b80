import { FlashList } from '@shopify/flash-list'
import { groupByAisle, type ShoppingItem } from '@steadyfork/core'
import { memo, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { Card, ListCardSegment } from '../../components/Card'
import { ProgressBar } from '../../components/ProgressBar'
import { SectionHeader } from '../../components/SectionHeader'
import { Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useDeleteShoppingItems } from '../../hooks/shopping/useShoppingList'
import { SIZES, SPACING } from '../../theme'
import { AISLE_ICONS } from './aisleIcons'
import { ShoppingItemRow } from './ShoppingItemRow'

function BasketProgress({ items }: { items: ShoppingItem[] }) {
  const { t } = useTranslation()
  const deleteItems = useDeleteShoppingItems()
  const checkedItems = items.filter((item) => item.checked)

  return (
    <Card style={styles.progress}>
      <Row isWrapping justify="space-between" style={styles.progressTexts}>
        <Text variant="bodyStrong" style={styles.count}>
          {t('shopping.progress', { checked: checkedItems.length, total: items.length })}
        </Text>
        <Button
          isCompact
          variant="text"
          label={t('shopping.clearChecked')}
          isDisabled={checkedItems.length === 0}
          onPress={() => deleteItems.mutate(checkedItems)}
        />
      </Row>
      <ProgressBar fraction={checkedItems.length / items.length} />
    </Card>
  )
}

interface CellProps {
  item: ShoppingItem
  isFirst: boolean
  isLast: boolean
  onEdit: (item: ShoppingItem) => void
}

/** A row, below its aisle's heading when it is the first of that aisle. */
const ItemCell = memo(function ItemCell({ item, isFirst, isLast, onEdit }: CellProps) {
  const { t } = useTranslation()
  return (
    <>
      {isFirst && (
        <View style={styles.aisle}>
          <SectionHeader
            icon={AISLE_ICONS[item.aisle]}
            title={t(`shopping.aisles.${item.aisle}`)}
          />
        </View>
      )}
      <ListCardSegment isFirst={isFirst} isLast={isLast}>
        <ShoppingItemRow item={item} onEdit={onEdit} />
      </ListCardSegment>
    </>
  )
})

interface Props {
  items: ShoppingItem[]
  onEdit: (item: ShoppingItem) => void
}

export function ShoppingItemList({ items, onEdit }: Props) {
  const rows = useMemo(
    () =>
      groupByAisle(items).flatMap((group) =>
        group.items.map((item, index) => ({
          item,
          isFirst: index === 0,
          isLast: index === group.items.length - 1,
        })),
      ),
    [items],
  )

  return (
    <FlashList
      data={rows}
      keyExtractor={({ item }) => item.id}
      ListHeaderComponent={<BasketProgress items={items} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      renderItem={({ item: row }) => <ItemCell {...row} onEdit={onEdit} />}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.xl },
  progress: { gap: 0, paddingTop: SPACING.xs },
  progressTexts: { rowGap: 0 },
  count: { paddingVertical: SPACING.sm },
  aisle: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
})
