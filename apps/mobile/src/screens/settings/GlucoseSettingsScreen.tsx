import { HBA1C_UNITS } from '@steadyfork/core'
import TestTube from 'lucide-react-native/icons/test-tube'
import { useTranslation } from 'react-i18next'
import { ListCard } from '../../components/Card'
import { Notice } from '../../components/Notice'
import { PickerRow } from '../../components/PickerRow'
import { SectionHeader } from '../../components/SectionHeader'
import { GlucoseUnitRow } from '../profile/GlucoseUnitRow'
import { TargetRangeFields } from '../profile/TargetRangeFields'
import { usePreferenceField } from '../profile/usePreferencesForm'
import { PreferencesEditor } from './PreferencesEditor'

function Hba1cUnitRow() {
  const { t } = useTranslation()
  const [unit, setUnit] = usePreferenceField('hba1cUnit')
  return (
    <PickerRow
      label={t('settings.hba1cUnit')}
      icon={TestTube}
      options={HBA1C_UNITS.map((value) => ({ value, label: t(`common.hba1cUnits.${value}`) }))}
      value={unit}
      onChange={setUnit}
    />
  )
}

export function GlucoseSettingsScreen() {
  const { t } = useTranslation()
  return (
    <PreferencesEditor title={t('settings.glucose')}>
      <SectionHeader title={t('profile.readings')} subtitle={t('profile.unitHint')} />
      <ListCard>
        <GlucoseUnitRow />
        <Hba1cUnitRow />
      </ListCard>
      <Notice message={t('settings.unitHint')} />
      <TargetRangeFields />
    </PreferencesEditor>
  )
}
