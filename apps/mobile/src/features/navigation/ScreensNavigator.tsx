import { Stack } from 'expo-router'
import { openMembership, useAccount } from '@/api/account'
import { useStackOptions } from './useStackOptions'

export function ScreensNavigator() {
  const options = useStackOptions()
  const inBusiness = useAccount((account) => openMembership(account) !== undefined)
  return inBusiness ? <Stack screenOptions={options} /> : null
}
