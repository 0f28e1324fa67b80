import { MAX_PDF_READING_COUNT, type ReportData } from '@steadyfork/core'
import FileText from 'lucide-react-native/icons/file-text'
import { useTranslation } from 'react-i18next'
import { SummaryCard } from '../../components/Card'
import { Icon } from '../../components/Icon'
import { Notice } from '../../components/Notice'
import { Column, Row } from '../../components/Stack'
import { Text } from '../../components/Text'
import { useLocale } from '../../providers/LocaleProvider'

/** Says how many readings the export will hold, or why there can be no PDF. */
export function PeriodSummary({ data: { range, readings } }: { data: ReportData }) {
  const { t } = useTranslation()
  const { formatDateRange } = useLocale()

  if (readings.length === 0) {
    return <Notice tone="warning" title={t('report.empty')} message={t('report.emptyHint')} />
  }
  if (readings.length > MAX_PDF_READING_COUNT) {
    const message = t('report.tooLongHint', { max: MAX_PDF_READING_COUNT })
    return <Notice tone="warning" title={t('report.tooLong')} message={message} />
  }
  return (
    <SummaryCard>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="title" color="onSummary">
            {t('report.readingCount', { count: readings.length })}
          </Text>
          <Text variant="label" color="onSummarySecondary">
            {formatDateRange(range, 'shortWithYear')}
          </Text>
        </Column>
        <Icon icon={FileText} size={36} strokeWidth={1.6} color="onSummarySecondary" />
      </Row>
    </SummaryCard>
  )
}
