import { Stack } from 'expo-router'
import { useMembership } from '@/api/account'

export function ScheduleNavigator() {
  const { may } = useMembership()
  return (
    <Stack screenOptions={{ headerShown: false, title: 'Business Day' }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={may('schedule')}>
        <Stack.Screen name="new" />
        <Stack.Screen name="[id]" />
      </Stack.Protected>
    </Stack>
  )
}
