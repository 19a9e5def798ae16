import type { Notification } from '@business-day/shared'
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core'
import { userId } from '../auth/auth.tables'
import { tenantColumns } from '../businesses/businesses.tables'
import { instant, pointsAt } from '../database/columns'
import { paymentRequests } from '../payments/payments.tables'
import { sessions } from '../sessions/sessions.tables'
import { pointsAtMember } from '../staff/staff.tables'

/** Ids only. The words are written when it is read, so a deleted customer leaves no name here. */
export const notifications = pgTable(
  'notifications',
  {
    ...tenantColumns(),
    userId: uuid().notNull(),
    kind: text().$type<Notification['kind']>().notNull(),
    sessionId: uuid(),
    paymentRequestId: uuid(),
    colleagueId: userId(),
    createdAt: instant().notNull(),
  },
  (t) => [
    pointsAtMember(t.businessId, t.userId),
    pointsAt(t.businessId, t.sessionId, sessions),
    pointsAt(t.businessId, t.paymentRequestId, paymentRequests),
    index().on(t.userId, t.createdAt),
    index().on(t.sessionId),
    index().on(t.paymentRequestId),
  ],
)
