import { Column } from '../../components/Stack'
import { usePairedMeters } from '../../hooks/meter/useMeters'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { PairedMeterCard } from '../meter/PairedMeterCard'

/** One card for each paired meter. It does not use Bluetooth until the user taps Sync. */
export function MeterSyncCard() {
  const navigation = useStackNavigation()
  const { data: meters = [] } = usePairedMeters()
  if (meters.length === 0) return null

  return (
    <Column gap="md">
      {meters.map((meter) => (
        <PairedMeterCard
          key={meter.id}
          meter={meter}
          onSync={() => navigation.navigate('Meter', { meterId: meter.id })}
        />
      ))}
    </Column>
  )
}
