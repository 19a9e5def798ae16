import { routes } from '@business-day/shared'
import { useLocalSearchParams } from 'expo-router'
import { useRead } from '@/api/hooks'
import { Screen } from '@/components/Screen'
import { Empty, Loaded } from '@/components/States'
import { ActivityForm } from './ActivityForm'

export function EditActivityScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const activities = useRead(routes.listActivities, {})
  const activity = activities.data?.items.find((item) => item.id === id)
  if (activity) return <ActivityForm activity={activity} />
  return (
    <Screen title="Edit activity">
      <Loaded read={activities}>
        {() => (
          <Empty
            icon="search-outline"
            title="That activity wasn’t found"
            hint="Go back and choose one from the list."
          />
        )}
      </Loaded>
    </Screen>
  )
}
