import type { GlucoseStatistics } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { formatGlucose } from '../../i18n/glucoseText'
import { useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'

export function TrendFigures({ statistics }: { statistics: GlucoseStatistics }) {
  const { t } = useTranslation()
  const locale = useLocale()
  const { glucoseUnit } = useProfile()
  const isCramped = useIsCrampedLayout()
  const { count, meanMgdl, statusPercents } = statistics
  // The flex factors follow the lengths of the labels, which then fit on one line.
  const figures = [
    {
      value: formatGlucose(locale, meanMgdl, glucoseUnit),
      label: t('diary.chart.mean', { unit: t(`common.glucoseUnits.${glucoseUnit}`) }),
      flex: 5,
    },
    {
      value: t('diary.percent', { value: statusPercents.in_range }),
      label: t('diary.chart.inRange'),
      flex: 7,
    },
    { value: locale.formatNumber(count), label: t('diary.chart.readings', { count }), flex: 4 },
  ]
  const Layout = isCramped ? Column : Row

  return (
    <Layout gap="xs" align="stretch">
      {figures.map(({ value, label, flex }) => (
        <Column key={label} accessible align="center" style={!isCramped && { flex }}>
          <Text variant="subtitle">{value}</Text>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Layout>
  )
}
