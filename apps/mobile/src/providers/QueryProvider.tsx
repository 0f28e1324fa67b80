import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState, type PropsWithChildren } from 'react'
import { AppState } from 'react-native'

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  )
  return () => subscription.remove()
})

function createQueryClient(): QueryClient {
  // Queries read SQLite, which changes only through mutations and needs no connection.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
}

/** Gives its subtree a cache of its own, which is discarded on unmount. */
export function QueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient)

  useEffect(() => () => queryClient.clear(), [queryClient])

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}
