import LockOpen from 'lucide-react-native/icons/lock-open'
import { useTranslation } from 'react-i18next'
import { Card } from '../../components/Card'
import { StackHeader } from '../../components/Headers'
import { Notice } from '../../components/Notice'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { Column } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useLastBackupDate } from '../../hooks/backup/useLastBackupDate'
import { LastBackupCard } from './LastBackupCard'
import { RestoreButton } from './RestoreButton'

export function BackupScreen() {
  const { t } = useTranslation()
  const lastDateQuery = useLastBackupDate()

  return (
    <Screen header={<StackHeader title={t('backup.title')} />}>
      <QueryState query={lastDateQuery} skeletonHeights={[220]}>
        {(lastDate) => <LastBackupCard lastDate={lastDate} />}
      </QueryState>
      <Card>
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {t('backup.restore.title')}
          </Text>
          <Text color="textSecondary">{t('backup.restore.message')}</Text>
        </Column>
        <RestoreButton label={t('backup.restore.chooseFile')} variant="tonal" />
      </Card>
      <Notice
        tone="info"
        icon={LockOpen}
        title={t('backup.privacy.title')}
        message={t('backup.privacy.message')}
      />
    </Screen>
  )
}
