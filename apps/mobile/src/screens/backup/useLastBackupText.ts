import { useTranslation } from 'react-i18next'
import { useLastBackupDate } from '../../hooks/backup/useLastBackupDate'
import { useLocale } from '../../providers/LocaleProvider'

/** Returns undefined until the date of the last backup has been read. */
export function useLastBackupText(): string | undefined {
  const { t } = useTranslation()
  const { formatDate } = useLocale()
  const { data: lastDate } = useLastBackupDate()

  if (lastDate === undefined) return undefined
  return lastDate === null
    ? t('backup.noBackup')
    : t('backup.lastBackupOn', { date: formatDate(lastDate, 'shortWithYear') })
}
