import { useState } from 'react'
import { QueryState } from '../../components/QueryState'
import { usePairedMeters } from '../../hooks/meter/useMeters'
import type { NearbyMeter } from '../../native/meterClient'
import type { ScreenProps } from '../../navigation/routes'
import { ImportStep } from './ImportStep'
import { InstructionsStep } from './InstructionsStep'
import { MeterLayout } from './MeterLayout'
import { SearchStep } from './SearchStep'

type Step = { name: 'instructions' | 'search' } | { name: 'import'; target: NearbyMeter }

export function MeterScreen({ route }: ScreenProps<'Meter'>) {
  const query = usePairedMeters()
  const [chosenStep, setChosenStep] = useState<Step | null>(null)
  // A step runs its task on mount, so a new key repeats it.
  const [attemptCount, setAttemptCount] = useState(0)
  const retryStep = () => setAttemptCount((count) => count + 1)

  const pairedMeters = query.data
  if (!pairedMeters) {
    return (
      <MeterLayout>
        <QueryState query={query}>{() => null}</QueryState>
      </MeterLayout>
    )
  }

  const requestedMeter = pairedMeters.find((meter) => meter.id === route.params?.meterId)
  const step: Step =
    chosenStep ??
    (requestedMeter ? { name: 'import', target: requestedMeter } : { name: 'instructions' })
  const startImport = (target: NearbyMeter) => setChosenStep({ name: 'import', target })
  const showInstructions = () => setChosenStep({ name: 'instructions' })

  switch (step.name) {
    case 'instructions':
      return (
        <InstructionsStep
          pairedMeters={pairedMeters}
          onSync={startImport}
          onSearch={() => setChosenStep({ name: 'search' })}
        />
      )
    case 'search':
      return (
        <SearchStep
          key={attemptCount}
          onSelect={startImport}
          onRetry={retryStep}
          onShowInstructions={showInstructions}
        />
      )
    case 'import':
      return (
        <ImportStep
          key={attemptCount}
          target={step.target}
          isPaired={pairedMeters.some((meter) => meter.bleAddress === step.target.bleAddress)}
          onRetry={retryStep}
          onShowInstructions={showInstructions}
        />
      )
  }
}
