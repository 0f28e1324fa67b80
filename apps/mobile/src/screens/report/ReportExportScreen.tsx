import {
  addDays,
  MAX_PDF_READING_COUNT,
  MAX_REPORT_NAME_LENGTH,
  type DateRange,
} from '@steadyfork/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { ButtonRow } from '../../components/ButtonRow'
import { ListCard } from '../../components/Card'
import { DateRangeCard } from '../../components/DateRow'
import { StackHeader } from '../../components/Headers'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { SegmentedControl } from '../../components/SegmentedControl'
import { SwitchRow } from '../../components/SwitchRow'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { useReportData, useShareCsv } from '../../hooks/report/useReport'
import type { ScreenProps } from '../../navigation/routes'
import { useProfile } from '../../providers/contexts'
import { useToday } from '../../providers/TodayProvider'
import { PeriodSummary } from './PeriodSummary'

const PRESET_DAY_COUNTS = [14, 30, 90]
const DEFAULT_DAY_COUNT = 30

/** A number of days that end today, or dates that the user chose. */
type Period = number | DateRange

export function ReportExportScreen({ navigation }: ScreenProps<'ReportExport'>) {
  const { t } = useTranslation()
  const today = useToday()
  const [period, setPeriod] = useState<Period>(DEFAULT_DAY_COUNT)
  const [name, setName] = useState(useProfile().firstName)
  const [includesNotes, setIncludesNotes] = useState(false)
  const isPreset = typeof period === 'number'
  const range = isPreset ? { startDate: addDays(today, 1 - period), endDate: today } : period
  const report = useReportData(range)
  const shareCsv = useShareCsv(includesNotes)
  const readingCount = report.data?.readings.length ?? 0

  const periodOptions = [
    ...PRESET_DAY_COUNTS.map((count) => ({ value: count, label: t('report.days', { count }) })),
    { value: range, label: t('report.custom') },
  ]

  function openPreview() {
    Keyboard.dismiss()
    navigation.navigate('ReportPreview', { range, includesNotes, name: name.trim() })
  }

  const footer = (
    <ButtonRow
      secondary={{
        label: t('report.exportCsv'),
        isDisabled: readingCount === 0,
        isLoading: shareCsv.isPending,
        onPress: () => report.data && shareCsv.mutate(report.data),
      }}
      primary={{
        label: t('report.previewPdf'),
        isDisabled: readingCount === 0 || readingCount > MAX_PDF_READING_COUNT,
        onPress: openPreview,
      }}
    />
  )

  return (
    <Screen header={<StackHeader title={t('report.title')} />} footer={footer}>
      <Text color="textSecondary">{t('report.intro')}</Text>
      <SegmentedControl<Period>
        label={t('report.period')}
        options={periodOptions}
        value={period}
        onChange={setPeriod}
      />
      {!isPreset && <DateRangeCard range={range} maxDate={today} onChange={setPeriod} />}
      <QueryState query={report} skeletonHeights={[92]}>
        {(data) => <PeriodSummary data={data} />}
      </QueryState>
      <ListCard>
        <SwitchRow
          label={t('report.includeNotes')}
          description={t('report.includeNotesDescription')}
          isOn={includesNotes}
          onChange={setIncludesNotes}
        />
      </ListCard>
      <TextField
        label={t('report.name')}
        value={name}
        onChangeText={setName}
        maxLength={MAX_REPORT_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Screen>
  )
}
