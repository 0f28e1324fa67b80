import { listSlots, type PlanPosition, type Slot } from '@steadyfork/core'
import Utensils from 'lucide-react-native/icons/utensils'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { DateRow } from '../../components/DateRow'
import { Divider } from '../../components/Card'
import { PickerRow } from '../../components/PickerRow'
import { Column } from '../../components/Stack'
import { useProfile } from '../../providers/contexts'

interface Props {
  position: PlanPosition
  onChange: (position: PlanPosition) => void
}

/** The date and slot rows of a ListCard. */
export function PositionFields({ position, onChange }: Props) {
  const { t } = useTranslation()
  const { mealsPerDay } = useProfile()
  // The initial slot stays on offer, also when the profile does not include it.
  const [slots] = useState(() => listSlots(mealsPerDay, [position]))

  return (
    <Column>
      <DateRow
        label={t('common.date')}
        value={position.date}
        onChange={(date) => onChange({ ...position, date })}
      />
      <Divider />
      <PickerRow<Slot>
        label={t('plan.meal')}
        icon={Utensils}
        options={slots.map((value) => ({ value, label: t(`plan.slots.${value}`) }))}
        value={position.slot}
        onChange={(slot) => onChange({ ...position, slot })}
      />
    </Column>
  )
}
