import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Card } from '../../components/Card'
import { Column } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useRelativeDate } from '../../components/useRelativeDate'
import type { useShareBackup } from '../../hooks/backup/useBackup'
import { useLastBackupDate } from '../../hooks/backup/useLastBackupDate'
import { ProblemNotice } from './ProblemNotice'

interface Props {
  sharing: ReturnType<typeof useShareBackup>
  isDisabled: boolean
}

export function BackupFirstCard({ sharing, isDisabled }: Props) {
  const { t } = useTranslation()
  const formatRelativeDate = useRelativeDate()
  const { data: lastDate } = useLastBackupDate()

  return (
    <Card>
      <Column>
        <Text variant="bodyStrong">
          {lastDate
            ? t('backup.backupFirst.lastDate', { date: formatRelativeDate(lastDate, 'long') })
            : t('backup.noBackup')}
        </Text>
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
