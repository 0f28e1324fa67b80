import { getWeekRange, type ShoppingItem } from '@steadyfork/core'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Share from 'lucide-react-native/icons/share'
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { StackHeader } from '../../components/Headers'
import { IconButton } from '../../components/IconButton'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { StateView } from '../../components/StateView'
import { useShoppingItems } from '../../hooks/shopping/useShoppingList'
import { useSystemAction } from '../../hooks/useSystemAction'
import { formatShoppingList } from '../../i18n/shoppingText'
import type { ScreenProps } from '../../navigation/routes'
import { useLocale } from '../../providers/LocaleProvider'
import { useToday } from '../../providers/TodayProvider'
import { AddItemBar } from './AddItemBar'
import { EditItemSheet } from './EditItemSheet'
import { ShoppingItemList } from './ShoppingItemList'

export function ShoppingListScreen({ navigation }: ScreenProps<'ShoppingList'>) {
  const { t } = useTranslation()
  const locale = useLocale()
  const currentWeek = getWeekRange(useToday(), locale.firstWeekday)
  const runSystemAction = useSystemAction()
  const query = useShoppingItems()
  const items = query.data ?? []
  const [editedItem, setEditedItem] = useState<ShoppingItem | null>(null)

  const shareList = () =>
    runSystemAction((system) => system.shareText(formatShoppingList(t, locale, items)))
  const header = (
    <StackHeader title={t('shopping.title')}>
      {items.some((item) => !item.checked) && (
        <IconButton icon={Share} label={t('shopping.share')} onPress={shareList} />
      )}
    </StackHeader>
  )

  return (
    <Screen header={header} footer={<AddItemBar />} isScrollable={items.length === 0}>
      <QueryState query={query}>
        {() =>
          items.length > 0 ? (
            <ShoppingItemList items={items} onEdit={setEditedItem} />
          ) : (
            <StateView
              icon={ShoppingBasket}
              title={t('shopping.empty')}
              message={t('shopping.emptyHint')}
            >
              <Button
                icon={ListChecks}
                label={t('shopping.build')}
                onPress={() => navigation.replace('BuildList', { range: currentWeek })}
              />
            </StateView>
          )
        }
      </QueryState>
      {editedItem && <EditItemSheet item={editedItem} onClose={() => setEditedItem(null)} />}
    </Screen>
  )
}
