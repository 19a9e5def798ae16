import { useFonts } from 'expo-font'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState, type ReactNode } from 'react'
import { Platform } from 'react-native'
import { loadAccount, openMembership, useAccount } from '@/api/account'
import { watchForUpdates } from '@/platform/appUpdates'
import { loadConnection } from '@/api/connection'
import { DialogHost } from '@/platform/dialogs'
import { GestureRoot } from '@/platform/GestureRoot'
import { fonts, ThemeProvider } from '@/theme'
import { NotifierProvider } from './NotifierProvider'
import { OfflineProvider } from './OfflineProvider'
import { QueryProvider } from './QueryProvider'

export function AppProviders({ children }: { children: ReactNode }) {
  const [accountLoaded, setAccountLoaded] = useState(false)
  const [fontsLoaded, fontsFailed] = useFonts(fonts)
  const userId = useAccount(({ me }) => me?.user.id)
  const brandColor = useAccount((account) => openMembership(account)?.business.brandColor)
  useEffect(
    () => void Promise.all([loadAccount(), loadConnection()]).then(() => setAccountLoaded(true)),
    [],
  )
  useEffect(() => watchForUpdates(), [])

  // A browser swaps a font in when it comes. A phone has to have it first.
  if (!accountLoaded || !(fontsLoaded || fontsFailed || Platform.OS === 'web')) return null
  return (
    <GestureRoot>
      <ThemeProvider brandColor={brandColor}>
        <QueryProvider key={userId}>
          <OfflineProvider>
            <NotifierProvider>{children}</NotifierProvider>
          </OfflineProvider>
        </QueryProvider>
        <DialogHost />
        <StatusBar style="light" />
      </ThemeProvider>
    </GestureRoot>
  )
}
