import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { tenantColumns } from '../businesses/businesses.tables'
import { instant, pointsAt } from '../database/columns'
import { locations } from '../locations/locations.tables'
import { pointsAtMember } from '../staff/staff.tables'

export const unavailability = pgTable(
  'unavailability',
  {
    ...tenantColumns(),
    kind: text().$type<'timeOff' | 'closure'>().notNull(),
    userId: uuid(),
    /** A closure without one closes every location. */
    locationId: uuid(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    reason: text().notNull(),
  },
  (t) => [
    pointsAtMember(t.businessId, t.userId),
    pointsAt(t.businessId, t.locationId, locations),
    index().on(t.businessId, t.endsAt),
  ],
)
