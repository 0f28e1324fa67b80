import { GLUCOSE_UNITS } from '@steadyfork/core'
import Droplet from 'lucide-react-native/icons/droplet'
import { useTranslation } from 'react-i18next'
import { PickerRow } from '../../components/PickerRow'
import { usePreferenceField } from './usePreferencesForm'

export function GlucoseUnitRow() {
  const { t } = useTranslation()
  const [unit, setUnit] = usePreferenceField('glucoseUnit')
  const options = GLUCOSE_UNITS.map((value) => ({
    value,
    label: t(`common.glucoseUnits.${value}`),
  }))
  return (
    <PickerRow
      label={t('profile.glucoseUnit')}
      icon={Droplet}
      options={options}
      value={unit}
      onChange={setUnit}
    />
  )
}
