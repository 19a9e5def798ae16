import { sql } from 'drizzle-orm'
import { index, boolean, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import { tenantColumns } from '../businesses/businesses.tables'
import { instant, pointsAt } from '../database/columns'
import { sessions } from '../sessions/sessions.tables'
import { pointsAtMember } from '../staff/staff.tables'

export const coverRequests = pgTable(
  'cover_requests',
  {
    ...tenantColumns(),
    sessionId: uuid().notNull(),
    fromUserId: uuid().notNull(),
    toUserId: uuid(),
    status: text().$type<'open' | 'accepted' | 'withdrawn'>().notNull().default('open'),
    /** Opened by time off, and so closed again once that no longer overlaps the session. */
    forTimeOff: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (t) => [
    pointsAt(t.businessId, t.sessionId, sessions),
    pointsAtMember(t.businessId, t.fromUserId),
    pointsAtMember(t.businessId, t.toUserId),
    index().on(t.sessionId),
    uniqueIndex('cover_requests_one_open')
      .on(t.businessId, t.sessionId, t.fromUserId)
      .where(sql`${t.status} = 'open'`),
  ],
)
