import type { LucideIcon } from 'lucide-react-native'
import { useState, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { useTheme } from '../providers/ThemeProvider'
import { RADIUS, SIZES, SPACING, TYPOGRAPHY } from '../theme'
import { FieldError } from './FieldError'
import { Icon } from './Icon'
import { Column, Row } from './Stack'
import { Text } from './Text'

interface Props extends TextInputProps {
  label: string
  /** Shows the label as the placeholder only. Screen readers still announce it. */
  isLabelHidden?: boolean
  icon?: LucideIcon
  /** A unit or a button at the end of the field. */
  trailing?: ReactNode
  error?: string
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  trailing,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const { colors } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const restingBorderColor = isFocused ? colors.primary : colors.border

  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text aria-hidden variant="labelStrong">
          {label}
        </Text>
      )}
      <Row
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : restingBorderColor,
          },
        ]}
      >
        {icon && <Icon icon={icon} size={20} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.fibre}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
        />
        {trailing}
      </Row>
      {error ? <FieldError message={error} /> : null}
    </Column>
  )
}

const BORDER_WIDTH = 1.5

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.control, borderWidth: BORDER_WIDTH },
  // No lineHeight: on iOS it shifts the text of a single-line field off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2 * BORDER_WIDTH,
    padding: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, paddingVertical: 14, textAlignVertical: 'top' },
})
