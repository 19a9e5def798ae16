import { routes } from '@business-day/shared'
import { focusManager, QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import { AppState } from 'react-native'
import { useAccount } from '@/api/account'
import { refreshMe } from '@/api/client'
import { useConnection } from '@/api/connection'

// The app decides for itself what is offline, and a failed call offers Retry rather than hiding it.
const newQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 2000 },
      mutations: { networkMode: 'always' },
    },
  })

/** Roles and branding are read again whenever everything else is. */
function KeepMeFresh() {
  const enabled = useAccount(({ token }) => token !== undefined)
  useQuery({ queryKey: [routes.me.path], queryFn: () => refreshMe().then(() => null), enabled })
  return null
}

/** Give it the user's id as `key`, so that nobody is shown another account's reads. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const [client] = useState(newQueryClient)
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    )
    const stopWatching = useConnection.subscribe(({ online }, before) => {
      if (online && !before.online)
        void client.invalidateQueries(undefined, { cancelRefetch: false })
    })
    return () => {
      foreground.remove()
      stopWatching()
      client.clear()
    }
  }, [client])
  return (
    <QueryClientProvider client={client}>
      <KeepMeFresh />
      {children}
    </QueryClientProvider>
  )
}
