import { randomUUID } from 'node:crypto'
import { Injectable } from '@nestjs/common'
import { and, arrayContains, eq } from 'drizzle-orm'
import { BookingStore } from '../bookings/booking-store'
import { BookingsService } from '../bookings/bookings.service'
import { bookings } from '../bookings/bookings.tables'
import { Clock } from '../core/clock'
import { found, refused } from '../core/errors'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Actor } from '../http/handle'
import { CheckInsService } from './check-ins.service'
import { checkInEvents } from './check-ins.tables'

/** Settles refused check-ins. Both methods run in the call's transaction. */
@Injectable()
export class Resolutions {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly bookings: BookingsService,
    private readonly bookingStore: BookingStore,
    private readonly checkIns: CheckInsService,
  ) {}

  /** Judged at the tap, so it works after the session has ended. Asked again, it answers the same. */
  async resolve(actor: Actor, id: string) {
    const { bookingId, sessionId, at } = found(await this.refusal(actor, id), 'check-in')
    // An undo locks the session and then the refusal, so this does too.
    await this.bookingStore.lock(actor.businessId, bookingId, sessionId)
    const { closedAt, resolvedAs } = found(
      await this.refusal(actor, id).for('no key update'),
      'check-in',
    )
    if (closedAt && !resolvedAs)
      throw refused('alreadyClosed', 'This check-in has been dismissed or undone.')

    const placed = resolvedAs
      ? await this.bookingOf(actor, resolvedAs)
      : await this.bookings.rebook(actor, { bookingId, sessionId, at: +at }, actor)
    const visit = { bookingId: placed.id, sessionId }
    const result = found(
      await this.checkIns.record(actor, [
        { ...visit, id: resolvedAs ?? randomUUID(), kind: 'checkIn', at: +at },
      ]),
      'check-in',
    )
    const { version, code = 'invalid', message = '' } = result
    if (version === undefined) throw refused(code, message)
    if (!resolvedAs) await this.close(actor, id, result.id)
    return { ...result, ...visit, version }
  }

  async dismiss(actor: Actor, id: string): Promise<void> {
    const { closedAt } = found(await this.refusal(actor, id).for('no key update'), 'check-in')
    if (!closedAt) await this.close(actor, id)
  }

  private refusal({ businessId }: Actor, id: string) {
    return this.db.orm
      .select()
      .from(checkInEvents)
      .where(
        and(
          owned(checkInEvents, businessId, id),
          eq(checkInEvents.kind, 'checkIn'),
          eq(checkInEvents.outcome, 'refused'),
        ),
      )
  }

  private async bookingOf({ businessId }: Actor, eventId: string) {
    const [booking] = await this.db.orm
      .select({ id: bookings.id })
      .from(checkInEvents)
      .innerJoin(bookings, eq(bookings.id, checkInEvents.bookingId))
      .where(
        and(
          owned(checkInEvents, businessId, eventId),
          arrayContains(bookings.checkInIds, [eventId]),
        ),
      )
    if (!booking) throw refused('alreadyClosed', 'This check-in was resolved, and then undone.')
    return booking
  }

  private close({ businessId }: Actor, id: string, resolvedAs?: string) {
    return this.db.orm
      .update(checkInEvents)
      .set({ closedAt: this.clock.date(), resolvedAs })
      .where(owned(checkInEvents, businessId, id))
  }
}
