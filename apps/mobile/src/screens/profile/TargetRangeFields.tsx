import {
  parseGlucoseInput,
  TARGET_LIMITS,
  type GlucoseUnit,
  type Preferences,
} from '@steadyfork/core'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FieldError } from '../../components/FieldError'
import { SectionHeader } from '../../components/SectionHeader'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { describeGlucoseInputError, formatGlucose } from '../../i18n/glucoseText'
import { useLocale } from '../../providers/LocaleProvider'
import { usePreferenceField } from './usePreferencesForm'

interface TargetFieldProps {
  name: 'targetLow' | 'targetHigh'
  unit: GlucoseUnit
}

/** The form holds mg/dL, or NaN while the text is invalid, so a unit change alters no value. */
function TargetField({ name, unit }: TargetFieldProps) {
  const { t } = useTranslation()
  const locale = useLocale()
  const [valueMgdl, setValueMgdl] = usePreferenceField(name)
  const [text, setText] = useState(
    Number.isNaN(valueMgdl) ? '' : formatGlucose(locale, valueMgdl, unit),
  )
  const parsed = parseGlucoseInput(text, unit, TARGET_LIMITS)

  function changeText(newText: string) {
    const result = parseGlucoseInput(newText, unit, TARGET_LIMITS)
    setText(newText)
    setValueMgdl(result.isValid ? result.valueMgdl : NaN)
  }

  return (
    <TextField
      selectTextOnFocus
      label={t(`profile.${name}`)}
      value={text}
      inputMode={unit === 'mmol' ? 'decimal' : 'numeric'}
      trailing={
        <Text variant="label" color="textSecondary">
          {t(`common.glucoseUnits.${unit}`)}
        </Text>
      }
      error={
        parsed.isValid
          ? undefined
          : describeGlucoseInputError(t, locale, {
              reason: parsed.reason,
              unit,
              limits: TARGET_LIMITS,
            })
      }
      onChangeText={changeText}
    />
  )
}

export function TargetRangeFields() {
  const { t } = useTranslation()
  const isCramped = useIsCrampedLayout()
  const [unit, targetLow, targetHigh] = useWatch<
    Preferences,
    ['glucoseUnit', 'targetLow', 'targetHigh']
  >({
    name: ['glucoseUnit', 'targetLow', 'targetHigh'],
  })
  const Layout = isCramped ? Column : Row

  return (
    <>
      <SectionHeader title={t('profile.targetRange')} subtitle={t('profile.targetHint')} />
      <Layout key={unit} gap="md" align="stretch">
        <Column isFlexible={!isCramped}>
          <TargetField name="targetLow" unit={unit} />
        </Column>
        <Column isFlexible={!isCramped}>
          <TargetField name="targetHigh" unit={unit} />
        </Column>
      </Layout>
      {targetLow >= targetHigh && <FieldError message={t('profile.targetOrder')} />}
    </>
  )
}
