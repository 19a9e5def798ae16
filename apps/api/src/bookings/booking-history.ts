import type { HistoryEntry } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, desc, eq } from 'drizzle-orm'
import { staffName, users } from '../auth/auth.tables'
import { checkInEvents } from '../check-ins/check-ins.tables'
import { local } from '../core/zones'
import { Database } from '../database/database'
import type { Actor } from '../http/handle'
import { SessionSummaries } from '../sessions/session-summaries'
import { BookingStore } from './booking-store'
import { bookingEvents } from './bookings.tables'
import { inScope } from './no-shows'

const checkInKinds = {
  checkedIn: 'checkedIn',
  alreadyIn: 'checkedIn',
  undone: 'checkInUndone',
  refused: 'checkInRefused',
} as const

@Injectable()
export class BookingHistory {
  constructor(
    private readonly db: Database,
    private readonly sessions: SessionSummaries,
    private readonly store: BookingStore,
  ) {}

  /** A check-in takes its place at the time of the tap, however late it was sent. */
  async of(actor: Actor, bookingId: string): Promise<HistoryEntry[]> {
    const { businessId, timeZone } = actor
    const booking = await this.store.get(businessId, bookingId)
    inScope(actor, await this.sessions.get(actor, booking.sessionId))

    const changes = await this.db.orm
      .select({ event: bookingEvents, staff: staffName })
      .from(bookingEvents)
      .leftJoin(users, eq(users.id, bookingEvents.byUserId))
      .where(and(eq(bookingEvents.businessId, businessId), eq(bookingEvents.bookingId, bookingId)))
      .orderBy(bookingEvents.id)
    const taps = await this.db.orm
      .select({ event: checkInEvents, staff: staffName })
      .from(checkInEvents)
      .innerJoin(users, eq(users.id, checkInEvents.byUserId))
      .where(and(eq(checkInEvents.businessId, businessId), eq(checkInEvents.bookingId, bookingId)))
      .orderBy(checkInEvents.receivedAt, checkInEvents.kind, desc(checkInEvents.outcome))

    const entries = [
      ...changes.map(({ event, staff }) => ({
        ...event,
        by: event.byCustomer ? 'Customer' : staff,
      })),
      ...taps.map(({ event, staff }) => ({
        kind: checkInKinds[event.outcome],
        at: event.at,
        by: staff,
        detail: event.outcome === 'alreadyIn' ? 'Already in' : (event.message ?? ''),
      })),
    ]
    // Bookings that were loaded rather than made here, such as the demo's, have no first line.
    const first = entries.some(({ kind }) => kind === 'booked')
      ? []
      : [{ kind: 'booked' as const, at: booking.createdAt, by: null, detail: '' }]
    return [...first, ...entries.sort((a, b) => +a.at - +b.at)].map((entry) => ({
      ...entry,
      at: local(entry.at, timeZone),
    }))
  }
}
