import { useMeterImport } from '../../hooks/meter/useMeterImport'
import type { NearbyMeter } from '../../native/meterClient'
import { FailureView, type RecoveryActions } from './FailureView'
import { ProgressView } from './ProgressView'
import { SummaryView } from './SummaryView'

interface Props extends RecoveryActions {
  target: NearbyMeter
  isPaired: boolean
}

export function ImportStep({ target, isPaired, ...actions }: Props) {
  const { progress, result, hasSaveFailed } = useMeterImport(target)

  if (hasSaveFailed) return <FailureView failure="save_failed" {...actions} />
  if (!result) return <ProgressView target={target} isPaired={isPaired} progress={progress} />
  if (result.summary) {
    return (
      <SummaryView
        summary={result.summary}
        hasClockDrifted={result.hasClockDrifted}
        isInterrupted={result.failure !== null}
        onRetry={actions.onRetry}
      />
    )
  }

  // Android has no distinct error for a meter that has discarded its bond.
  const isStale = isPaired && result.failure === 'pairing_failed'
  return <FailureView failure={isStale ? 'stale_pairing' : result.failure} {...actions} />
}
