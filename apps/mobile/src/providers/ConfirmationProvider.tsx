import { useCallback, useState, type PropsWithChildren } from 'react'
import { ConfirmationDialog, type Confirmation } from '../components/ConfirmationDialog'
import { createRequiredContext } from './createRequiredContext'

type AskConfirmation = (confirmation: Confirmation) => Promise<boolean>

const [ConfirmationContext, useConfirmation] =
  createRequiredContext<AskConfirmation>('ConfirmationProvider')
export { useConfirmation }

interface PendingConfirmation {
  confirmation: Confirmation
  resolve: (isConfirmed: boolean) => void
}

export function ConfirmationProvider({ children }: PropsWithChildren) {
  const [pending, setPending] = useState<PendingConfirmation | null>(null)

  const askConfirmation = useCallback<AskConfirmation>(
    (confirmation) => new Promise((resolve) => setPending({ confirmation, resolve })),
    [],
  )

  function handleAnswer(isConfirmed: boolean) {
    setPending(null)
    pending?.resolve(isConfirmed)
  }

  return (
    <ConfirmationContext value={askConfirmation}>
      {children}
      {pending && <ConfirmationDialog {...pending.confirmation} onAnswer={handleAnswer} />}
    </ConfirmationContext>
  )
}
