import FlaskConical from 'lucide-react-native/icons/flask-conical'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { StackHeader } from '../../components/Headers'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { SectionHeader } from '../../components/SectionHeader'
import { StateView } from '../../components/StateView'
import { useHba1cReadings } from '../../hooks/diary/useReadings'
import type { ScreenProps } from '../../navigation/routes'
import { Hba1cSummaryCard } from './Hba1cSummaryCard'
import { Hba1cRow } from './ReadingRow'

export function Hba1cHistoryScreen({ navigation }: ScreenProps<'Hba1cHistory'>) {
  const { t } = useTranslation()
  const query = useHba1cReadings()
  const footer = (
    <Button
      icon={Plus}
      label={t('diary.hba1c.add')}
      onPress={() => navigation.navigate('ReadingForm', { type: 'hba1c' })}
    />
  )

  return (
    <Screen header={<StackHeader title={t('diary.hba1c.title')} />} footer={footer}>
      <QueryState query={query}>
        {(readings) =>
          readings[0] ? (
            <>
              <Hba1cSummaryCard latestReading={readings[0]} readings={readings} />
              <SectionHeader title={t('diary.hba1c.allResults')} />
              <ListCard>
                {readings.map((reading) => (
                  <Hba1cRow key={reading.id} showsDate reading={reading} />
                ))}
              </ListCard>
            </>
          ) : (
            <StateView
              icon={FlaskConical}
              title={t('diary.hba1c.empty')}
              message={t('diary.hba1c.emptyHint')}
            />
          )
        }
      </QueryState>
    </Screen>
  )
}
