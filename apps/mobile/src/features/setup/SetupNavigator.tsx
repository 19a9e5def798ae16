import { Stack } from 'expo-router'
import { useMembership } from '@/api/account'
import { NotForYourRole } from './NotForYourRole'
import { useStackOptions } from '@/features/navigation/useStackOptions'

/** Stands in front of every address under /setup. */
export function SetupNavigator() {
  const options = useStackOptions()
  if (!useMembership().may('setup')) return <NotForYourRole who="owners and managers" />
  return <Stack screenOptions={options} />
}
