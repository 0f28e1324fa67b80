import { createContext, use } from 'react'

/** Returns a context and its hook, which throws when no provider is above the caller. */
export function createRequiredContext<Value>(providerName: string) {
  const Context = createContext<Value | null>(null)

  function useRequiredValue(): Value {
    const value = use(Context)
    if (value === null) throw new Error(`${providerName} is missing above this component`)
    return value
  }

  return [Context, useRequiredValue] as const
}
