import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ErrorNotice } from '../../components/Notice'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { useSignOut } from '../../hooks/account/useSignOut'
import { useShareBackup } from '../../hooks/backup/useBackup'
import { BackupFirstCard } from './BackupFirstCard'
import { ProblemNotice } from './ProblemNotice'

export type DeletionKind = 'deleteLocal' | 'deleteAccount'

interface Props {
  kind: DeletionKind
  deletion: {
    mutate: () => void
    isPending: boolean
    isSuccess: boolean
    errorMessage: string | null
  }
  onClose: () => void
}

/** Confirms a deletion and offers a backup first. It stays open while the deletion runs. */
export function DeletionSheet({ kind, deletion, onClose }: Props) {
  const { t } = useTranslation()
  const sharing = useShareBackup()
  const signOut = useSignOut()

  function handleClose() {
    if (!deletion.isPending) onClose()
  }

  // Signing out discards a toast, and iOS cannot present a second sheet while this one closes.
  if (kind === 'deleteAccount' && deletion.isSuccess) {
    return (
      <Sheet
        title={t('backup.deleteAccount.doneTitle')}
        onClose={() => signOut.mutate()}
        footer={<Button label={t('common.done')} onPress={() => signOut.mutate()} />}
      >
        <Text color="textSecondary">{t('backup.deleteAccount.doneMessage')}</Text>
        <ErrorNotice error={signOut.error} />
      </Sheet>
    )
  }

  return (
    <Sheet
      title={t(`backup.${kind}.title`)}
      onClose={handleClose}
      footer={
        <Button
          label={t(`backup.${kind}.confirm`)}
          variant="danger"
          isLoading={deletion.isPending}
          isDisabled={sharing.isPending}
          onPress={() => deletion.mutate()}
        />
      }
    >
      {deletion.errorMessage && <ProblemNotice message={deletion.errorMessage} />}
      <Text color="textSecondary">{t(`backup.${kind}.message`)}</Text>
      <BackupFirstCard sharing={sharing} isDisabled={deletion.isPending} />
    </Sheet>
  )
}
