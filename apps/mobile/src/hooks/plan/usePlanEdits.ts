import type { PlanEntry, PlanPosition } from '@steadyfork/core'
import { useTranslation } from 'react-i18next'
import { playLightHaptic } from '../../native/haptics'
import { movePlanEntry } from '../../services/editPlan'
import { deletePlanEntries, insertPlanEntries } from '../../storage/planRepository'
import { useLocalMutation } from '../useLocalMutation'
import { useUndoToast } from '../useUndoToast'

/** Puts the entry in its slot, in place of whatever the slot holds. */
export function useSavePlanEntry() {
  return useLocalMutation({
    changedScopes: ['plan'],
    write: (database, entry: PlanEntry) => insertPlanEntries(database, [entry], 'overwrite'),
    onSuccess: playLightHaptic,
  })
}

export function useMovePlanEntry() {
  return useLocalMutation({
    changedScopes: ['plan'],
    write: (database, { entry, destination }: { entry: PlanEntry; destination: PlanPosition }) =>
      movePlanEntry(database, entry, destination),
    onSuccess: playLightHaptic,
  })
}

export function useRemovePlanEntry() {
  const { t } = useTranslation()
  const showUndoToast = useUndoToast()
  const restoration = useLocalMutation({
    changedScopes: ['plan'],
    write: (database, entry: PlanEntry) => insertPlanEntries(database, [entry], 'keep_existing'),
  })

  return useLocalMutation({
    changedScopes: ['plan'],
    write: (database, entry: PlanEntry) => deletePlanEntries(database, [entry]),
    onSuccess: (_result, entry) =>
      showUndoToast(t('plan.mealRemoved'), () => restoration.mutate(entry)),
  })
}
