import type { PendingScan, ScannedProduct } from '@steadyfork/core'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { playLightHaptic } from '../../native/haptics'
import { useAccount } from '../../providers/contexts'
import {
  deletePendingScan,
  deleteScannedProduct,
  findScannedProduct,
  insertPendingScan,
  listPendingScans,
  listScannedProducts,
  saveScannedProduct,
} from '../../storage/scanRepository'
import { QUERY_KEYS } from '../queryKeys'
import { useLocalMutation } from '../useLocalMutation'
import { useUndoToast } from '../useUndoToast'

export interface ScanHistory {
  pendingScans: PendingScan[]
  products: ScannedProduct[]
}

export function useScanHistory() {
  const { database } = useAccount()
  return useQuery({
    queryKey: [...QUERY_KEYS.scans, 'history'],
    queryFn: async (): Promise<ScanHistory> => ({
      pendingScans: await listPendingScans(database),
      products: await listScannedProducts(database),
    }),
  })
}

export function useSavedProduct(barcode: string) {
  const { database } = useAccount()
  return useQuery({
    queryKey: [...QUERY_KEYS.scans, 'product', barcode],
    queryFn: () => findScannedProduct(database, barcode),
  })
}

export function useSaveProduct() {
  return useLocalMutation({
    changedScopes: ['scans'],
    write: saveScannedProduct,
    onSuccess: playLightHaptic,
  })
}

export function useRemoveProduct() {
  const { t } = useTranslation()
  const showUndoToast = useUndoToast()
  const restoration = useSaveProduct()

  return useLocalMutation({
    changedScopes: ['scans'],
    write: (database, product: ScannedProduct) => deleteScannedProduct(database, product.barcode),
    onSuccess: (_result, product) =>
      showUndoToast(t('scanner.history.removed'), () => restoration.mutate(product)),
  })
}

export function useRemovePendingScan() {
  const { t } = useTranslation()
  const showUndoToast = useUndoToast()
  const restoration = useLocalMutation({ changedScopes: ['scans'], write: insertPendingScan })

  return useLocalMutation({
    changedScopes: ['scans'],
    write: (database, scan: PendingScan) => deletePendingScan(database, scan.barcode),
    onSuccess: (_result, scan) =>
      showUndoToast(t('scanner.history.removed'), () => restoration.mutate(scan)),
  })
}
