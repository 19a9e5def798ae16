import { Stack } from 'expo-router'
import { useMembership } from '@/api/account'
import { Screen } from '@/components/Screen'
import { Empty } from '@/components/States'

/** Stands in front of every address under /setup. */
export function SetupNavigator() {
  if (useMembership().may('setup'))
    return <Stack screenOptions={{ headerShown: false, title: 'Business Day' }} />
  return (
    <Screen title="Not for your role">
      <Empty
        icon="lock-closed-outline"
        title="Only owners and managers can open this"
        hint="Ask one of them to make the change."
      />
    </Screen>
  )
}
