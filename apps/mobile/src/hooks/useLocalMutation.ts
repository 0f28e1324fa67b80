import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { describeError } from '../i18n/describeError'
import { useAccount } from '../providers/contexts'
import { useToast } from '../providers/ToastProvider'
import type { Database } from '../storage/database'
import { invalidateScopes, type DataScope } from './queryKeys'

interface Options<Input, Result> {
  write: (database: Database, input: Input) => Promise<Result>
  changedScopes: DataScope[]
  /** Runs also when the calling component has unmounted, unlike the callbacks of `mutate`. */
  onSuccess?: (result: Result, input: Input) => void
}

/** Writes to the account's database, refreshes the queries that it changes and shows a failure. */
export function useLocalMutation<Input = void, Result = unknown>({
  write,
  changedScopes,
  onSuccess,
}: Options<Input, Result>) {
  const { t } = useTranslation()
  const { database } = useAccount()
  const queryClient = useQueryClient()
  const showToast = useToast()

  return useMutation({
    mutationFn: (input: Input) => write(database, input),
    async onSuccess(result, input) {
      await invalidateScopes(queryClient, changedScopes)
      onSuccess?.(result, input)
    },
    onError: (error) => showToast({ message: describeError(t, error) }),
  })
}
