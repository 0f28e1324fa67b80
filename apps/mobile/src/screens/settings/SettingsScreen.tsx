import Archive from 'lucide-react-native/icons/archive'
import Bluetooth from 'lucide-react-native/icons/bluetooth'
import Droplet from 'lucide-react-native/icons/droplet'
import Info from 'lucide-react-native/icons/info'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Utensils from 'lucide-react-native/icons/utensils'
import { useTranslation } from 'react-i18next'
import { ListCard } from '../../components/Card'
import { StackHeader } from '../../components/Headers'
import { Screen } from '../../components/Screen'
import { SectionHeader } from '../../components/SectionHeader'
import { formatGlucose } from '../../i18n/glucoseText'
import type { ScreenProps } from '../../navigation/routes'
import { useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { DeletionRows } from '../backup/DeletionRows'
import { useLastBackupText } from '../backup/useLastBackupText'
import { AccountCard } from './AccountCard'
import { DisplayRows } from './DisplayRows'
import { SettingsRow } from './SettingsRow'
import { SignOutRow } from './SignOutRow'

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation()
  const locale = useLocale()
  const { glucoseUnit, targetLow, targetHigh } = useProfile()
  const lastBackupText = useLastBackupText()

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <AccountCard />
      <ListCard>
        <SettingsRow
          icon={Utensils}
          title={t('settings.profile')}
          subtitle={t('settings.profileSummary')}
          onPress={() => navigation.navigate('ProfileSettings')}
        />
        <SettingsRow
          icon={Droplet}
          title={t('settings.glucose')}
          subtitle={t('settings.glucoseSummary', {
            low: formatGlucose(locale, targetLow, glucoseUnit),
            high: formatGlucose(locale, targetHigh, glucoseUnit),
            unit: t(`common.glucoseUnits.${glucoseUnit}`),
          })}
          onPress={() => navigation.navigate('GlucoseSettings')}
        />
        <SettingsRow
          icon={Bluetooth}
          title={t('settings.meters')}
          onPress={() => navigation.navigate('MeterSettings')}
        />
      </ListCard>
      <SectionHeader title={t('settings.groups.display')} />
      <DisplayRows />
      <SectionHeader title={t('settings.groups.help')} />
      <ListCard>
        <SettingsRow
          icon={MessageCircle}
          tone="warning"
          title={t('settings.support.title')}
          onPress={() => navigation.navigate('Support')}
        />
        <SettingsRow
          icon={Info}
          tone="warning"
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      <SectionHeader title={t('settings.groups.account')} />
      <ListCard>
        <SettingsRow
          icon={Archive}
          title={t('backup.title')}
          subtitle={lastBackupText}
          onPress={() => navigation.navigate('Backup')}
        />
        <SignOutRow />
      </ListCard>
      <DeletionRows />
    </Screen>
  )
}
