import Languages from 'lucide-react-native/icons/languages'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import { useTranslation } from 'react-i18next'
import { ListCard } from '../../components/Card'
import { useSaveDeviceSettings } from '../../hooks/settings/useSaveDeviceSettings'
import { LANGUAGES } from '../../i18n/languages'
import { useDeviceSettings } from '../../providers/contexts'
import { ChoiceRow } from './ChoiceRow'

const APPEARANCES = ['system', 'light', 'dark'] as const

export function DisplayRows() {
  const { t } = useTranslation()
  const { settings } = useDeviceSettings()
  const saveSettings = useSaveDeviceSettings()

  return (
    <ListCard>
      <ChoiceRow
        icon={Languages}
        title={t('settings.language')}
        hint={t('settings.languageHint')}
        options={[null, ...LANGUAGES].map((value) => ({
          value,
          label: t(`settings.languages.${value ?? 'system'}`),
        }))}
        value={settings.language}
        onChange={(language) => saveSettings({ language })}
      />
      <ChoiceRow
        icon={SunMoon}
        title={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={settings.appearance}
        onChange={(appearance) => saveSettings({ appearance })}
      />
    </ListCard>
  )
}
