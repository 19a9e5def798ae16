import { routes, type Activity, type Location, type StaffMember } from '@business-day/shared'
import { useRead } from '@/api/hooks'
import type { Read } from '@/components/States'

export interface Choices {
  activities: Activity[]
  locations: Location[]
  staff: StaffMember[]
}

/** What a session can be made of, as one read. */
export function useChoices(): Read<Choices> {
  const activities = useRead(routes.listActivities, {})
  const locations = useRead(routes.listLocations, {})
  const staff = useRead(routes.listStaff, {})
  const reads = [activities, locations, staff]
  return {
    data: activities.data &&
      locations.data &&
      staff.data && {
        activities: activities.data.items,
        locations: locations.data.items,
        staff: staff.data.items,
      },
    error: activities.error ?? locations.error ?? staff.error,
    isFetching: reads.some((read) => read.isFetching),
    refetch: () => Promise.all(reads.map((read) => read.refetch())),
  }
}

/** Leaves out what is archived, unless it is the present choice. */
export const optionsOf = (items: Location[], chosen?: string) =>
  items
    .filter(({ id, active }) => active || id === chosen)
    .map(({ id, name }) => ({ value: id, label: name }))
