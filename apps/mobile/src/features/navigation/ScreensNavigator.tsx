import { Stack } from 'expo-router'
import { openMembership, useAccount } from '@/api/account'

export function ScreensNavigator() {
  const inBusiness = useAccount((account) => openMembership(account) !== undefined)
  return inBusiness ? <Stack screenOptions={{ headerShown: false, title: 'Business Day' }} /> : null
}
