import {
  addDays,
  DAYS_PER_WEEK,
  listEmptyPositions,
  shiftRange,
  type DateRange,
} from '@steadyfork/core'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { usePlan } from '../../hooks/plan/usePlan'
import { useFillWeek } from '../../hooks/plan/useWeekPlanning'
import { useProfile } from '../../providers/contexts'
import { useToday } from '../../providers/TodayProvider'

interface Props {
  week: DateRange
  onShowNextWeek: () => void
}

/** Fills `week`. On its last two days, once they are planned, it fills the next week instead. */
export function FillWeekButton({ week, onShowNextWeek }: Props) {
  const { t } = useTranslation()
  const today = useToday()
  const profile = useProfile()
  const plan = usePlan(week).data
  const fillWeek = useFillWeek()
  const isWeekEnding = addDays(today, 1) >= week.endDate
  const isWeekFull = plan && listEmptyPositions(plan, profile, week, today).length === 0

  function fillNextWeek() {
    onShowNextWeek()
    fillWeek.mutate(shiftRange(week, DAYS_PER_WEEK))
  }

  const action =
    isWeekEnding && isWeekFull
      ? { label: t('plan.fillNextWeek'), onPress: fillNextWeek }
      : { label: t('plan.fillWeek'), onPress: () => fillWeek.mutate(week) }

  return (
    <Button
      isCompact
      variant="surface"
      icon={WandSparkles}
      isLoading={fillWeek.isPending}
      {...action}
    />
  )
}
