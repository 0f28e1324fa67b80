import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useAdapters } from '../../providers/contexts'
import { useToast } from '../../providers/ToastProvider'
import { QUERY_KEYS } from '../queryKeys'

const QUERY_KEY = [...QUERY_KEYS.permissions, 'camera']

export function useCameraPermission() {
  const { t } = useTranslation()
  const { barcodeCamera } = useAdapters()
  const queryClient = useQueryClient()
  const showToast = useToast()

  const permissionQuery = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => barcodeCamera.getPermission(),
    gcTime: 0,
    // The user may have changed the permission in Settings.
    refetchOnWindowFocus: 'always',
  })
  const request = useMutation({
    mutationFn: () => barcodeCamera.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
    onError: () => showToast({ message: t('errors.system') }),
  })

  return {
    permissionQuery,
    hasRequested: request.isSuccess,
    requestPermission: () => request.mutate(),
  }
}
