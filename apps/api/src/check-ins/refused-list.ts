import {
  can,
  decideCheckIn,
  placesLeft,
  plural,
  refusalWords,
  type RefusedCheckIn,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm'
import { activities } from '../activities/activities.tables'
import { staffName, users } from '../auth/auth.tables'
import { bookings } from '../bookings/bookings.tables'
import { local } from '../core/zones'
import { customers } from '../customers/customers.tables'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Actor } from '../http/handle'
import { sessions } from '../sessions/sessions.tables'
import { checkInEvents, isOpenRefusal } from './check-ins.tables'

const MOST_LISTED = 200

const selectRefusals = (db: Database, businessId: string, condition: SQL | undefined) =>
  db.orm
    .select({
      event: checkInEvents,
      byName: staffName,
      booking: { sessionId: bookings.sessionId, status: bookings.status },
      customer: { name: customers.name, deletedAt: customers.deletedAt },
      session: sessions,
      activityName: activities.name,
      hasPlace: sql<boolean>`exists (
        select from bookings live
        where live.session_id = sessions.id and live.customer_id = bookings.customer_id
          and live.status in ('booked', 'checkedIn')
      )`,
    })
    .from(checkInEvents)
    .innerJoin(users, eq(users.id, checkInEvents.byUserId))
    .leftJoin(bookings, owned(bookings, businessId, checkInEvents.bookingId))
    .leftJoin(customers, eq(customers.id, bookings.customerId))
    .leftJoin(sessions, owned(sessions, businessId, checkInEvents.sessionId))
    .leftJoin(activities, eq(activities.id, sessions.activityId))
    .where(and(eq(checkInEvents.businessId, businessId), condition))

type Row = Awaited<ReturnType<typeof selectRefusals>>[number]

function actionFor({ event, booking, customer, session, hasPlace }: Row): RefusedCheckIn['action'] {
  if (!booking || !session || customer?.deletedAt) return null
  const withAPlace = decideCheckIn(
    { ...session, start: session.startsAt.toISOString(), end: session.endsAt.toISOString() },
    { sessionId: session.id, status: 'booked' },
    +event.at,
  )
  if (withAPlace.outcome === 'refused') return null
  if (hasPlace) return 'checkIn'
  if (booking.status === 'cancelled' || booking.status === 'checkedIn') return 'bookAgain'
  return booking.sessionId === session.id ? 'checkIn' : 'moveBack'
}

function toRefusal(row: Row, zone: string): RefusedCheckIn {
  const { event, session, hasPlace } = row
  const code = event.code ?? 'invalid'
  const action = actionFor(row)
  const message = [event.message ?? refusalWords[code].message]
  if (action && session && !hasPlace) {
    const left = placesLeft(session)
    if (left > 0) message.push(`${plural(left, 'place is', 'places are')} left now.`)
    else message.push('A manager can raise the capacity, as the session is full.')
  }
  return {
    ...event,
    code,
    action,
    message: message.join(' '),
    name: row.customer?.name ?? null,
    activityName: row.activityName,
    sessionStart: local(session?.startsAt ?? null, zone),
    at: local(event.at, zone),
    byName: row.byName,
  }
}

@Injectable()
export class RefusedList {
  constructor(private readonly db: Database) {}

  async open({ businessId, role, timeZone }: Actor): Promise<RefusedCheckIn[]> {
    if (!can(role, 'book')) return []
    const rows = await selectRefusals(this.db, businessId, isOpenRefusal)
      .orderBy(desc(checkInEvents.at), checkInEvents.id)
      .limit(MOST_LISTED)
    return rows.map((row) => toRefusal(row, timeZone))
  }

  async closedAmong({ businessId }: Actor, ids: string[]): Promise<string[]> {
    if (ids.length === 0) return []
    const rows = await this.db.orm
      .select({ id: checkInEvents.id })
      .from(checkInEvents)
      .where(
        and(
          eq(checkInEvents.businessId, businessId),
          inArray(checkInEvents.id, ids),
          isNotNull(checkInEvents.closedAt),
        ),
      )
    return rows.map(({ id }) => id)
  }
}
