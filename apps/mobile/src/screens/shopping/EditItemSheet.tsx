import {
  AISLES,
  MAX_ITEM_NAME_LENGTH,
  MAX_ITEM_UNIT_LENGTH,
  parseDecimal,
  shoppingItemSchema,
  type ShoppingItem,
} from '@steadyfork/core'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ButtonRow } from '../../components/ButtonRow'
import { ListCard } from '../../components/Card'
import { ErrorNotice } from '../../components/Notice'
import { PickerRow } from '../../components/PickerRow'
import { Sheet } from '../../components/Sheet'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { useDeleteShoppingItems, useSaveShoppingItem } from '../../hooks/shopping/useShoppingList'
import { describeUnit } from '../../i18n/recipeText'
import { useLocale } from '../../providers/LocaleProvider'
import { AISLE_ICONS } from './aisleIcons'
import { ItemUses } from './ItemUses'

interface Props {
  item: ShoppingItem
  onClose: () => void
}

export function EditItemSheet({ item, onClose }: Props) {
  const { t } = useTranslation()
  const { formatInputNumber } = useLocale()
  const saveItem = useSaveShoppingItem()
  const deleteItems = useDeleteShoppingItems()
  const [draft, setDraft] = useState(item)
  const [quantityText, setQuantityText] = useState(
    item.quantity === null ? '' : formatInputNumber(item.quantity),
  )
  const result = shoppingItemSchema.safeParse(draft)
  const hasError = (field: keyof ShoppingItem) =>
    result.error?.issues.some((issue) => issue.path[0] === field)

  function changeQuantity(text: string) {
    setQuantityText(text)
    setDraft({ ...draft, quantity: text.trim() === '' ? null : (parseDecimal(text) ?? NaN) })
  }

  const saveDraft = () => result.success && saveItem.mutate(result.data, { onSuccess: onClose })
  const footer = (
    <ButtonRow
      secondary={{
        variant: 'danger',
        icon: Trash,
        label: t('common.delete'),
        onPress: () => deleteItems.mutate([item], { onSuccess: onClose }),
      }}
      primary={{
        label: t('common.save'),
        isDisabled: !result.success,
        isLoading: saveItem.isPending,
        onPress: saveDraft,
      }}
    />
  )

  // Dismissing the sheet keeps a valid edit, so a stray tap on the scrim loses nothing.
  return (
    <Sheet
      title={t('shopping.editTitle')}
      footer={footer}
      onClose={draft !== item && result.success && !saveItem.isError ? saveDraft : onClose}
    >
      <ErrorNotice error={saveItem.error ?? deleteItems.error} />
      <TextField
        label={t('shopping.name')}
        value={draft.name}
        maxLength={MAX_ITEM_NAME_LENGTH}
        error={hasError('name') ? t('shopping.nameRequired') : undefined}
        onChangeText={(name) => setDraft({ ...draft, name })}
      />
      <Row gap="md" align="flex-start">
        <Column isFlexible>
          <TextField
            label={t('shopping.quantity')}
            value={quantityText}
            inputMode="decimal"
            maxLength={8}
            trailing={
              item.source === 'plan' && (
                <Text color="textSecondary">{describeUnit(t, item.unit)}</Text>
              )
            }
            error={hasError('quantity') ? t('shopping.quantityInvalid') : undefined}
            onChangeText={changeQuantity}
          />
        </Column>
        {/* A plan item keeps its unit, because a rebuild subtracts its quantity. */}
        {item.source === 'manual' && (
          <Column isFlexible>
            <TextField
              label={t('shopping.unit')}
              value={draft.unit ?? ''}
              maxLength={MAX_ITEM_UNIT_LENGTH}
              autoCapitalize="none"
              onChangeText={(unit) => setDraft({ ...draft, unit: unit || null })}
            />
          </Column>
        )}
      </Row>
      <ListCard>
        <PickerRow
          label={t('shopping.aisle')}
          icon={AISLE_ICONS[draft.aisle]}
          options={AISLES.map((value) => ({ value, label: t(`shopping.aisles.${value}`) }))}
          value={draft.aisle}
          onChange={(aisle) => setDraft({ ...draft, aisle })}
        />
      </ListCard>
      {item.origin && <ItemUses origin={item.origin} />}
    </Sheet>
  )
}
