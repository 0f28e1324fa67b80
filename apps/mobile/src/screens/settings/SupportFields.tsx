import Mail from 'lucide-react-native/icons/mail'
import { useController, type Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { TextField } from '../../components/TextField'
import { MAX_MESSAGE_LENGTH, type SupportFormValues } from './useSupportForm'

interface Props {
  control: Control<SupportFormValues>
}

export function MessageField({ control }: Props) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name: 'message' })
  const { ref, value, onChange } = field

  return (
    <TextField
      multiline
      ref={ref}
      label={t('settings.support.message')}
      value={value}
      error={fieldState.error && t('settings.support.messageRequired')}
      maxLength={MAX_MESSAGE_LENGTH}
      onChangeText={onChange}
      style={styles.message}
    />
  )
}

export function ReplyAddressField({ control }: Props) {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name: 'email' })
  const { ref, value, onChange } = field

  return (
    <TextField
      ref={ref}
      label={t('settings.support.email')}
      icon={Mail}
      value={value}
      error={fieldState.error && t('errors.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={onChange}
    />
  )
}

// The maximum height keeps a long message from extending beneath the keyboard.
const styles = StyleSheet.create({ message: { minHeight: 150, maxHeight: 220 } })
