import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Column } from '../../components/Stack'
import { Text } from '../../components/Text'
import type { useShareBackup } from '../../hooks/backup/useBackup'
import { ProblemNotice } from './ProblemNotice'
import { useLastBackupText } from './useLastBackupText'

interface Props {
  sharing: ReturnType<typeof useShareBackup>
  isDisabled: boolean
}

export function BackupFirstCard({ sharing, isDisabled }: Props) {
  const { t } = useTranslation()
  const lastBackupText = useLastBackupText()

  return (
    <Card>
      <Column>
        <Text variant="bodyStrong">{lastBackupText}</Text>
        <Text variant="label" color="textSecondary" aria-live="polite">
          {t(sharing.isSuccess ? 'backup.backupFirst.checkFile' : 'backup.backupFirst.message')}
        </Text>
      </Column>
      {sharing.errorMessage && <ProblemNotice message={sharing.errorMessage} />}
      <Button
        label={t('backup.backupFirst.action')}
        icon={Share}
        isLoading={sharing.isPending}
        isDisabled={isDisabled}
        onPress={() => sharing.mutate()}
      />
    </Card>
  )
}
