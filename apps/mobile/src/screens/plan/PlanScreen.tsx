import {
  DAYS_PER_WEEK,
  getWeekRange,
  listDates,
  shiftRange,
  type CalendarDate,
  type DateRange,
} from '@steadyfork/core'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Copy from 'lucide-react-native/icons/copy'
import ListChecks from 'lucide-react-native/icons/list-checks'
import ScanBarcode from 'lucide-react-native/icons/scan-barcode'
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { FloatingButton } from '../../components/FloatingButton'
import { TabHeader } from '../../components/Headers'
import { IconButton } from '../../components/IconButton'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { Row } from '../../components/Stack'
import { useIsCrampedLayout } from '../../components/useIsCrampedLayout'
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen'
import { usePlan } from '../../hooks/plan/usePlan'
import { useCopyPreviousWeek } from '../../hooks/plan/useWeekPlanning'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { useLocale } from '../../providers/LocaleProvider'
import { useToday } from '../../providers/TodayProvider'
import { SIZES, SPACING } from '../../theme'
import { FillWeekButton } from './FillWeekButton'
import { ROW_HEIGHT } from './PlanGrid'
import { PlanWeek } from './PlanWeek'
import { WeekSwitcher } from './WeekSwitcher'

const VISIBLE_DAY_COUNT = 4

/** Late in the week, today's row would start below the fold. */
function getScrollOffset(week: DateRange, today: CalendarDate): number {
  const dayIndex = listDates(week).indexOf(today)
  return dayIndex < VISIBLE_DAY_COUNT ? 0 : (dayIndex - 1) * (ROW_HEIGHT + SPACING.sm)
}

export function PlanScreen() {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const today = useToday()
  const [weekOffset, setWeekOffset] = useState(0)
  const week = shiftRange(getWeekRange(today, useLocale().firstWeekday), weekOffset * DAYS_PER_WEEK)
  const plan = usePlan(week)
  const previousPlan = usePlan(shiftRange(week, -DAYS_PER_WEEK))
  const copyPreviousWeek = useCopyPreviousWeek()
  const isPastWeek = weekOffset < 0
  const isCramped = useIsCrampedLayout()
  const isNarrow = useIsNarrowScreen()
  // Where the toolbar needs two lines, it scrolls with the grid, which then starts at its top.
  const isToolbarPinned = !isCramped && !isNarrow
  const shiftWeek = (weekCount: number) => setWeekOffset(weekOffset + weekCount)

  const toolbar = (
    <Row isWrapping gap="xs" justify="space-between">
      <WeekSwitcher week={week} onShift={shiftWeek} />
      {!isPastWeek && <FillWeekButton week={week} onShowNextWeek={() => shiftWeek(1)} />}
    </Row>
  )
  const header = (
    <>
      <TabHeader title={t('common.tabs.Plan')}>
        {weekOffset !== 0 && (
          <IconButton
            icon={CalendarDays}
            label={t('plan.thisWeek')}
            onPress={() => setWeekOffset(0)}
          />
        )}
        <IconButton
          icon={ScanBarcode}
          label={t('plan.scan')}
          onPress={() => navigation.navigate('Scanner')}
        />
        <IconButton
          icon={ShoppingBasket}
          label={t('shopping.title')}
          onPress={() => navigation.navigate('ShoppingList')}
        />
      </TabHeader>
      {isToolbarPinned && <View style={styles.toolbar}>{toolbar}</View>}
    </>
  )
  const floatingButton = (
    <FloatingButton
      align="center"
      icon={ListChecks}
      label={t('shopping.build')}
      onPress={() => navigation.navigate('BuildList', { range: week })}
    />
  )
  const copyButton = !isPastWeek && Boolean(previousPlan.data?.entries.length) && (
    <Button
      isCompact
      variant="tonal"
      icon={Copy}
      label={t('plan.copyLastWeek')}
      isLoading={copyPreviousWeek.isPending}
      onPress={() => copyPreviousWeek.mutate(week)}
    />
  )
  const isEmptyWeek = plan.data?.entries.length === 0

  return (
    <Screen
      header={header}
      floatingButton={floatingButton}
      scrollResetKey={week.startDate}
      scrollResetOffset={plan.isSuccess && isToolbarPinned ? getScrollOffset(week, today) : 0}
    >
      {!isToolbarPinned && toolbar}
      {isEmptyWeek && copyButton}
      <QueryState query={plan} skeletonHeights={Array(VISIBLE_DAY_COUNT).fill(ROW_HEIGHT)}>
        {(weekPlan) => <PlanWeek week={week} plan={weekPlan} />}
      </QueryState>
      {!isEmptyWeek && copyButton}
    </Screen>
  )
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SIZES.gutter, paddingBottom: SPACING.xs },
})
