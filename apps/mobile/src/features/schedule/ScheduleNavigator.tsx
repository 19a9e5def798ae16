import { Stack } from 'expo-router'
import { useMembership } from '@/api/account'
import { useStackOptions } from '@/features/navigation/useStackOptions'

export function ScheduleNavigator() {
  const { may } = useMembership()
  const options = useStackOptions()
  return (
    <Stack screenOptions={options}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={may('schedule')}>
        <Stack.Screen name="new" />
        <Stack.Screen name="[id]" />
      </Stack.Protected>
    </Stack>
  )
}
