import {
  whyNoShowStands,
  whyNoShowsWait,
  whyUnchangeable,
  type Booking,
  type SessionSummary,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, inArray } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { forbidden } from '../core/errors'
import { Database } from '../database/database'
import type { Actor } from '../http/handle'
import { holdCustomer } from '../products/hold-customer'
import { SessionLocks } from '../sessions/session-locks'
import { SessionSummaries } from '../sessions/session-summaries'
import { BookingStore, obey, toBooking } from './booking-store'
import { bookings } from './bookings.tables'
import { Placement } from './placement'

export function inScope(actor: Actor, session: SessionSummary): SessionSummary {
  if (actor.scope === 'own' && !session.staffIds.includes(actor.userId))
    throw forbidden('You aren’t assigned to this session.')
  return session
}

@Injectable()
export class NoShows {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly locks: SessionLocks,
    private readonly sessions: SessionSummaries,
    private readonly store: BookingStore,
    private readonly placement: Placement,
  ) {}

  async mark(actor: Actor, bookingId: string): Promise<Booking> {
    const booking = await this.store.lock(actor.businessId, bookingId)
    const session = await this.session(actor, booking.sessionId)
    obey(whyUnchangeable(booking) ?? whyNoShowsWait(session, this.clock.now()))
    const marked = await this.store.update(
      booking,
      { status: 'noShow' },
      { kind: 'noShow', by: actor },
    )
    await this.locks.changed(actor.businessId, [session.id])
    return toBooking(marked, actor)
  }

  async reverse(actor: Actor, bookingId: string): Promise<Booking> {
    const booking = await this.store.lock(actor.businessId, bookingId)
    const session = await this.session(actor, booking.sessionId)
    obey(whyNoShowStands(booking, session))
    await holdCustomer(this.db, actor.businessId, booking.customerId)
    return toBooking(await this.placement.restore(actor, booking, session, actor), actor)
  }

  /** A phone names the bookings that it shows as still to come, which spares its unsent check-ins. */
  async wrapUp(actor: Actor, sessionId: string, only?: string[]): Promise<{ marked: number }> {
    await this.locks.lock(actor.businessId, [sessionId])
    obey(whyNoShowsWait(await this.session(actor, sessionId), this.clock.now()))
    const marked = await this.store.updateAll(
      actor.businessId,
      and(
        eq(bookings.sessionId, sessionId),
        eq(bookings.status, 'booked'),
        only && inArray(bookings.id, only),
      ),
      { status: 'noShow' },
      { kind: 'noShow', by: actor, detail: 'At wrap-up' },
    )
    if (marked.length > 0) await this.locks.changed(actor.businessId, [sessionId])
    return { marked: marked.length }
  }

  private async session(actor: Actor, id: string): Promise<SessionSummary> {
    return inScope(actor, await this.sessions.get(actor, id))
  }
}
