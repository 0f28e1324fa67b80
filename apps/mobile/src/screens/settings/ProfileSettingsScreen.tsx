import { useTranslation } from 'react-i18next'
import { DietStyleCards } from '../profile/DietStyleCards'
import { DislikesField } from '../profile/DislikesField'
import { FirstNameField } from '../profile/FirstNameField'
import { HouseholdFields } from '../profile/HouseholdFields'
import { IntoleranceChips } from '../profile/IntoleranceChips'
import { PreferencesEditor } from './PreferencesEditor'

export function ProfileSettingsScreen() {
  const { t } = useTranslation()
  return (
    <PreferencesEditor title={t('settings.profile')}>
      <FirstNameField />
      <IntoleranceChips />
      <DietStyleCards />
      <DislikesField />
      <HouseholdFields />
    </PreferencesEditor>
  )
}
