import Archive from 'lucide-react-native/icons/archive'
import { useTranslation } from 'react-i18next'
import { useLastBackupDate } from '../../hooks/backup/useLastBackupDate'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { useLocale } from '../../providers/LocaleProvider'
import { SettingsRow } from './SettingsRow'

export function BackupRow() {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { formatDate } = useLocale()
  const { data: lastDate, isSuccess } = useLastBackupDate()
  const subtitle = lastDate
    ? t('settings.lastBackup', { date: formatDate(lastDate, 'shortWithYear') })
    : t('settings.noBackup')

  return (
    <SettingsRow
      icon={Archive}
      title={t('settings.backup')}
      subtitle={isSuccess ? subtitle : undefined}
      onPress={() => navigation.navigate('Backup')}
    />
  )
}
