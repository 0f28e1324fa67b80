import { createManualProduct, type ManualProduct } from '@steadyfork/core'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { playLightHaptic } from '../../native/haptics'
import { useApiClient } from '../../providers/ApiProvider'
import { useAccount, useAdapters } from '../../providers/contexts'
import { lookUpProduct, recordLookup, type ProductLookup } from '../../services/lookUpProduct'
import { findScannedProduct } from '../../storage/scanRepository'
import { QUERY_KEYS } from '../queryKeys'
import { useLocalMutation } from '../useLocalMutation'

/** Looks the barcode up once for each opening of a screen, and records it in the history. */
export function useProductLookup(barcode: string, isFromHistory: boolean) {
  const { database } = useAccount()
  const { getCurrentTime } = useAdapters()
  const apiClient = useApiClient()
  const recording = useLocalMutation({ changedScopes: ['scans'], write: recordLookup })

  return useQuery({
    queryKey: [...QUERY_KEYS.productLookup, barcode, { isFromHistory }],
    gcTime: 0,
    async queryFn(): Promise<ProductLookup> {
      const savedProduct = isFromHistory ? await findScannedProduct(database, barcode) : null
      if (savedProduct) return { status: 'found', product: savedProduct }

      const scan = { barcode, scannedAt: getCurrentTime().toISOString() }
      const lookup = await lookUpProduct(database, apiClient, scan)
      // The mutation shows its own failure, which must not hide the result.
      await Promise.allSettled([recording.mutateAsync({ scan, lookup })])
      return lookup
    },
  })
}

/** Saves a manual entry, and makes it the result of the barcode's open lookup. */
export function useSaveManualProduct(barcode: string) {
  const { getCurrentTime } = useAdapters()
  const queryClient = useQueryClient()

  return useLocalMutation({
    changedScopes: ['scans'],
    async write(database, entry: ManualProduct) {
      const scannedAt = getCurrentTime().toISOString()
      const product = createManualProduct(barcode, entry, scannedAt)
      const lookup: ProductLookup = { status: 'found', product }
      await recordLookup(database, { scan: { barcode, scannedAt }, lookup })
      return lookup
    },
    onSuccess(lookup) {
      playLightHaptic()
      queryClient.setQueriesData({ queryKey: [...QUERY_KEYS.productLookup, barcode] }, lookup)
    },
  })
}
