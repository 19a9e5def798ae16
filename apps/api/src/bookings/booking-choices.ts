import {
  can,
  cancellingReturnsCredit,
  describeCancelling,
  paymentOptions,
  whyUnbookable,
  type OpenSessionsQuery,
  type SessionSummary,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, gte, sql } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { found } from '../core/errors'
import { instantIn } from '../core/zones'
import { customers } from '../customers/customers.tables'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Actor, Tenant } from '../http/handle'
import { Entitlements } from '../products/entitlements'
import { readCustomer } from '../products/hold-customer'
import { endingAfter } from '../sessions/session-filters'
import { selectSummaries, SessionSummaries, toSummary } from '../sessions/session-summaries'
import { sessions } from '../sessions/sessions.tables'
import { BookingStore, toBooking } from './booking-store'

const PAGE = 50

const cursorAt = (session: SessionSummary) => `${Date.parse(session.start)}_${session.id}`

function after(cursor: string) {
  const [start, id] = cursor.split('_')
  const startsAt = new Date(Number(start)).toISOString()
  return sql`(${sessions.startsAt}, ${sessions.id}) > (${startsAt}::timestamptz, ${id}::uuid)`
}

/** What staff are shown before they book, move or cancel. It changes nothing. */
@Injectable()
export class BookingChoices {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly sessions: SessionSummaries,
    private readonly entitlements: Entitlements,
    private readonly store: BookingStore,
  ) {}

  async preview(actor: Actor, place: { sessionId: string; customerId: string }) {
    const session = await this.sessions.get(actor, place.sessionId)
    await readCustomer(this.db, actor.businessId, place.customerId)
    const held = await this.entitlements.of(actor, place.customerId)
    const existing = await this.store.standing(actor.businessId, place)
    return {
      options: paymentOptions(session, held, { mayBookFree: can(actor.role, 'bookFree') }),
      existing: existing ? toBooking(existing, actor) : null,
    }
  }

  async summary(tenant: Tenant, bookingId: string) {
    const booking = await this.store.get(tenant.businessId, bookingId)
    const session = await this.sessions.get(tenant, booking.sessionId)
    const names = await this.db.orm
      .select({ name: customers.name })
      .from(customers)
      .where(owned(customers, tenant.businessId, booking.customerId))
    const now = this.clock.now()
    return {
      ...toBooking(booking, tenant),
      customerName: found(names, 'customer').name,
      session,
      cancelling: {
        returnsCredit: cancellingReturnsCredit(booking, session, now),
        message: describeCancelling(booking, session, now, tenant.currency),
      },
    }
  }

  async moveTargets(tenant: Tenant, bookingId: string, query: OpenSessionsQuery) {
    const { customerId } = await this.store.get(tenant.businessId, bookingId)
    return this.openTo(tenant, customerId, query)
  }

  /** The sessions that take bookings, less those that the customer is on already. */
  async openTo(
    { businessId, timeZone }: Tenant,
    customerId: string,
    { from, activityId, cursor }: OpenSessionsQuery,
  ): Promise<{ items: SessionSummary[]; next?: string }> {
    await readCustomer(this.db, businessId, customerId)
    const now = this.clock.now()
    let next = cursor
    // The shared rule decides, so a long closure can empty a whole page: read on past it.
    for (;;) {
      const rows = await selectSummaries(this.db)
        .where(
          and(
            eq(sessions.businessId, businessId),
            endingAfter(new Date(now)),
            from ? gte(sessions.startsAt, instantIn(from, timeZone)) : undefined,
            activityId ? eq(sessions.activityId, activityId) : undefined,
            next ? after(next) : undefined,
            sql`not exists (
              select from bookings b
              where b.session_id = sessions.id and b.customer_id = ${customerId} and b.status <> 'cancelled'
            )`,
          ),
        )
        .orderBy(sessions.startsAt, sessions.id)
        .limit(PAGE)
      const page = rows.map((row) => toSummary(row, timeZone))
      const last = page[PAGE - 1]
      next = last && cursorAt(last)
      const items = page.filter((session) => !whyUnbookable(session, now))
      if (items.length > 0 || !next) return { items, next }
    }
  }
}
