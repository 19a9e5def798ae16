import {
  can,
  choosePayment,
  givesNotice,
  paymentAfterMove,
  sessionTitle,
  type PaymentChoice,
  type PaymentOption,
  type SessionSummary,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { forbidden, notFound, refused } from '../core/errors'
import { Events } from '../core/events'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { Entitlements } from '../products/entitlements'
import { SessionLocks } from '../sessions/session-locks'
import { SessionSummaries } from '../sessions/session-summaries'
import { waitingList } from '../waiting-list/waiting-list.tables'
import { BookingStore, type By } from './booking-store'
import type { BookingRow } from './bookings.tables'

const chargeFor = ({ paidWith, entitlement, priceMinor }: PaymentOption) => ({
  paidWith,
  priceMinor,
  entitlementId: entitlement?.id ?? null,
  creditSpent: paidWith === 'pack',
})

/**
 * The three ways that somebody comes to hold a place. The caller has locked the sessions and the
 * customer, and has checked that there is a place to take.
 */
@Injectable()
export class Placement {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly locks: SessionLocks,
    private readonly sessions: SessionSummaries,
    private readonly entitlements: Entitlements,
    private readonly store: BookingStore,
  ) {}

  async add(
    tenant: Tenant,
    session: SessionSummary,
    customerId: string,
    choice: PaymentChoice,
    by: By | undefined,
  ): Promise<BookingRow> {
    const { businessId } = tenant
    const charge = await this.pay(tenant, session, customerId, choice, by)
    const booking = await this.store.insert(
      { businessId, sessionId: session.id, customerId, ...charge },
      { kind: 'booked', by, detail: sessionTitle(session) },
    )
    await this.settle(booking)
    await this.events.emit('bookingMade', { businessId, bookingId: booking.id, customerId })
    return booking
  }

  async move(
    tenant: Tenant,
    booking: BookingRow,
    to: SessionSummary,
    by: By | undefined,
  ): Promise<BookingRow> {
    const from = await this.sessions.get(tenant, booking.sessionId)
    const repriced = paymentAfterMove(booking, from, to)
    const moved = await this.store.update(
      booking,
      {
        ...(repriced && chargeFor(repriced)),
        sessionId: to.id,
        status: 'booked',
        creditForfeited: booking.creditForfeited || !givesNotice(from, this.clock.now()),
      },
      { kind: 'moved', by, detail: `From ${sessionTitle(from)} to ${sessionTitle(to)}` },
    )
    await this.settle(moved, from.id)
    const { businessId, id: bookingId, customerId } = moved
    await this.events.emit('bookingMoved', { businessId, bookingId, customerId })
    return moved
  }

  /** Brings back a no-show or a cancelled booking. It pays again only if its credit was returned. */
  async restore(
    tenant: Tenant,
    booking: BookingRow,
    session: SessionSummary,
    by: By | undefined,
  ): Promise<BookingRow> {
    const refunded = booking.paidWith === 'pack' && !booking.creditSpent
    const restored = await this.store.update(
      booking,
      {
        ...(refunded && (await this.pay(tenant, session, booking.customerId, {}, by))),
        sessionId: session.id,
        status: 'booked',
        cancelledAt: null,
      },
      { kind: 'restored', by, detail: sessionTitle(session) },
    )
    await this.settle(restored, booking.sessionId)
    return restored
  }

  private async pay(
    tenant: Tenant,
    session: SessionSummary,
    customerId: string,
    choice: PaymentChoice,
    by: By | undefined,
  ) {
    const held = await this.entitlements.of(tenant, customerId)
    if (choice.entitlementId && !held.some(({ id }) => id === choice.entitlementId))
      throw notFound('pack or pass')
    const option = choosePayment(session, held, choice)
    if (!option)
      throw refused(
        'cannotPay',
        choice.entitlementId
          ? 'That pack or pass can’t pay for this session: check its credits and dates.'
          : `This customer has no ${choice.paidWith} that is valid for this session.`,
      )
    const isGift = option.paidWith === 'free' && session.priceMinor > 0
    if (isGift && !(typeof by === 'object' && can(by.role, 'bookFree')))
      throw forbidden('Only an owner or a manager can book a priced session for free.')

    const charge = chargeFor(option)
    if (charge.creditSpent && charge.entitlementId)
      await this.entitlements.spendCredit(tenant.businessId, charge.entitlementId)
    return charge
  }

  /** Somebody who has a place no longer waits for one. */
  private async settle({ businessId, sessionId, customerId }: BookingRow, ...left: string[]) {
    await this.db.orm
      .delete(waitingList)
      .where(
        and(
          eq(waitingList.businessId, businessId),
          eq(waitingList.sessionId, sessionId),
          eq(waitingList.customerId, customerId),
        ),
      )
    await this.locks.changed(businessId, [sessionId, ...left])
  }
}
