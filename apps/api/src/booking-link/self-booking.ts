import {
  amountOwed,
  fold,
  holdsPlace,
  paymentOptions,
  selfServiceLimits,
  type SessionSummary,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, gt, isNull, sql } from 'drizzle-orm'
import { BookingStore } from '../bookings/booking-store'
import { BookingsService } from '../bookings/bookings.service'
import { bookings } from '../bookings/bookings.tables'
import { Clock } from '../core/clock'
import { notFound, refused } from '../core/errors'
import { Events } from '../core/events'
import { CustomersService } from '../customers/customers.service'
import { customers } from '../customers/customers.tables'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { Entitlements } from '../products/entitlements'
import { sessions } from '../sessions/sessions.tables'

/** Somebody at the address, and the pack or pass that pays; or somebody new. */
export type Who = { customerId: string; entitlementId?: string | null } | { name: string }

const atAddress = ({ businessId }: Tenant, email: string) =>
  and(eq(customers.businessId, businessId), eq(customers.email, email), isNull(customers.deletedAt))

/** Booking by customers themselves. Every `email` here has been proved. */
@Injectable()
export class SelfBooking {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly customers: CustomersService,
    private readonly bookings: BookingsService,
    private readonly store: BookingStore,
    private readonly entitlements: Entitlements,
  ) {}

  /** The customers at an address, with the ways each could pay for the session. */
  async choices(tenant: Tenant, email: string, session: SessionSummary) {
    const people = []
    for (const person of await this.household(tenant, email))
      people.push({
        ...person,
        booked: Boolean(await this.placeHeld(tenant, session.id, person.id)),
        options: paymentOptions(session, await this.entitlements.of(tenant, person.id)),
      })
    return people
  }

  /** Gives the booking's id. Asking again gives the same one. */
  async book(tenant: Tenant, email: string, sessionId: string, who: Who): Promise<string> {
    const { businessId } = tenant
    const bookingId = await this.db.transaction(async () => {
      // One at a time for an address, so that its limits hold and a double tap adds nobody twice.
      await this.db.orm.execute(
        sql`select pg_advisory_xact_lock(hashtext(${businessId}), hashtext(${email}))`,
      )
      const customerId = await this.identify(tenant, email, who)
      const held = await this.placeHeld(tenant, sessionId, customerId)
      if (held) return held.id
      const entitlementId = 'entitlementId' in who && who.entitlementId
      const payment = entitlementId ? { entitlementId } : { paidWith: 'payment' as const }
      const booking = await this.bookings.book(
        tenant,
        { sessionId, customerId, ...payment },
        'customer',
      )
      if (booking.toPayMinor > 0) await this.checkUnpaid(tenant, email)
      return booking.id
    })
    await this.events.emit('businessChanged', { businessId })
    return bookingId
  }

  private household(tenant: Tenant, email: string) {
    return this.db.orm
      .select({ id: customers.id, name: customers.name })
      .from(customers)
      .where(atAddress(tenant, email))
      .orderBy(customers.createdAt, customers.name)
  }

  private async placeHeld({ businessId }: Tenant, sessionId: string, customerId: string) {
    const booking = await this.store.standing(businessId, { sessionId, customerId })
    return booking && holdsPlace(booking.status) ? booking : undefined
  }

  private async identify(tenant: Tenant, email: string, who: Who): Promise<string> {
    const people = await this.household(tenant, email)
    const known = people.find(({ id, name }) =>
      'name' in who ? fold(name) === fold(who.name) : id === who.customerId,
    )
    if (known) return known.id
    if (!('name' in who)) throw notFound('person')
    if (people.length >= selfServiceLimits.people)
      throw refused(
        'tooManyPeople',
        `An e-mail address can book for ${selfServiceLimits.people} people at most. Ask us to add another.`,
      )
    return (await this.customers.create(tenant, { name: who.name, email })).id
  }

  /** Counts the booking just made, which a refusal rolls back. */
  private async checkUnpaid(tenant: Tenant, email: string): Promise<void> {
    const upcoming = await this.db.orm
      .select({ booking: bookings })
      .from(bookings)
      .innerJoin(customers, eq(customers.id, bookings.customerId))
      .innerJoin(sessions, eq(sessions.id, bookings.sessionId))
      .where(and(atAddress(tenant, email), gt(sessions.endsAt, this.clock.date())))
    const { unpaidBookings } = selfServiceLimits
    if (upcoming.filter(({ booking }) => amountOwed(booking) > 0).length > unpaidBookings)
      throw refused(
        'tooManyUnpaid',
        `You have ${unpaidBookings} unpaid bookings coming up. Pay for one or cancel one, then book again.`,
      )
  }
}
