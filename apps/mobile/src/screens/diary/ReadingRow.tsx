import {
  classifyGlucose,
  getOtherHba1cUnit,
  getReadingDate,
  type GlucoseReading,
  type Hba1cReading,
} from '@steadyfork/core'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useRelativeDate } from '../../components/useRelativeDate'
import {
  appendMealCarbs,
  formatGlucose,
  formatGlucoseWithUnit,
  formatHba1c,
} from '../../i18n/glucoseText'
import { useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { ReadingRowLayout } from './ReadingRowLayout'
import { CONTEXT_ICONS } from './readingStyles'
import { StatusBadge } from './StatusBadge'

interface Props<RowReading> {
  reading: RowReading
  /** Makes the date the title, for rows that are not grouped by day. */
  showsDate?: boolean
}

export function GlucoseRow({
  reading,
  showsDate,
  isMealHidden,
}: Props<GlucoseReading> & { isMealHidden?: boolean }) {
  const { t } = useTranslation()
  const locale = useLocale()
  const profile = useProfile()
  const formatRelativeDate = useRelativeDate()
  const { valueMgdl, context, source, meal } = reading
  const contextName = t(`diary.contexts.${context}`)
  const subtitleParts = [
    locale.formatTime(Date.parse(reading.takenAt), reading.utcOffsetMinutes),
    showsDate && !isMealHidden && contextName,
    source === 'meter' && t('diary.meter'),
  ]

  return (
    <ReadingRowLayout
      reading={reading}
      icon={CONTEXT_ICONS[context]}
      title={showsDate ? formatRelativeDate(getReadingDate(reading)) : contextName}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      mealText={meal && !isMealHidden ? appendMealCarbs(t, meal.title, meal) : undefined}
      valueLabel={[
        formatGlucoseWithUnit(t, locale, valueMgdl, profile.glucoseUnit),
        t(`diary.statuses.${classifyGlucose(valueMgdl, profile)}`),
      ].join(', ')}
    >
      <Row isWrapping>
        <Text variant="heading">{formatGlucose(locale, valueMgdl, profile.glucoseUnit)}</Text>
        <Column align="flex-end" style={styles.status}>
          <StatusBadge valueMgdl={valueMgdl} />
        </Column>
      </Row>
    </ReadingRowLayout>
  )
}

export function Hba1cRow({ reading, showsDate }: Props<Hba1cReading>) {
  const { t } = useTranslation()
  const locale = useLocale()
  const { hba1cUnit } = useProfile()
  const valueText = formatHba1c(t, locale, reading, hba1cUnit)

  return (
    <ReadingRowLayout
      reading={reading}
      icon={FlaskConical}
      title={
        showsDate
          ? locale.formatDate(getReadingDate(reading), 'shortWithYear')
          : t('diary.types.hba1c')
      }
      subtitle={formatHba1c(t, locale, reading, getOtherHba1cUnit(hba1cUnit))}
      valueLabel={valueText}
    >
      <Text variant="heading">{valueText}</Text>
    </ReadingRowLayout>
  )
}

const styles = StyleSheet.create({
  // An equal width for all three badges aligns the values of consecutive rows.
  status: { minWidth: 90 },
})
