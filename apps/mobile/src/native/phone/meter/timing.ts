import { MeterError, type MeterFailure } from '../../meterClient'

/** Resolves with `fallback` when `operation` has not settled after `timeoutMs`. */
export async function resolveWithin<Result, Fallback>(
  operation: Promise<Result>,
  timeoutMs: number,
  fallback: Fallback,
): Promise<Result | Fallback> {
  let timer: ReturnType<typeof setTimeout> | undefined
  const timeout = new Promise<Fallback>((resolve) => {
    timer = setTimeout(() => resolve(fallback), timeoutMs)
  })
  try {
    return await Promise.race([operation, timeout])
  } finally {
    clearTimeout(timer)
  }
}

/** Throws a MeterError with `failure` when `operation` has not settled after `timeoutMs`. */
export async function requireWithin<Result>(
  operation: Promise<Result | MeterError>,
  timeoutMs: number,
  failure: MeterFailure,
): Promise<Result> {
  const result = await resolveWithin(operation, timeoutMs, new MeterError(failure))
  if (result instanceof MeterError) throw result
  return result
}

export function waitForAbort(signal: AbortSignal): Promise<MeterError> {
  return new Promise((resolve) => {
    const handleAbort = () => resolve(new MeterError('cancelled'))
    if (signal.aborted) handleAbort()
    else signal.addEventListener('abort', handleAbort)
  })
}
