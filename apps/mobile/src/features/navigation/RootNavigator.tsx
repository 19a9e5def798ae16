import { Stack } from 'expo-router'
import { openMembership, useAccount } from '@/api/account'
import { useStackOptions } from './useStackOptions'

/** A screen whose guard fails gives way to the first one that is allowed. */
export function RootNavigator() {
  const options = useStackOptions()
  const signedIn = useAccount(({ token }) => token !== undefined)
  const named = useAccount(({ me }) => Boolean(me?.user.displayName))
  const inBusiness = useAccount((account) => openMembership(account) !== undefined)
  return (
    <Stack screenOptions={options}>
      <Stack.Protected guard={named && inBusiness}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="(screens)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={signedIn && !named}>
        <Stack.Screen name="(auth)/your-name" />
      </Stack.Protected>
      <Stack.Protected guard={signedIn && named}>
        <Stack.Screen name="(auth)/businesses" />
        <Stack.Screen name="(auth)/create-business" />
        <Stack.Screen name="(auth)/join-business" />
        {/* Someone who has lost their only business can still see what didn't sync. */}
        <Stack.Screen name="waiting" />
        <Stack.Screen name="couldnt-sync" />
      </Stack.Protected>
    </Stack>
  )
}
