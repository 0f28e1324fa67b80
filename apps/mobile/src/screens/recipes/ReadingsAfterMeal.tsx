import { computeGlucoseStatistics, type GlucoseReading } from '@steadyfork/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { QueryState } from '../../components/QueryState'
import { SectionHeader } from '../../components/SectionHeader'
import { useRecipeReadings } from '../../hooks/diary/useReadings'
import { formatGlucoseWithUnit } from '../../i18n/glucoseText'
import { useProfile } from '../../providers/contexts'
import { useLocale } from '../../providers/LocaleProvider'
import { GlucoseRow } from '../diary/ReadingRow'

const COLLAPSED_ROW_COUNT = 5

function MealReadings({ readings }: { readings: GlucoseReading[] }) {
  const { t } = useTranslation()
  const locale = useLocale()
  const profile = useProfile()
  const [isExpanded, setIsExpanded] = useState(false)
  const statistics = computeGlucoseStatistics(readings, profile)
  if (!statistics) return null

  const { count, meanMgdl } = statistics
  const visibleReadings = isExpanded ? readings : readings.slice(0, COLLAPSED_ROW_COUNT)
  return (
    <>
      <SectionHeader
        title={t('diary.afterMeal.title')}
        subtitle={t('diary.afterMeal.summary', {
          count,
          mean: formatGlucoseWithUnit(t, locale, meanMgdl, profile.glucoseUnit),
        })}
      />
      <ListCard>
        {visibleReadings.map((reading) => (
          <GlucoseRow key={reading.id} showsDate isMealHidden reading={reading} />
        ))}
        {visibleReadings.length < count && (
          <Button
            variant="text"
            label={t('diary.afterMeal.showAll', { count })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </>
  )
}

export function ReadingsAfterMeal({ recipeId }: { recipeId: string }) {
  const query = useRecipeReadings(recipeId)
  if (query.isPending) return null
  return <QueryState query={query}>{(readings) => <MealReadings readings={readings} />}</QueryState>
}
