import { sumCarbs, type DateRange, type Plan } from '@steadyfork/core'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from '../../components/Text'
import { useRemovePlanEntry } from '../../hooks/plan/usePlanEdits'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { MealSheet } from './MealSheet'
import { PlanGrid } from './PlanGrid'

/** The grid, with what a tap or a long press on one of its cells does. */
export function PlanWeek({ week, plan }: { week: DateRange; plan: Plan }) {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const removeEntry = useRemovePlanEntry()
  const [openEntryId, setOpenEntryId] = useState<string | null>(null)
  const openEntry = plan.entries.find((entry) => entry.id === openEntryId)
  const closeSheet = useCallback(() => setOpenEntryId(null), [])

  return (
    <>
      <PlanGrid
        week={week}
        plan={plan}
        onAdd={(position) => navigation.navigate('MealPicker', { position })}
        onOpen={(entry) => setOpenEntryId(entry.id)}
        onRemove={(entry) => removeEntry.mutate(entry)}
      />
      {sumCarbs(plan.entries, plan.recipesById).isIncomplete && (
        <Text variant="caption" color="textSecondary">
          {t('plan.incompleteNote')}
        </Text>
      )}
      {openEntry && (
        <MealSheet entry={openEntry} recipesById={plan.recipesById} onClose={closeSheet} />
      )}
    </>
  )
}
