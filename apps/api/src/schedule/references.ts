import { and, eq, inArray } from 'drizzle-orm'
import { activities } from '../activities/activities.tables'
import { found, notFound, refused } from '../core/errors'
import { owned } from '../database/columns'
import type { Database } from '../database/database'
import { locations } from '../locations/locations.tables'
import { memberships } from '../staff/staff.tables'

interface References {
  activityId?: string
  locationId?: string
  staffIds?: string[]
}

/** Refuses what belongs to another business, is archived, or no longer works here. */
export async function checkReferences(
  { orm }: Database,
  businessId: string,
  { activityId, locationId, staffIds = [] }: References,
): Promise<void> {
  for (const [table, id, thing] of [
    [activities, activityId, 'activity'],
    [locations, locationId, 'location'],
  ] as const) {
    if (!id) continue
    const rows = await orm
      .select({ name: table.name, active: table.active })
      .from(table)
      .where(owned(table, businessId, id))
    const { name, active } = found(rows, thing)
    if (!active) throw refused('archived', `${name} is archived. Choose another ${thing}.`)
  }
  if (staffIds.length === 0) return
  const working = await orm.$count(
    memberships,
    and(
      eq(memberships.businessId, businessId),
      eq(memberships.status, 'active'),
      inArray(memberships.userId, staffIds),
    ),
  )
  if (working < new Set(staffIds).size) throw notFound('member of staff')
}
