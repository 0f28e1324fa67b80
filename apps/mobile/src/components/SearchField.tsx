import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { SPACING } from '../theme'
import { IconButton } from './IconButton'
import { TextField } from './TextField'

interface Props {
  label: string
  value: string
  onChange: (value: string) => void
}

export function SearchField({ label, value, onChange }: Props) {
  const { t } = useTranslation()
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      label={label}
      icon={Search}
      value={value}
      onChangeText={onChange}
      maxLength={100}
      maxFontSizeMultiplier={1.5}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            color="textSecondary"
            onPress={() => onChange('')}
            style={styles.clear}
          />
        )
      }
    />
  )
}

const styles = StyleSheet.create({ clear: { marginRight: -SPACING.md } })
