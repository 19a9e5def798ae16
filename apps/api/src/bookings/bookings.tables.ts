import type { BookingStatus, HistoryEntry, PaidWith } from '@business-day/shared'
import { sql } from 'drizzle-orm'
import {
  bigserial,
  boolean,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import { userId } from '../auth/auth.tables'
import { businessId, tenantColumns } from '../businesses/businesses.tables'
import { customers } from '../customers/customers.tables'
import { instant, pointsAt, tenantKey } from '../database/columns'
import { entitlements } from '../products/products.tables'
import { sessions } from '../sessions/sessions.tables'

export const bookings = pgTable(
  'bookings',
  {
    ...tenantColumns(),
    sessionId: uuid().notNull(),
    customerId: uuid().notNull(),
    status: text().$type<BookingStatus>().notNull().default('booked'),
    checkInAt: instant(),
    checkInBy: userId(),
    checkInIds: uuid().array().notNull().default([]),
    paidWith: text().$type<PaidWith>().notNull(),
    entitlementId: uuid(),
    /** Whether this booking holds one of its pack's credits now. */
    creditSpent: boolean().notNull().default(false),
    /** Set by a move from inside the cancellation notice: cancelling then returns nothing. */
    creditForfeited: boolean().notNull().default(false),
    /** The price when booked, where `paidWith` is payment. It is owed until `paidAt`. */
    priceMinor: integer().notNull().default(0),
    paidAt: instant(),
    cancelledAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    tenantKey(t),
    pointsAt(t.businessId, t.sessionId, sessions),
    pointsAt(t.businessId, t.customerId, customers),
    pointsAt(t.businessId, t.entitlementId, entitlements),
    index().on(t.sessionId),
    index().on(t.customerId),
    index().on(t.entitlementId),
    uniqueIndex('bookings_one_live')
      .on(t.sessionId, t.customerId)
      .where(sql`${t.status} in ('booked', 'checkedIn')`),
  ],
)

export type BookingRow = typeof bookings.$inferSelect

/** What was done to a booking, other than checking in. */
export const bookingEvents = pgTable(
  'booking_events',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    businessId: businessId(),
    bookingId: uuid().notNull(),
    kind: text().$type<HistoryEntry['kind']>().notNull(),
    /** Names sessions and credits, never the customer, so it outlives their deletion. */
    detail: text().notNull().default(''),
    byUserId: userId(),
    byCustomer: boolean().notNull().default(false),
    at: instant().notNull(),
  },
  (t) => [pointsAt(t.businessId, t.bookingId, bookings), index().on(t.businessId, t.bookingId)],
)
