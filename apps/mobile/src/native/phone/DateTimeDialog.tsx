import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { Sheet } from '../../components/Sheet'
import { useLocale } from '../../providers/LocaleProvider'
import { useTheme } from '../../providers/ThemeProvider'
import type { DateTimeDialogProps } from '../adapters'

/** Opens the dialog once. The library's component would reset the selection on every render. */
function AndroidDialog({ title: _title, onConfirm, onCancel, ...options }: DateTimeDialogProps) {
  const { uses24HourClock } = useLocale()
  const { mode } = options
  const handleConfirm = useEffectEvent(onConfirm)
  const handleCancel = useEffectEvent(onCancel)
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: uses24HourClock,
      onValueChange: (_event, value) => handleConfirm(value),
      onDismiss: () => handleCancel(),
    }),
  )

  useEffect(() => {
    Keyboard.dismiss()
    openDialog()
    return () => void DateTimePickerAndroid.dismiss(mode)
  }, [mode])

  return null
}

function IosSheet({ title, value, onConfirm, onCancel, ...pickerProps }: DateTimeDialogProps) {
  const { t } = useTranslation()
  const { localeTag } = useLocale()
  const { colors, isDark } = useTheme()
  const [draftValue, setDraftValue] = useState(value)
  const isDate = pickerProps.mode === 'date'

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(draftValue)} />}
    >
      <DateTimePicker
        {...pickerProps}
        value={draftValue}
        display={isDate ? 'inline' : 'spinner'}
        // An explicit locale would override the phone's 24-hour setting.
        locale={isDate ? localeTag : undefined}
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
