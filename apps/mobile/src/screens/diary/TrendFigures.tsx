import type { ContextStatistics, GlucoseStatistics } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { formatGlucose } from '../../i18n/glucoseText'
import { useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { useTheme } from '../../providers/ThemeProvider'
import { RADIUS, SPACING } from '../../theme'

export function TrendFigures({ statistics }: { statistics: GlucoseStatistics }) {
  const { t } = useTranslation()
  const locale = useLocale()
  const { glucoseUnit } = useProfile()
  const isCramped = useIsCrampedLayout()
  const { count, meanMgdl, statusPercents } = statistics
  const figures = [
    {
      value: formatGlucose(locale, meanMgdl, glucoseUnit),
      label: t('diary.chart.mean', { unit: t(`common.glucoseUnits.${glucoseUnit}`) }),
    },
    {
      value: t('diary.percent', { value: statusPercents.in_range }),
      label: t('diary.chart.inRange'),
    },
    { value: locale.formatNumber(count), label: t('diary.chart.readings', { count }) },
  ]
  const Layout = isCramped ? Column : Row

  return (
    <Layout gap="xs" align="stretch">
      {figures.map(({ value, label }) => (
        <Column key={label} accessible isFlexible={!isCramped} align="center">
          <Text variant="subtitle">{value}</Text>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Layout>
  )
}

export function ContextMeans({ contextStatistics }: { contextStatistics: ContextStatistics[] }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const locale = useLocale()
  const { glucoseUnit } = useProfile()
  const isCramped = useIsCrampedLayout()

  return (
    <Column gap="xs" style={[styles.panel, { backgroundColor: colors.background }]}>
      <Text variant="captionStrong" color="textSecondary">
        {t('diary.chart.contextMeans')}
      </Text>
      <View style={styles.means}>
        {contextStatistics.map(({ context, meanMgdl }) => (
          <Row
            key={context}
            accessible
            justify="space-between"
            style={isCramped ? styles.crampedMean : styles.mean}
          >
            <Text variant="caption">{t(`diary.contexts.${context}`)}</Text>
            <Text variant="labelStrong">{formatGlucose(locale, meanMgdl, glucoseUnit)}</Text>
          </Row>
        ))}
      </View>
    </Column>
  )
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.md, borderRadius: RADIUS.small },
  means: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.xs,
  },
  mean: { width: '47%' },
  crampedMean: { width: '100%' },
})
