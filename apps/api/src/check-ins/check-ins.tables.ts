import type { CheckInItem, CheckInResult, RefusalCode } from '@business-day/shared'
import { sql } from 'drizzle-orm'
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { userId } from '../auth/auth.tables'
import { businessId } from '../businesses/businesses.tables'
import { instant } from '../database/columns'

/**
 * Every entry a phone sent, refused ones too, so its ids may name nothing that exists. It holds no
 * customer's name, so deleting a customer leaves it as it is.
 */
export const checkInEvents = pgTable(
  'check_in_events',
  {
    businessId: businessId(),
    id: uuid().notNull(),
    kind: text().$type<CheckInItem['kind']>().notNull(),
    bookingId: uuid().notNull(),
    sessionId: uuid().notNull(),
    undoes: uuid().array().notNull().default([]),
    byUserId: userId().notNull(),
    at: instant().notNull(),
    receivedAt: instant().notNull(),
    outcome: text().$type<Exclude<CheckInResult['outcome'], 'retry'>>().notNull(),
    code: text().$type<RefusalCode>(),
    message: text(),
    /** When a refusal was resolved, dismissed or undone. */
    closedAt: instant(),
    /** The event that checked the person in when this refusal was resolved. */
    resolvedAs: uuid(),
  },
  (t) => [
    primaryKey({ columns: [t.businessId, t.id] }),
    index().on(t.bookingId),
    index('check_in_events_open_refusals')
      .on(t.businessId)
      .where(sql`${t.outcome} = 'refused' and ${t.closedAt} is null`),
  ],
)

export const isOpenRefusal = sql`check_in_events.outcome = 'refused'
  and check_in_events.closed_at is null and check_in_events.kind = 'checkIn'`
