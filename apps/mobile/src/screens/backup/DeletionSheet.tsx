import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { useShareBackup } from '../../hooks/backup/useBackup'
import { BackupFirstCard } from './BackupFirstCard'
import { ProblemNotice } from './ProblemNotice'

interface Props {
  kind: 'deleteLocal' | 'deleteAccount'
  deletion: { mutate: () => void; isPending: boolean; errorMessage: string | null }
  onClose: () => void
}

/** Confirms a deletion and offers a backup first. It stays open while the deletion runs. */
export function DeletionSheet({ kind, deletion, onClose }: Props) {
  const { t } = useTranslation()
  const sharing = useShareBackup()

  function handleClose() {
    if (!deletion.isPending) onClose()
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
