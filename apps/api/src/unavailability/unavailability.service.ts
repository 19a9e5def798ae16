import {
  can,
  plural,
  type Absence,
  type BookingsHit,
  type UnavailabilityEntry,
  type unavailabilityInput,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, gt, inArray, lt, sql, type SQL } from 'drizzle-orm'
import type { z } from 'zod'
import { staffName, users } from '../auth/auth.tables'
import { bookings } from '../bookings/bookings.tables'
import { Clock } from '../core/clock'
import { forbidden, found, invalid, refused } from '../core/errors'
import { instantIn, local } from '../core/zones'
import { CoverService } from '../cover/cover.service'
import { customers } from '../customers/customers.tables'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Actor } from '../http/handle'
import { locations } from '../locations/locations.tables'
import { activityName } from '../sessions/session-fields'
import { assignedTo, endingAfter } from '../sessions/session-filters'
import { checkReferences } from '../schedule/references'
import { lockTimetable } from '../schedule/timetable-lock'
import { SessionLocks } from '../sessions/session-locks'
import { sessions } from '../sessions/sessions.tables'
import { unavailability } from './unavailability.tables'

type NewEntry = z.output<typeof unavailabilityInput>

const MOST_BOOKINGS_LISTED = 200

function checkAllowed(actor: Actor, { kind, userId }: Pick<Absence, 'kind' | 'userId'>): void {
  if (kind === 'closure' && !can(actor.role, 'schedule'))
    throw forbidden('Only a manager can change closures.')
  if (kind === 'timeOff' && actor.scope === 'own' && userId !== actor.userId)
    throw forbidden('You can change only your own time off.')
}

function absenceFrom(actor: Actor, { kind, start, end, userId, locationId }: NewEntry): Absence {
  const absence = {
    kind,
    userId: kind === 'timeOff' ? (userId ?? actor.userId) : null,
    locationId: locationId ?? null,
    startsAt: instantIn(start, actor.timeZone),
    endsAt: instantIn(end, actor.timeZone),
  }
  checkAllowed(actor, absence)
  if (kind === 'closure' && userId) throw invalid('userId', 'A closure is for a location.')
  if (kind === 'timeOff' && locationId) throw invalid('locationId', 'Time off is for a person.')
  if (absence.endsAt <= absence.startsAt) throw invalid('end', 'The end must be after the start.')
  return absence
}

@Injectable()
export class UnavailabilityService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly locks: SessionLocks,
    private readonly cover: CoverService,
  ) {}

  list(actor: Actor): Promise<UnavailabilityEntry[]> {
    return this.where(actor, gt(unavailability.endsAt, this.clock.date()))
  }

  async add(actor: Actor, input: NewEntry): Promise<UnavailabilityEntry> {
    const { businessId } = actor
    const absence = absenceFrom(actor, input)
    await lockTimetable(this.db, businessId)
    await checkReferences(this.db, businessId, {
      locationId: absence.locationId ?? undefined,
      staffIds: absence.userId ? [absence.userId] : [],
    })
    const { all, toCome } = await this.holdSessionsUnder(businessId, absence)
    if (!input.confirm) await this.refuseOverBookings(actor, toCome)

    const saved = await this.db.orm
      .insert(unavailability)
      .values({ ...absence, businessId, reason: input.reason })
      .returning()
    if (absence.userId) await this.cover.open(actor, absence.userId, toCome, true)
    await this.locks.changed(businessId, all)
    return found(await this.where(actor, eq(unavailability.id, found(saved, 'entry').id)), 'entry')
  }

  async remove(actor: Actor, id: string): Promise<void> {
    const { businessId } = actor
    const thisEntry = owned(unavailability, businessId, id)
    await lockTimetable(this.db, businessId)
    const entry = found(await this.db.orm.select().from(unavailability).where(thisEntry), 'entry')
    checkAllowed(actor, entry)

    const { all } = await this.holdSessionsUnder(businessId, entry)
    await this.db.orm.delete(unavailability).where(thisEntry)
    await this.cover.closeNeedless(businessId, all)
    await this.locks.changed(businessId, all)
  }

  /** With these locked, a booking either is already there to be listed, or finds the entry. */
  private async holdSessionsUnder(businessId: string, absence: Absence) {
    const rows = await this.db.orm
      .select({ id: sessions.id, endsAt: sessions.endsAt, status: sessions.status })
      .from(sessions)
      .where(
        and(
          eq(sessions.businessId, businessId),
          endingAfter(absence.startsAt),
          lt(sessions.startsAt, absence.endsAt),
          absence.locationId ? eq(sessions.locationId, absence.locationId) : undefined,
          absence.userId ? assignedTo(absence.userId) : undefined,
        ),
      )
      .orderBy(sessions.startsAt)
    const all = rows.map(({ id }) => id)
    await this.locks.lock(businessId, all)
    const toCome = rows
      .filter(({ status, endsAt }) => status === 'scheduled' && +endsAt > this.clock.now())
      .map(({ id }) => id)
    return { all, toCome }
  }

  private async refuseOverBookings(actor: Actor, sessionIds: string[]): Promise<void> {
    const rows = await this.db.orm
      .select({
        bookingId: bookings.id,
        sessionId: sessions.id,
        customerName: customers.name,
        activityName,
        startsAt: sessions.startsAt,
        total: sql<number>`(count(*) over ())::int`,
      })
      .from(bookings)
      .innerJoin(sessions, eq(sessions.id, bookings.sessionId))
      .innerJoin(customers, eq(customers.id, bookings.customerId))
      .where(
        and(
          eq(bookings.businessId, actor.businessId),
          inArray(bookings.sessionId, sessionIds),
          inArray(bookings.status, ['booked', 'checkedIn']),
        ),
      )
      .orderBy(sessions.startsAt, sessions.id, customers.name)
      .limit(MOST_BOOKINGS_LISTED)
    const total = rows[0]?.total
    if (!total) return
    const hit: BookingsHit = {
      total,
      bookings: rows.map(({ startsAt, total: _, ...booking }) => ({
        ...booking,
        start: local(startsAt, actor.timeZone),
      })),
    }
    throw refused(
      'bookingsHit',
      `This overlaps ${plural(total, 'booking')}. Confirm to go ahead.`,
      hit,
    )
  }

  private async where(actor: Actor, condition: SQL): Promise<UnavailabilityEntry[]> {
    const rows = await this.db.orm
      .select({ entry: unavailability, userName: staffName, locationName: locations.name })
      .from(unavailability)
      .leftJoin(users, eq(users.id, unavailability.userId))
      .leftJoin(locations, eq(locations.id, unavailability.locationId))
      .where(and(eq(unavailability.businessId, actor.businessId), condition))
      .orderBy(unavailability.startsAt, unavailability.id)
    return rows.map(({ entry, ...names }) => {
      const isPrivate = actor.scope === 'own' && entry.userId && entry.userId !== actor.userId
      return {
        ...entry,
        ...names,
        start: local(entry.startsAt, actor.timeZone),
        end: local(entry.endsAt, actor.timeZone),
        reason: isPrivate ? null : entry.reason,
      }
    })
  }
}
