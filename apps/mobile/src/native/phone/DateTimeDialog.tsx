import DateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { Sheet } from '../../components/Sheet'
import { useLocale } from '../../providers/LocaleProvider'
import { useTheme } from '../../providers/ThemeProvider'
import type { DateTimeDialogProps } from '../adapters'

function AndroidDialog({
  title: _title,
  onConfirm,
  onCancel,
  ...pickerProps
}: DateTimeDialogProps) {
  const { uses24HourClock } = useLocale()
  return (
    <DateTimePicker
      {...pickerProps}
      is24Hour={uses24HourClock}
      onValueChange={(_event, value) => onConfirm(value)}
      onDismiss={onCancel}
    />
  )
}

function IosSheet({ title, value, onConfirm, onCancel, ...pickerProps }: DateTimeDialogProps) {
  const { t } = useTranslation()
  const { localeTag } = useLocale()
  const { colors, isDark } = useTheme()
  const [draftValue, setDraftValue] = useState(value)

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(draftValue)} />}
    >
      <DateTimePicker
        {...pickerProps}
        value={draftValue}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        locale={localeTag}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.iosPicker}
        onValueChange={(_event, pickedValue) => setDraftValue(pickedValue)}
      />
    </Sheet>
  )
}

export const DateTimeDialog = Platform.OS === 'ios' ? IosSheet : AndroidDialog

const styles = StyleSheet.create({ iosPicker: { alignSelf: 'center' } })
