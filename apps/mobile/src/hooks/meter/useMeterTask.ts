import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef } from 'react'

/** Runs `task` once on mount and aborts it on unmount. Remount the component to run it again. */
export function useMeterTask<Result>(task: (signal: AbortSignal) => Promise<Result>) {
  // The scope queues tasks, so that the clean-up of one cannot disconnect the next.
  const { mutate, data, error, isSuccess } = useMutation({
    scope: { id: 'meter' },
    mutationFn: task,
  })

  const controllerRef = useRef<AbortController>(null)

  useEffect(() => {
    const controller = new AbortController()
    controllerRef.current = controller
    mutate(controller.signal)
    return () => controller.abort()
  }, [mutate])

  return { data, error, isSuccess, abortTask: () => controllerRef.current?.abort() }
}
