import { DAYS_PER_WEEK, getWeekRange, shiftRange } from '@steadyfork/core'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Copy from 'lucide-react-native/icons/copy'
import ListChecks from 'lucide-react-native/icons/list-checks'
import ScanBarcode from 'lucide-react-native/icons/scan-barcode'
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket'
import WandSparkles from 'lucide-react-native/icons/wand-sparkles'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { FloatingButton } from '../../components/FloatingButton'
import { TabHeader } from '../../components/Headers'
import { IconButton } from '../../components/IconButton'
import { QueryState } from '../../components/QueryState'
import { Screen } from '../../components/Screen'
import { Row } from '../../components/Stack'
import { usePlan } from '../../hooks/plan/usePlan'
import { useCopyPreviousWeek, useFillWeek } from '../../hooks/plan/useWeekPlanning'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { useLocale } from '../../providers/LocaleProvider'
import { useToday } from '../../providers/TodayProvider'
import { PlanWeek } from './PlanWeek'
import { WeekSwitcher } from './WeekSwitcher'

export function PlanScreen() {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const today = useToday()
  const [weekOffset, setWeekOffset] = useState(0)
  const week = shiftRange(getWeekRange(today, useLocale().firstWeekday), weekOffset * DAYS_PER_WEEK)
  const plan = usePlan(week)
  const previousPlan = usePlan(shiftRange(week, -DAYS_PER_WEEK))
  const fillWeek = useFillWeek()
  const copyPreviousWeek = useCopyPreviousWeek()
  const isPastWeek = weekOffset < 0

  const header = (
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
    <Screen header={header} floatingButton={floatingButton}>
      <Row isWrapping gap="xs" justify="space-between">
        <WeekSwitcher week={week} onShift={(weekCount) => setWeekOffset(weekOffset + weekCount)} />
        {!isPastWeek && (
          <Button
            isCompact
            variant="surface"
            icon={WandSparkles}
            label={t('plan.fillWeek')}
            isLoading={fillWeek.isPending}
            onPress={() => fillWeek.mutate(week)}
          />
        )}
      </Row>
      {isEmptyWeek && copyButton}
      <QueryState query={plan} skeletonHeights={[116, 116, 116, 116]}>
        {(weekPlan) => <PlanWeek week={week} plan={weekPlan} />}
      </QueryState>
      {!isEmptyWeek && copyButton}
    </Screen>
  )
}
