import { Injectable } from '@nestjs/common'
import { and, eq, gt, inArray, ne, type SQL } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { Events } from '../core/events'
import { customers } from '../customers/customers.tables'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import { Entitlements } from '../products/entitlements'
import { SessionLocks } from '../sessions/session-locks'
import { sessions } from '../sessions/sessions.tables'
import { waitingList } from '../waiting-list/waiting-list.tables'
import { BookingStore } from './booking-store'
import { bookings } from './bookings.tables'

/** Ends the bookings and waiting-list places of a cancelled session or a deleted customer. */
@Injectable()
export class KnockOnCancellations {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly locks: SessionLocks,
    private readonly entitlements: Entitlements,
    private readonly store: BookingStore,
  ) {
    events.on('sessionCancelled', ({ businessId, sessionId }) =>
      this.emptySession(businessId, sessionId),
    )
    events.on('customerDeleted', ({ businessId, customerId }) =>
      this.removeCustomer(businessId, customerId),
    )
  }

  private async emptySession(businessId: string, sessionId: string): Promise<void> {
    await this.locks.lock(businessId, [sessionId])
    const onSession = and(eq(bookings.businessId, businessId), eq(bookings.sessionId, sessionId))
    // Late cancellations are included: nobody pays for a session that didn't run.
    const refunded = await this.db.orm
      .update(bookings)
      .set({ creditSpent: false })
      .where(and(onSession, eq(bookings.creditSpent, true)))
      .returning({ entitlementId: bookings.entitlementId })
    await this.entitlements.returnCredits(
      businessId,
      refunded.flatMap(({ entitlementId }) => entitlementId ?? []),
    )
    const cancelled = await this.cancel(
      businessId,
      and(onSession, ne(bookings.status, 'cancelled')),
      'The session was cancelled',
    )
    await this.stopWaiting(businessId, eq(waitingList.sessionId, sessionId))
    await this.locks.changed(businessId, [sessionId])
    for (const { id: bookingId, customerId } of cancelled)
      await this.events.emit('bookingCancelled', {
        businessId,
        bookingId,
        customerId,
        by: 'sessionCancelled',
      })
  }

  /** Sends no `bookingCancelled`: there is nobody left to tell. */
  private async removeCustomer(businessId: string, customerId: string): Promise<void> {
    const theirs = and(eq(bookings.businessId, businessId), eq(bookings.customerId, customerId))
    const waiting = eq(waitingList.customerId, customerId)
    const places = await this.store.lockSessionsOf(
      businessId,
      () =>
        this.db.orm
          .select({ sessionId: bookings.sessionId })
          .from(bookings)
          .innerJoin(sessions, eq(sessions.id, bookings.sessionId))
          .where(and(theirs, gt(sessions.endsAt, this.clock.date())))
          .union(
            this.db.orm
              .select({ sessionId: waitingList.sessionId })
              .from(waitingList)
              .where(and(eq(waitingList.businessId, businessId), waiting)),
          ),
      (rows) => rows.map((row) => row.sessionId),
      // A booking made from here on waits for this lock, and then finds the customer gone.
      () =>
        this.db.orm
          .select({ id: customers.id })
          .from(customers)
          .where(owned(customers, businessId, customerId))
          .for('no key update'),
    )
    const sessionIds = places.map((place) => place.sessionId)
    await this.cancel(
      businessId,
      and(theirs, eq(bookings.status, 'booked'), inArray(bookings.sessionId, sessionIds)),
      'The customer was deleted',
    )
    await this.stopWaiting(businessId, waiting)
    await this.locks.changed(businessId, sessionIds)
  }

  private cancel(businessId: string, which: SQL | undefined, detail: string) {
    return this.store.updateAll(
      businessId,
      which,
      {
        status: 'cancelled',
        cancelledAt: this.clock.date(),
        checkInAt: null,
        checkInBy: null,
        checkInIds: [],
      },
      { kind: 'cancelled', by: undefined, detail },
    )
  }

  private async stopWaiting(businessId: string, which: SQL): Promise<void> {
    await this.db.orm.delete(waitingList).where(and(eq(waitingList.businessId, businessId), which))
  }
}
