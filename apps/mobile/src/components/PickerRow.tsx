import { Picker } from '@react-native-picker/picker'
import type { LucideIcon } from 'lucide-react-native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'
import { TYPOGRAPHY } from '../theme'
import { Button } from './Button'
import type { Option } from './Chip'
import { SelectRow } from './SelectRow'
import { Sheet } from './Sheet'

interface Props<Value> {
  label: string
  icon: LucideIcon
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A choice from the platform's picker: a wheel in a sheet on iOS, a dialog on Android. */
export function PickerRow<Value extends string | number>({
  label,
  icon,
  options,
  value,
  onChange,
}: Props<Value>) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const valueLabel = options.find((option) => option.value === value)?.label ?? ''
  const closeSheet = () => setIsSheetOpen(false)

  const picker = (
    <Picker
      // TalkBack reads the label in place of the selected item.
      accessibilityLabel={Platform.OS === 'android' ? `${label}, ${valueLabel}` : label}
      prompt={label}
      selectedValue={value}
      onValueChange={(_value, index) => onChange(options[index]?.value ?? value)}
      itemStyle={{ color: colors.text, fontFamily: TYPOGRAPHY.body.fontFamily }}
      style={
        Platform.OS !== 'ios' && [
          styles.overlay,
          { color: colors.text, backgroundColor: colors.surface },
        ]
      }
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  )

  if (Platform.OS === 'ios') {
    return (
      <>
        <SelectRow
          label={label}
          icon={icon}
          value={valueLabel}
          onPress={() => setIsSheetOpen(true)}
        />
        {isSheetOpen && (
          <Sheet
            title={label}
            onClose={closeSheet}
            footer={<Button label={t('common.done')} onPress={closeSheet} />}
          >
            {picker}
          </Sheet>
        )}
      </>
    )
  }

  return (
    <View>
      <View aria-hidden>
        <SelectRow label={label} icon={icon} value={valueLabel} />
      </View>
      {picker}
    </View>
  )
}

const styles = StyleSheet.create({
  // The picker lies over the styled row and takes its taps. TalkBack skips views of zero opacity.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.004 },
})
