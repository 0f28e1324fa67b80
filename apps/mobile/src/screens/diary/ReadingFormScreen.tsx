import { useTranslation } from 'react-i18next'
import { StackHeader } from '../../components/Headers'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { useReading } from '../../hooks/diary/useReadings'
import type { ScreenProps } from '../../navigation/routes'
import { ReadingForm } from './ReadingForm'

export function ReadingFormScreen({ route }: ScreenProps<'ReadingForm'>) {
  const { t } = useTranslation()
  const { readingId, type = 'glucose' } = route.params
  const query = useReading(readingId)

  if (query.data !== undefined)
    return <ReadingForm initialReading={query.data} initialType={type} />
  return (
    <Screen header={<StackHeader title={t('diary.form.editTitle')} />}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  )
}
