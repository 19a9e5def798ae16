import {
  amountOwed,
  type Booking,
  type BookingRefusal,
  type HistoryEntry,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, ne, type SQL } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { found, refused } from '../core/errors'
import { local } from '../core/zones'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Actor, Tenant } from '../http/handle'
import { SessionLocks } from '../sessions/session-locks'
import { bookingEvents, bookings, type BookingRow } from './bookings.tables'

/** Who is acting: a member of staff, or the customer on their own pages. */
export type By = Pick<Actor, 'userId' | 'role'> | 'customer'

/** A line for the booking's history. */
export interface Deed {
  kind: HistoryEntry['kind']
  by: By | undefined
  detail?: string
}

export const toBooking = (row: BookingRow, { timeZone }: Tenant): Booking => ({
  ...row,
  checkInAt: local(row.checkInAt, timeZone),
  paidAt: local(row.paidAt, timeZone),
  toPayMinor: amountOwed(row),
})

/** Turns a rule's "no" into a 409. */
export function obey(refusal: BookingRefusal | undefined): void {
  if (refusal) throw refused(refusal.code, refusal.message)
}

class WrongLocks extends Error {}

/** Reads, locks and writes booking rows, so that no change goes without its line of history. */
@Injectable()
export class BookingStore {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly locks: SessionLocks,
  ) {}

  async get(businessId: string, id: string): Promise<BookingRow> {
    const rows = await this.db.orm
      .select()
      .from(bookings)
      .where(owned(bookings, businessId, id))
    return found(rows, 'booking')
  }

  /** The one booking that a customer has on a session and hasn't cancelled. */
  async standing(
    businessId: string,
    { sessionId, customerId }: { sessionId: string; customerId: string },
  ): Promise<BookingRow | undefined> {
    const [row] = await this.db.orm
      .select()
      .from(bookings)
      .where(
        and(
          eq(bookings.businessId, businessId),
          eq(bookings.sessionId, sessionId),
          eq(bookings.customerId, customerId),
          ne(bookings.status, 'cancelled'),
        ),
      )
    return row
  }

  /** Locks the booking's session, and `alsoSessionIds`, and gives the booking as it then is. */
  lock(businessId: string, id: string, ...alsoSessionIds: string[]): Promise<BookingRow> {
    return this.lockSessionsOf(
      businessId,
      () => this.get(businessId, id),
      ({ sessionId }) => [sessionId, ...alsoSessionIds],
    )
  }

  /**
   * For when only a read says which sessions to lock, and a move may change the answer meanwhile.
   * Taking one more lock then would break the id order, so it lets go of them all and starts over.
   */
  async lockSessionsOf<T>(
    businessId: string,
    read: () => Promise<T>,
    sessionIdsIn: (found: T) => string[],
    thenLock?: () => Promise<unknown>,
  ): Promise<T> {
    for (;;) {
      const ids = sessionIdsIn(await read())
      try {
        return await this.db.savepoint(async () => {
          await this.locks.lock(businessId, ids)
          await thenLock?.()
          const current = await read()
          if (sessionIdsIn(current).some((id) => !ids.includes(id))) throw new WrongLocks()
          return current
        })
      } catch (error) {
        if (!(error instanceof WrongLocks)) throw error
      }
    }
  }

  async insert(
    values: Omit<typeof bookings.$inferInsert, 'createdAt'>,
    deed: Deed,
  ): Promise<BookingRow> {
    const rows = await this.db.orm
      .insert(bookings)
      .values({ ...values, createdAt: this.clock.date() })
      .returning()
    await this.record(rows, deed)
    return found(rows, 'booking')
  }

  async update(booking: BookingRow, changes: Partial<BookingRow>, deed: Deed): Promise<BookingRow> {
    const which = eq(bookings.id, booking.id)
    return found(await this.updateAll(booking.businessId, which, changes, deed), 'booking')
  }

  async updateAll(
    businessId: string,
    which: SQL | undefined,
    changes: Partial<BookingRow>,
    deed: Deed,
  ): Promise<BookingRow[]> {
    const rows = await this.db.orm
      .update(bookings)
      .set(changes)
      .where(and(eq(bookings.businessId, businessId), which))
      .returning()
    await this.record(rows, deed)
    return rows
  }

  private async record(rows: BookingRow[], { kind, by, detail }: Deed): Promise<void> {
    if (rows.length === 0) return
    const at = this.clock.date()
    const who = by === 'customer' ? { byCustomer: true } : { byUserId: by?.userId }
    await this.db.orm
      .insert(bookingEvents)
      .values(
        rows.map(({ id, businessId }) => ({ bookingId: id, businessId, kind, detail, at, ...who })),
      )
  }
}
