import { MAX_NAME_LENGTH } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { TextField } from '../../components/TextField'
import { usePreferenceField } from './usePreferencesForm'

export function FirstNameField() {
  const { t } = useTranslation()
  const [firstName, setFirstName] = usePreferenceField('firstName')
  return (
    <TextField
      label={t('profile.firstName')}
      value={firstName}
      maxLength={MAX_NAME_LENGTH}
      autoComplete="given-name"
      autoCapitalize="words"
      enterKeyHint="done"
      onChangeText={setFirstName}
    />
  )
}
