import {
  cancellingReturnsCredit,
  holdsPlace,
  whyUnbookable,
  whyUnchangeable,
  type Booking,
  type BookingInput,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { Clock } from '../core/clock'
import { refused } from '../core/errors'
import { Events } from '../core/events'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { Entitlements } from '../products/entitlements'
import { holdCustomer } from '../products/hold-customer'
import { SessionLocks } from '../sessions/session-locks'
import { SessionSummaries } from '../sessions/session-summaries'
import { BookingStore, obey, toBooking, type By } from './booking-store'
import type { BookingRow } from './bookings.tables'
import { Placement } from './placement'

export const alreadyBooked = (name: string) =>
  refused('alreadyBooked', `${name} already has a booking on this session.`)

/** Each method is one transaction, or joins the caller's, and takes the locks that it needs. */
@Injectable()
export class BookingsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly locks: SessionLocks,
    private readonly sessions: SessionSummaries,
    private readonly entitlements: Entitlements,
    private readonly store: BookingStore,
    private readonly placement: Placement,
  ) {}

  /** A no-show who turns up after all gets their booking back, and doesn't pay twice. */
  book(tenant: Tenant, input: BookingInput, by: By): Promise<Booking> {
    return this.write(tenant, async () => {
      await this.locks.lock(tenant.businessId, [input.sessionId])
      const session = await this.sessions.get(tenant, input.sessionId)
      const customer = await holdCustomer(this.db, tenant.businessId, input.customerId)
      const standing = await this.store.standing(tenant.businessId, input)
      if (standing && holdsPlace(standing.status)) throw alreadyBooked(customer.name)
      obey(whyUnbookable(session, this.clock.now()))
      return standing
        ? this.placement.restore(tenant, standing, session, by)
        : this.placement.add(tenant, session, customer.id, input, by)
    })
  }

  move(tenant: Tenant, bookingId: string, sessionId: string, by: By): Promise<Booking> {
    return this.write(tenant, async () => {
      const booking = await this.store.lock(tenant.businessId, bookingId, sessionId)
      const target = await this.sessions.get(tenant, sessionId)
      obey(whyUnchangeable(booking))
      const customer = await holdCustomer(this.db, tenant.businessId, booking.customerId)
      if (await this.store.standing(tenant.businessId, { sessionId, customerId: customer.id }))
        throw alreadyBooked(customer.name)
      obey(whyUnbookable(target, this.clock.now()))
      return this.placement.move(tenant, booking, target, by)
    })
  }

  cancel(tenant: Tenant, bookingId: string, by: By): Promise<Booking> {
    const { businessId } = tenant
    return this.write(tenant, async () => {
      const booking = await this.store.lock(businessId, bookingId)
      obey(whyUnchangeable(booking))
      const session = await this.sessions.get(tenant, booking.sessionId)
      const returned = cancellingReturnsCredit(booking, session, this.clock.now())
      const kept = booking.creditSpent && !returned
      if (returned && booking.entitlementId)
        await this.entitlements.returnCredits(businessId, [booking.entitlementId])
      const cancelled = await this.store.update(
        booking,
        { status: 'cancelled', cancelledAt: this.clock.date(), creditSpent: kept },
        {
          kind: 'cancelled',
          by,
          detail: returned ? 'Credit returned' : kept ? 'Credit not returned' : '',
        },
      )
      await this.locks.changed(businessId, [session.id])
      await this.events.emit('bookingCancelled', {
        businessId,
        bookingId,
        customerId: booking.customerId,
        by: by === 'customer' ? by : 'staff',
      })
      return cancelled
    })
  }

  /**
   * Leaves a booking that has nothing to pay as it is, so that a payment which arrives late or
   * twice still settles.
   */
  markPaid(tenant: Tenant, bookingId: string, by: By = 'customer'): Promise<Booking> {
    return this.write(tenant, async () => {
      const booking = await this.store.lock(tenant.businessId, bookingId)
      if (booking.paidWith !== 'payment' || booking.paidAt) return booking
      const paid = await this.store.update(
        booking,
        { paidAt: this.clock.date() },
        { kind: 'paid', by, detail: by === 'customer' ? 'By payment request' : 'At the desk' },
      )
      await this.locks.changed(tenant.businessId, [booking.sessionId])
      return paid
    })
  }

  /**
   * Gives a place on `sessionId` to the person whose check-in at `at` was refused, judged at that
   * moment: the booking they have there, else this one moved back or brought back, else a new one.
   * It locks both sessions, so call it before taking any session lock.
   */
  rebook(
    tenant: Tenant,
    { bookingId, sessionId, at }: { bookingId: string; sessionId: string; at: number },
    by: By,
  ): Promise<Booking> {
    return this.write(tenant, async () => {
      const booking = await this.store.lock(tenant.businessId, bookingId, sessionId)
      const session = await this.sessions.get(tenant, sessionId)
      const { id: customerId } = await holdCustomer(this.db, tenant.businessId, booking.customerId)
      const standing = await this.store.standing(tenant.businessId, { sessionId, customerId })
      if (standing && holdsPlace(standing.status)) return standing
      obey(whyUnbookable(session, at))

      if (standing) return this.placement.restore(tenant, standing, session, by)
      if (booking.status === 'cancelled')
        return this.placement.restore(tenant, booking, session, by)
      // They went to the other session as well, so this one is a second visit.
      if (booking.status === 'checkedIn')
        return this.placement.add(tenant, session, customerId, {}, by)
      return this.placement.move(tenant, booking, session, by)
    })
  }

  private async write(tenant: Tenant, work: () => Promise<BookingRow>): Promise<Booking> {
    return toBooking(await this.db.transaction(work), tenant)
  }
}
