import { Stack } from 'expo-router'
import { useMembership } from '@/api/account'
import { NotForYourRole } from './NotForYourRole'

/** Stands in front of every address under /setup. */
export function SetupNavigator() {
  if (!useMembership().may('setup')) return <NotForYourRole who="owners and managers" />
  return <Stack screenOptions={{ headerShown: false, title: 'Business Day' }} />
}
