import Bluetooth from 'lucide-react-native/icons/bluetooth'
import FileText from 'lucide-react-native/icons/file-text'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { Button } from '../../components/Button'
import { TabHeader } from '../../components/Headers'
import { useStackNavigation } from '../../navigation/useStackNavigation'

/** On a narrower screen, the icons would push the buttons below the title. */
const MIN_WIDTH_WITH_ICONS = 340

export function DiaryHeader() {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { width, fontScale } = useWindowDimensions()
  const hasIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS

  return (
    <TabHeader title={t('common.tabs.Diary')}>
      <Button
        isCompact
        variant="surface"
        icon={hasIcons ? Bluetooth : undefined}
        label={t('diary.meter')}
        onPress={() => navigation.navigate('Meter', {})}
      />
      <Button
        isCompact
        variant="surface"
        icon={hasIcons ? FileText : undefined}
        label={t('diary.pdf')}
        onPress={() => navigation.navigate('ReportExport')}
      />
    </TabHeader>
  )
}
