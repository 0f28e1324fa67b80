import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import { StyleSheet } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'
import { RADIUS, SIZES, SPACING } from '../theme'
import { Icon } from './Icon'
import { Row } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'

export interface Option<Value> {
  value: Value
  label: string
}

interface Props {
  label: string
  role: 'checkbox' | 'radio'
  isSelected: boolean
  icon?: LucideIcon
  onPress: () => void
}

export function Chip({ label, role, isSelected, icon, onPress }: Props) {
  const { colors } = useTheme()
  const foreground = isSelected ? 'onPrimary' : 'text'
  const fill = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[styles.chip, fill]}
    >
      {icon && <Icon icon={isSelected ? Check : icon} size={18} color={foreground} />}
      <Text variant="label" color={foreground}>
        {label}
      </Text>
    </Touchable>
  )
}

interface ChipGroupProps<Value> {
  label: string
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** A single choice. The chips wrap, unless the parent scrolls horizontally. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  return (
    <Row isWrapping role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
})
