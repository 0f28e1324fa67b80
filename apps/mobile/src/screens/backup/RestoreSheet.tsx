import { countUserRecords } from '@steadyfork/core'
import Bluetooth from 'lucide-react-native/icons/bluetooth'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Droplet from 'lucide-react-native/icons/droplet'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Heart from 'lucide-react-native/icons/heart'
import ScanBarcode from 'lucide-react-native/icons/scan-barcode'
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket'
import User from 'lucide-react-native/icons/user'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { ListRow } from '../../components/ListRow'
import { ErrorNotice } from '../../components/Notice'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { useRestoreBackup } from '../../hooks/backup/useBackup'
import { getPhoneDate } from '../../i18n/phoneTime'
import { useLocale } from '../../providers/LocaleProvider'
import type { Backup } from '../../services/backupFile'

const COUNT_ROWS = [
  { kind: 'glucose', icon: Droplet },
  { kind: 'hba1c', icon: FlaskConical },
  { kind: 'planEntries', icon: CalendarDays },
  { kind: 'favourites', icon: Heart },
  { kind: 'shoppingItems', icon: ShoppingBasket },
  { kind: 'scans', icon: ScanBarcode },
  { kind: 'meters', icon: Bluetooth },
] as const

interface Props {
  backup: Backup
  onClose: () => void
}

/** Shows what a backup holds, and restores it on request. */
export function RestoreSheet({ backup, onClose }: Props) {
  const { t } = useTranslation()
  const { formatDate, formatNumber } = useLocale()
  const restore = useRestoreBackup()
  const counts = countUserRecords(backup)
  const date = formatDate(getPhoneDate(new Date(backup.createdAt)), 'longWithYear')

  function handleClose() {
    if (!restore.isPending) onClose()
  }

  return (
    <Sheet
      title={t('backup.restore.sheetTitle')}
      subtitle={t('backup.restore.createdOn', { date })}
      onClose={handleClose}
      footer={
        <>
          <ErrorNotice error={restore.error} />
          <Button
            label={t('backup.restore.confirm')}
            isLoading={restore.isPending}
            onPress={() => restore.mutate(backup, { onSuccess: onClose })}
          />
        </>
      }
    >
      <ListCard>
        <ListRow
          title={t('backup.contents.profile')}
          value={backup.profile.firstName || t('backup.contents.included')}
          leading={<Icon icon={User} size={20} color="primary" />}
        />
        {/* The glucose count shows even when it is zero: users restore for their diary. */}
        {COUNT_ROWS.filter(({ kind }) => kind === 'glucose' || counts[kind] > 0).map(
          ({ kind, icon }) => (
            <ListRow
              key={kind}
              title={t(`backup.contents.${kind}`)}
              value={formatNumber(counts[kind])}
              leading={<Icon icon={icon} size={20} color="primary" />}
            />
          ),
        )}
      </ListCard>
      <Text variant="label" color="textSecondary">
        {t('backup.restore.mergeRule')}
      </Text>
    </Sheet>
  )
}
