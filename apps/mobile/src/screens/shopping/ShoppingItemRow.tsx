import type { ShoppingItem } from '@steadyfork/core'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { CheckMark } from '../../components/CheckMark'
import { IconButton } from '../../components/IconButton'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { useSaveShoppingItem } from '../../hooks/shopping/useShoppingList'
import { capitalize, describeQuantity } from '../../i18n/recipeText'
import { useLocale } from '../../providers/LocaleProvider'
import { SIZES, SPACING } from '../../theme'

interface Props {
  item: ShoppingItem
  onEdit: (item: ShoppingItem) => void
}

export function ShoppingItemRow({ item, onEdit }: Props) {
  const { t } = useTranslation()
  const isCramped = useIsCrampedLayout()
  const saveItem = useSaveShoppingItem()
  const name = capitalize(item.name)
  const quantityText = describeQuantity(t, useLocale(), item)
  const color = item.checked ? 'textSecondary' : 'text'
  const quantity = quantityText !== '' && (
    <Text variant="bodyStrong" color={color}>
      {quantityText}
    </Text>
  )

  return (
    <Row gap="xs">
      <Touchable
        role="checkbox"
        aria-checked={item.checked}
        aria-label={`${name} ${quantityText}`.trim()}
        onPress={() => saveItem.mutate({ ...item, checked: !item.checked })}
        style={styles.toggle}
      >
        <CheckMark isChecked={item.checked} />
        <Column isFlexible>
          <Text color={color} style={item.checked && styles.struck}>
            {name}
          </Text>
          {item.source === 'manual' && (
            <Text variant="caption" color="textSecondary">
              {t('shopping.addedByYou')}
            </Text>
          )}
          {isCramped && quantity}
        </Column>
        {!isCramped && quantity}
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        color="textSecondary"
        label={t('shopping.editItem', { name })}
        onPress={() => onEdit(item)}
        style={styles.edit}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  toggle: {
    flex: 1,
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  struck: { textDecorationLine: 'line-through' },
  edit: { width: 40, marginRight: -SPACING.md },
})
