import { MAX_ITEM_NAME_LENGTH } from '@steadyfork/core'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '../../components/IconButton'
import { Column, Row } from '../../components/Stack'
import { TextField } from '../../components/TextField'
import { useAddShoppingItem } from '../../hooks/shopping/useShoppingList'

export function AddItemBar() {
  const { t } = useTranslation()
  const addItem = useAddShoppingItem()
  const [name, setName] = useState('')

  function submitItem() {
    if (name.trim() !== '' && !addItem.isPending)
      addItem.mutate(name, { onSuccess: () => setName('') })
  }

  return (
    <Row>
      <Column isFlexible>
        <TextField
          isLabelHidden
          label={t('shopping.addItem')}
          value={name}
          maxLength={MAX_ITEM_NAME_LENGTH}
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={setName}
          onSubmitEditing={submitItem}
        />
      </Column>
      <IconButton
        shape="square"
        icon={Plus}
        label={t('shopping.add')}
        background="primary"
        color="onPrimary"
        onPress={submitItem}
      />
    </Row>
  )
}
