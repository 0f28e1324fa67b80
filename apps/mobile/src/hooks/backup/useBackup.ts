import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { playLightHaptic } from '../../native/haptics'
import { useAccount, useAdapters } from '../../providers/contexts'
import { useToast } from '../../providers/ToastProvider'
import { restoreBackup, shareBackup } from '../../services/backUpAndRestore'
import {
  BackupError,
  MAX_BACKUP_MEGABYTES,
  readBackupFile,
  type Backup,
} from '../../services/backupFile'
import { invalidateScopes, USER_DATA_SCOPES } from '../queryKeys'
import { useLocalMutation } from '../useLocalMutation'

export function useShareBackup() {
  const { t } = useTranslation()
  const { files, getCurrentTime } = useAdapters()
  const { database } = useAccount()
  const queryClient = useQueryClient()

  const mutation = useMutation({
    mutationFn: () => shareBackup(database, files, getCurrentTime()),
    onSuccess: () => invalidateScopes(queryClient, ['backup']),
  })

  const { error } = mutation
  const isTooLarge = error instanceof BackupError && error.code === 'too_large'
  const errorKey = isTooLarge ? 'backup.create.tooLarge' : 'backup.create.failed'
  return { ...mutation, errorMessage: error && t(errorKey, { megabytes: MAX_BACKUP_MEGABYTES }) }
}

/** Its data is the validated backup, or null when the user cancels the picker. */
export function usePickBackup() {
  const { t } = useTranslation()
  const { files } = useAdapters()

  const mutation = useMutation({
    async mutationFn() {
      const file = await files.pickFile()
      return file && readBackupFile(file)
    },
  })

  const { error } = mutation
  const code = error instanceof BackupError ? error.code : 'unreadable'
  const problem = error && {
    title: t(`backup.fileErrors.${code}.title`),
    message: t(`backup.fileErrors.${code}.message`, { megabytes: MAX_BACKUP_MEGABYTES }),
  }
  return { ...mutation, problem }
}

export function useRestoreBackup() {
  const { t } = useTranslation()
  const { account } = useAccount()
  const showToast = useToast()

  return useLocalMutation({
    changedScopes: [...USER_DATA_SCOPES, 'recipes'],
    write: (database, backup: Backup) => restoreBackup(database, backup, account.userId),
    onSuccess(count) {
      playLightHaptic()
      showToast({
        message:
          count === 0 ? t('backup.restore.nothingAdded') : t('backup.restore.added', { count }),
      })
    },
  })
}
