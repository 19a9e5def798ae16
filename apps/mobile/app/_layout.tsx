import { RootNavigator } from '@/features/navigation/RootNavigator'
import { AppProviders } from '@/providers/AppProviders'

export default function RootLayout() {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  )
}
