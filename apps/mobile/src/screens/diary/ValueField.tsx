import {
  getOtherHba1cUnit,
  isValueIncomplete,
  type DraftResult,
  type ReadingDraft,
} from '@steadyfork/core'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, TextInput } from 'react-native'
import { FieldError } from '../../components/FieldError'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { describeDraftError, formatHba1c } from '../../i18n/glucoseText'
import { useLocale } from '../../providers/LocaleProvider'
import { useTheme } from '../../providers/ThemeProvider'
import { RADIUS, SPACING, TYPOGRAPHY } from '../../theme'
import { StatusBadge } from './StatusBadge'

const MAX_FONT_SCALE = 1.3

interface FeedbackProps {
  draft: ReadingDraft
  result: DraftResult
}

function ValueFeedback({ draft, result, showsError }: FeedbackProps & { showsError: boolean }) {
  const { t } = useTranslation()
  const locale = useLocale()
  const renderHint = (hint: string) => (
    <Text variant="label" color="textSecondary" align="center">
      {hint}
    </Text>
  )

  if (result.isValid) {
    return result.reading.type === 'glucose' ? (
      <StatusBadge valueMgdl={result.reading.valueMgdl} />
    ) : (
      renderHint(formatHba1c(t, locale, result.reading, getOtherHba1cUnit(draft.hba1cUnit)))
    )
  }
  if (result.reason === 'empty') return renderHint(t(`diary.form.valueHints.${draft.type}`))
  const message = describeDraftError(t, locale, draft, result.reason)
  return showsError ? <FieldError message={message} /> : renderHint(message)
}

interface Props extends FeedbackProps {
  isAutoFocused: boolean
  onChange: (valueText: string) => void
}

export function ValueField({ draft, result, isAutoFocused, onChange }: Props) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { formatNumber } = useLocale()
  const inputRef = useRef<TextInput>(null)
  const [isFocused, setIsFocused] = useState(false)
  const { type, valueText, glucoseUnit, hba1cUnit } = draft
  const hasDecimals = type === 'glucose' ? glucoseUnit === 'mmol' : hba1cUnit === 'percent'
  const showsError =
    !result.isValid && result.reason !== 'empty' && !(isFocused && isValueIncomplete(draft))
  const restingBorderColor = isFocused ? colors.primary : colors.border

  return (
    <Pressable
      accessible={false}
      onPress={() => inputRef.current?.focus()}
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: showsError ? colors.danger : restingBorderColor,
        },
      ]}
    >
      <Row align="flex-end">
        <TextInput
          ref={inputRef}
          aria-label={t(`diary.form.valueLabels.${type}`)}
          autoFocus={isAutoFocused}
          value={valueText}
          inputMode={hasDecimals ? 'decimal' : 'numeric'}
          maxLength={6}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholder={formatNumber(0, hasDecimals ? 1 : 0)}
          placeholderTextColor={colors.outline}
          selectionColor={colors.fibre}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text }]}
        />
        <Text color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.unit}>
          {type === 'glucose'
            ? t(`common.glucoseUnits.${glucoseUnit}`)
            : t(`common.hba1cUnits.${hba1cUnit}`)}
        </Text>
      </Row>
      <Column align="center" justify="center" style={styles.feedback}>
        <ValueFeedback draft={draft} result={result} showsError={showsError} />
      </Column>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 2 },
  input: {
    width: '54%',
    padding: 0,
    fontFamily: TYPOGRAPHY.display.fontFamily,
    fontSize: TYPOGRAPHY.display.fontSize,
    textAlign: 'right',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: { paddingBottom: SPACING.sm },
  feedback: { minHeight: 30 },
})
