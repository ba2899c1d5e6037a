import { QueryClient } from '@tanstack/react-query'

export function createQueryClient(): QueryClient {
  // Screens report a failure and offer a retry, so no request waits for the
  // network or repeats by itself. Results last as long as their screen.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const
  return new QueryClient({
    defaultOptions: {
      queries: { ...options, refetchOnReconnect: true },
      mutations: options,
    },
  })
}
