import { sql } from 'drizzle-orm'
import { check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { activities } from '../activities/activities.tables'
import { businessId, tenantColumns } from '../businesses/businesses.tables'
import { instant, pointsAt, tenantKey } from '../database/columns'
import { locations } from '../locations/locations.tables'
import { pointsAtMember } from '../staff/staff.tables'

export const sessions = pgTable(
  'sessions',
  {
    ...tenantColumns(),
    activityId: uuid().notNull(),
    locationId: uuid().notNull(),
    /** Shared by the sessions of one weekly repeat. */
    seriesId: uuid(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    capacity: integer().notNull(),
    minimum: integer().notNull().default(0),
    status: text().$type<'scheduled' | 'cancelled'>().notNull().default('scheduled'),
    // `SessionLocks.changed` keeps these four true.
    version: integer().notNull().default(1),
    booked: integer().notNull().default(0),
    arrived: integer().notNull().default(0),
    waiting: integer().notNull().default(0),
  },
  (t) => [
    tenantKey(t),
    pointsAt(t.businessId, t.activityId, activities),
    pointsAt(t.businessId, t.locationId, locations),
    index().on(t.businessId, t.startsAt),
    index().on(t.seriesId),
    index('sessions_with_waiting')
      .on(t.businessId, t.endsAt)
      .where(sql`${t.waiting} > 0`),
    check('sessions_not_overbooked', sql`${t.booked} <= ${t.capacity}`),
  ],
)

export const sessionStaff = pgTable(
  'session_staff',
  { businessId: businessId(), sessionId: uuid().notNull(), userId: uuid().notNull() },
  (t) => [
    primaryKey({ columns: [t.sessionId, t.userId] }),
    pointsAt(t.businessId, t.sessionId, sessions),
    pointsAtMember(t.businessId, t.userId),
    index().on(t.businessId, t.userId),
  ],
)
