import { MAX_ITEM_NAME_LENGTH, type DateRange, type ShoppingItem } from '@steadyfork/core'
import { useQuery } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'
import { useTranslation } from 'react-i18next'
import { playLightHaptic } from '../../native/haptics'
import { useAccount, useAdapters } from '../../providers/contexts'
import { useToast } from '../../providers/ToastProvider'
import { rebuildShoppingList } from '../../services/rebuildShoppingList'
import {
  deleteShoppingItems,
  listShoppingItems,
  saveShoppingItems,
} from '../../storage/shoppingRepository'
import { QUERY_KEYS } from '../queryKeys'
import { useLocalMutation } from '../useLocalMutation'
import { useUndoToast } from '../useUndoToast'

export function useShoppingItems() {
  const { database } = useAccount()
  return useQuery({ queryKey: QUERY_KEYS.shopping, queryFn: () => listShoppingItems(database) })
}

export function useSaveShoppingItem() {
  return useLocalMutation({
    changedScopes: ['shopping'],
    write: (database, item: ShoppingItem) => saveShoppingItems(database, [item]),
    onSuccess: playLightHaptic,
  })
}

/** Adds a manual item by its name. */
export function useAddShoppingItem() {
  const { t } = useTranslation()
  const { getCurrentTime } = useAdapters()
  const showToast = useToast()

  return useLocalMutation({
    changedScopes: ['shopping'],
    write: (database, name: string) =>
      saveShoppingItems(database, [
        {
          id: randomUUID(),
          name: name.trim().slice(0, MAX_ITEM_NAME_LENGTH),
          quantity: null,
          unit: null,
          aisle: 'other',
          checked: false,
          source: 'manual',
          origin: null,
          createdAt: getCurrentTime().toISOString(),
        },
      ]),
    onSuccess(_result, name) {
      playLightHaptic()
      showToast({ message: t('shopping.itemAdded', { name: name.trim() }) })
    },
  })
}

export function useDeleteShoppingItems() {
  const { t } = useTranslation()
  const showUndoToast = useUndoToast()
  const restoration = useLocalMutation({ changedScopes: ['shopping'], write: saveShoppingItems })

  return useLocalMutation({
    changedScopes: ['shopping'],
    write: deleteShoppingItems,
    onSuccess: (_result, items) =>
      showUndoToast(t('shopping.itemsRemoved', { count: items.length }), () =>
        restoration.mutate(items),
      ),
  })
}

export function useRebuildShoppingList() {
  const { getCurrentTime } = useAdapters()
  return useLocalMutation({
    changedScopes: ['shopping'],
    write: (database, range: DateRange) => rebuildShoppingList(database, range, getCurrentTime()),
  })
}
