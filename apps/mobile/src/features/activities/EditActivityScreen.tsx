import { routes } from '@business-day/shared'
import { useRead } from '@/api/hooks'
import { EditListed } from '@/features/setup/EditListed'
import { ActivityForm } from './ActivityForm'

export function EditActivityScreen() {
  return (
    <EditListed thing="activity" read={useRead(routes.listActivities, {})}>
      {(activity) => <ActivityForm key={activity.id} activity={activity} />}
    </EditListed>
  )
}
