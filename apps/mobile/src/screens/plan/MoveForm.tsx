import { addDays, type PlanEntry, type PlanPosition } from '@steadyfork/core'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ListCard } from '../../components/Card'
import { ErrorNotice, Notice } from '../../components/Notice'
import { useOccupant } from '../../hooks/plan/usePlan'
import { useMovePlanEntry } from '../../hooks/plan/usePlanEdits'
import { PositionFields } from './PositionFields'

export function MoveForm({ entry, onDone }: { entry: PlanEntry; onDone: () => void }) {
  const { t } = useTranslation()
  const moveEntry = useMovePlanEntry()
  const [destination, setDestination] = useState<PlanPosition>({
    date: addDays(entry.date, 1),
    slot: entry.slot,
  })
  const { occupant } = useOccupant(destination)
  const isSamePosition = occupant?.id === entry.id

  return (
    <>
      <ListCard>
        <PositionFields position={destination} onChange={setDestination} />
      </ListCard>
      {occupant && !isSamePosition && (
        <Notice message={t('plan.exchangeNotice', { title: occupant.title })} />
      )}
      <ErrorNotice error={moveEntry.error} />
      <Button
        label={t('plan.move')}
        isDisabled={isSamePosition}
        isLoading={moveEntry.isPending}
        onPress={() => moveEntry.mutate({ entry, destination }, { onSuccess: onDone })}
      />
    </>
  )
}
