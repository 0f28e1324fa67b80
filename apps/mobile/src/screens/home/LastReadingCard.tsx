import { classifyGlucose, getReadingDate, type GlucoseReading } from '@steadyfork/core'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { SummaryCard } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { QueryState } from '../../components/QueryState'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useRelativeDate } from '../../components/useRelativeDate'
import { useLastGlucoseReading } from '../../hooks/diary/useReadings'
import { formatGlucose } from '../../i18n/glucoseText'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { useTheme } from '../../providers/ThemeProvider'
import { RADIUS, SPACING } from '../../theme'
import { STATUS_STYLES } from '../diary/readingStyles'
import { SummaryValue } from '../diary/SummaryValue'
import { RangeScale } from './RangeScale'

function AddButton({ label }: { label: string }) {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  return (
    <Button
      isCompact
      variant="onSummary"
      icon={Plus}
      label={label}
      accessibilityLabel={t('diary.addReading')}
      onPress={() => navigation.navigate('ReadingForm', {})}
    />
  )
}

function LastReading({ reading }: { reading: GlucoseReading }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const locale = useLocale()
  const profile = useProfile()
  const formatRelativeDate = useRelativeDate()
  const status = classifyGlucose(reading.valueMgdl, profile)
  const { icon, summaryColor } = STATUS_STYLES[status]
  const captionParts = [
    formatRelativeDate(getReadingDate(reading), 'short'),
    locale.formatTime(Date.parse(reading.takenAt), reading.utcOffsetMinutes),
    t(`diary.contexts.${reading.context}`),
  ]

  return (
    <Column gap="xs">
      <Row isWrapping justify="space-between">
        <Text variant="labelStrong" color="onSummary">
          {t('diary.lastReading.title')}
        </Text>
        <Row gap="xs" style={[styles.badge, { backgroundColor: colors[summaryColor] }]}>
          <Icon icon={icon} size={14} color="onLightFill" strokeWidth={2.6} />
          <Text variant="captionStrong" color="onLightFill">
            {t(`diary.statuses.${status}`)}
          </Text>
        </Row>
      </Row>
      <Text variant="label" color="onSummarySecondary">
        {captionParts.join(' · ')}
      </Text>
      <Row isWrapping justify="space-between">
        <Row style={styles.value}>
          <SummaryValue
            value={formatGlucose(locale, reading.valueMgdl, profile.glucoseUnit)}
            unit={t(`common.glucoseUnits.${profile.glucoseUnit}`)}
            color={status === 'in_range' ? 'onSummary' : summaryColor}
          />
        </Row>
        <Column style={styles.action}>
          <AddButton label={t('diary.lastReading.add')} />
        </Column>
      </Row>
      <RangeScale valueMgdl={reading.valueMgdl} />
    </Column>
  )
}

export function LastReadingCard() {
  const { t } = useTranslation()
  const query = useLastGlucoseReading()
  return (
    <QueryState query={query} skeletonHeights={[188]}>
      {(reading) => (
        <SummaryCard>
          {reading ? (
            <LastReading reading={reading} />
          ) : (
            <Column gap="md" align="flex-start">
              <Column gap="xs">
                <Text variant="heading" color="onSummary">
                  {t('diary.empty')}
                </Text>
                <Text variant="label" color="onSummarySecondary">
                  {t('diary.lastReading.emptyHint')}
                </Text>
              </Column>
              <AddButton label={t('diary.addReading')} />
            </Column>
          )}
        </SummaryCard>
      )}
    </QueryState>
  )
}

const styles = StyleSheet.create({
  // The button keeps its size beside the value, and fills its own line when it wraps.
  value: { flexGrow: 100, maxWidth: '100%' },
  action: { flexGrow: 1 },
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.control },
})
