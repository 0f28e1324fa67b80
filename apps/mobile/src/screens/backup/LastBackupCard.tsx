import type { CalendarDate } from '@steadyfork/core'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { SummaryCard } from '../../components/Card'
import { Column } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useRelativeDate } from '../../components/useRelativeDate'
import { useShareBackup } from '../../hooks/backup/useBackup'
import { ProblemNotice } from './ProblemNotice'

export function LastBackupCard({ lastDate }: { lastDate: CalendarDate | null }) {
  const { t } = useTranslation()
  const formatRelativeDate = useRelativeDate()
  const sharing = useShareBackup()

  return (
    <>
      <SummaryCard>
        <Column gap="lg">
          <Column gap="xs">
            {lastDate !== null && (
              <Text variant="label" color="onSummarySecondary">
                {t('backup.lastBackup')}
              </Text>
            )}
            <Text variant="title" color="onSummary">
              {lastDate ? formatRelativeDate(lastDate, 'long') : t('backup.noBackup')}
            </Text>
            <Text color="onSummarySecondary">{t('backup.create.message')}</Text>
          </Column>
          <Button
            label={t('backup.create.action')}
            variant="onSummary"
            icon={Share}
            isLoading={sharing.isPending}
            onPress={() => sharing.mutate()}
          />
        </Column>
      </SummaryCard>
      {sharing.errorMessage && <ProblemNotice message={sharing.errorMessage} />}
    </>
  )
}
