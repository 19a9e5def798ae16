import { Injectable } from '@nestjs/common'
import { sql } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { Database } from '../database/database'
import { epochMs, prepareRow, rowsOf, unseen } from '../database/prepare-row'
import type { Actor } from '../http/handle'
import { inBusiness, scopeValues, withinScope } from '../sessions/session-filters'
import type {
  DoorBooking,
  DoorChanges,
  DoorEvent,
  DoorSession,
  DoorState,
  Entry,
} from './door-state'

const businessId = sql`${sql.placeholder('businessId')}::uuid`
const now = sql`${sql.placeholder('now')}::timestamptz`
const anyOf = (name: string) => sql`any(${unseen(name, 'uuid[]')})`
const records = (name: string) => sql`json_to_recordset(${sql.placeholder(name)}::text::json)`
const fromMs = (column: string) => sql.raw(`to_timestamp(${column} / 1000)`)

const eventsWhere = (column: string, name: string) => sql`
  select id, kind, booking_id as "bookingId", session_id as "sessionId", undoes, outcome, code,
    message, by_user_id as "byUserId", ${epochMs('at')} as at
  from check_in_events where business_id = ${businessId} and ${sql.raw(column)} = ${anyOf(name)}`

const state = {
  sessions: rowsOf<DoorSession>(sql`
    select id, version, status, starts_at as start, ends_at as end, capacity, booked,
      ${withinScope} as allowed
    from sessions where ${inBusiness} and id = ${anyOf('sessionIds')}`),
  bookings: rowsOf<DoorBooking>(sql`
    select b.id, b.session_id as "sessionId", b.status, b.check_in_ids as "checkInIds",
      ${epochMs('b.check_in_at')} as "checkInAt", b.check_in_by as "checkInBy",
      ${epochMs('b.cancelled_at')} as "cancelledAt",
      (select c.deleted_at is not null from customers c where c.id = b.customer_id) as "customerDeleted",
      b.status = 'noShow' and exists (
        select from bookings newer
        where newer.session_id = b.session_id and newer.customer_id = b.customer_id
          and newer.status in ('booked', 'checkedIn')
      ) as superseded,
      case when b.session_id <> all(${unseen('sessionIds', 'uuid[]')}) then (
        select json_build_object('activityName', a.name, 'startsAt', ${epochMs('s.starts_at')})
        from sessions s join activities a on a.id = s.activity_id where s.id = b.session_id
      ) end as "movedTo"
    from bookings b where b.business_id = ${businessId} and b.id = ${anyOf('bookingIds')}`),
  events: rowsOf<DoorEvent>(
    sql`${eventsWhere('booking_id', 'bookingIds')} union all ${eventsWhere('id', 'eventIds')}`,
  ),
}

const writes = {
  added: sql`
    insert into check_in_events (business_id, id, kind, booking_id, session_id, undoes, by_user_id,
      at, received_at, outcome, code, message, closed_at)
    select ${businessId}, id, kind, "bookingId", "sessionId", undoes, "byUserId",
      ${fromMs('at')}, ${now}, outcome, code, message,
      case when id = ${anyOf('closedIds')} then ${now} end
    from ${records('events')} as (id uuid, kind text, "bookingId" uuid, "sessionId" uuid,
      undoes uuid[], "byUserId" uuid, at float8, outcome text, code text, message text)`,
  closed: sql`
    update check_in_events set closed_at = ${now}
    where business_id = ${businessId} and id = ${anyOf('closedIds')} and closed_at is null`,
  arrived: sql`
    update bookings set status = changed.status, check_in_ids = changed."checkInIds",
      check_in_at = ${fromMs('changed."checkInAt"')}, check_in_by = changed."checkInBy"
    from ${records('bookings')} as changed (id uuid, status text, "checkInIds" uuid[],
      "checkInAt" float8, "checkInBy" uuid)
    where business_id = ${businessId} and bookings.id = ${anyOf('bookingIds')}
      and bookings.id = changed.id`,
}

/** The two statements of a batch of check-ins. Call both while its sessions are locked. */
@Injectable()
export class DoorStore {
  private readonly readState
  private readonly writeChanges

  constructor(
    db: Database,
    private readonly clock: Clock,
  ) {
    this.readState = prepareRow(db, 'door_read', state)
    this.writeChanges = db.orm
      .with(...Object.entries(writes).map(([name, write]) => db.orm.$with(name, {}).as(write)))
      .select({ done: sql`true` })
      .from(sql`(select) one`)
      .prepare('door_write')
  }

  read(actor: Actor, entries: Entry[]): Promise<DoorState> {
    return this.readState({
      ...scopeValues(actor),
      eventIds: entries.map(({ id }) => id),
      sessionIds: entries.map(({ sessionId }) => sessionId),
      bookingIds: entries.map(({ bookingId }) => bookingId),
    })
  }

  async write({ businessId }: Actor, { events, bookings, closedIds }: DoorChanges): Promise<void> {
    await this.writeChanges.execute({
      businessId,
      closedIds,
      now: this.clock.date().toISOString(),
      events: JSON.stringify(events),
      bookings: JSON.stringify(bookings),
      bookingIds: bookings.map(({ id }) => id),
    })
  }
}
