import { useMeterImport } from '../../hooks/meter/useMeterImport'
import type { NearbyMeter } from '../../native/meterClient'
import { useStackNavigation } from '../../navigation/useStackNavigation'
import { FailureView, type RecoveryActions } from './FailureView'
import { ProgressView } from './ProgressView'
import { SummaryView } from './SummaryView'

interface Props extends RecoveryActions {
  target: NearbyMeter
  isPaired: boolean
}

export function ImportStep({ target, isPaired, ...actions }: Props) {
  const navigation = useStackNavigation()
  const { progress, result, hasSaveFailed, stopImport } = useMeterImport(target)

  if (hasSaveFailed) return <FailureView failure="save_failed" {...actions} />
  if (!result) {
    // Once a record is stored, only the summary can name the HI, LO and future results.
    const cancelImport = progress?.receivedCount ? stopImport : () => navigation.goBack()
    return (
      <ProgressView
        target={target}
        isPaired={isPaired}
        progress={progress}
        onCancel={cancelImport}
      />
    )
  }
  if (result.summary) {
    return (
      <SummaryView
        summary={result.summary}
        hasClockDrifted={result.hasClockDrifted}
        failure={result.failure}
        onRetry={actions.onRetry}
      />
    )
  }

  // Android has no distinct error for a meter that has discarded its bond.
  const isStale = isPaired && result.failure === 'pairing_failed'
  return <FailureView failure={isStale ? 'stale_pairing' : result.failure} {...actions} />
}
