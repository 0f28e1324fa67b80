import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { describeError } from '../../i18n/describeError'
import { useApiClient } from '../../providers/ApiProvider'
import { useAccount, useAdapters, useDeviceSettings } from '../../providers/contexts'
import { useToast } from '../../providers/ToastProvider'
import { deleteLocalData } from '../../services/deleteLocalData'
import { invalidateScopes, USER_DATA_SCOPES } from '../queryKeys'

export function useDeleteLocalData() {
  const { t } = useTranslation()
  const { files } = useAdapters()
  const { account, database } = useAccount()
  const { saveSettings } = useDeviceSettings()
  const queryClient = useQueryClient()
  const showToast = useToast()

  const mutation = useMutation({
    async mutationFn() {
      // Onboarding offers a restore only when isNew is false.
      await saveSettings({ account: { ...account, isNew: false } })
      await deleteLocalData(database, files)
    },
    async onSuccess() {
      // An inactive query would otherwise render its deleted records once more before refetching.
      queryClient.removeQueries({ type: 'inactive' })
      await invalidateScopes(queryClient, USER_DATA_SCOPES)
      showToast({ message: t('backup.deleteLocal.done') })
    },
  })

  return { ...mutation, errorMessage: mutation.error && t('backup.deleteLocal.failed') }
}

/** Deletes the account on the server, then its local data and token. The caller signs out. */
export function useDeleteAccount() {
  const { t } = useTranslation()
  const apiClient = useApiClient()
  const { files, tokenStore } = useAdapters()
  const { database } = useAccount()
  const request = useMutation({ mutationFn: apiClient.deleteAccount })

  const mutation = useMutation({
    async mutationFn() {
      // After a local failure, a second request would get a 401 and leave the records in place.
      if (!request.isSuccess) await request.mutateAsync()
      await deleteLocalData(database, files)
      await tokenStore.clearToken()
    },
  })

  const errorMessage =
    mutation.error &&
    (request.isSuccess
      ? t('backup.deleteAccount.localFailure')
      : t('backup.deleteAccount.requestFailure', { reason: describeError(t, mutation.error) }))
  return { ...mutation, errorMessage }
}
