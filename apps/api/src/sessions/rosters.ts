import { amountOwed, refusalWords, type RosterRow, type SessionDetail } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { ApiError, forbidden, found } from '../core/errors'
import { local } from '../core/zones'
import { Database } from '../database/database'
import type { Actor } from '../http/handle'
import {
  inBusiness,
  overlappingSpan,
  scopeValues,
  spanValues,
  todayAndTomorrow,
  withinScope,
} from './session-filters'
import { summaryFields, toSummary } from './session-summaries'
import { sessions } from './sessions.tables'

type StoredRow = Omit<RosterRow, 'toPayMinor'> & Parameters<typeof amountOwed>[0]

/** A subquery of the session's own statement, so that the roster and its version are one snapshot. */
const roster = sql<StoredRow[]>`(
  select coalesce(json_agg(person order by person.sort_name, person."bookingId"), '[]') from (
    select b.id as "bookingId", b.customer_id as "customerId", c.name, b.status,
      c.search_text as sort_name, c.notes as note,
      b.check_in_at as "checkInAt", b.check_in_ids as "checkInIds", b.paid_with as "paidWith",
      (select p.kind from products p where p.id = e.product_id) as "productKind",
      e.credits_left as "creditsLeft",
      b.price_minor as "priceMinor", b.paid_at as "paidAt",
      not exists (
        select from bookings earlier
        where earlier.customer_id = b.customer_id and earlier.status = 'checkedIn'
          and earlier.id <> b.id and earlier.check_in_at < coalesce(b.check_in_at, sessions.ends_at)
      ) as "firstVisit",
      array(
        select (select t.title from form_templates t where t.id = f.template_id)
        from form_requests f where f.customer_id = b.customer_id and f.status = 'sent' order by 1
      ) as "unsignedForms"
    from bookings b
      join customers c on c.id = b.customer_id
      left join entitlements e on e.id = b.entitlement_id
    where b.session_id = sessions.id
  ) person
)`

const prepareRosters = (db: Database, name: string, condition: SQL | undefined) =>
  db.orm
    .select({ ...summaryFields, roster, allowed: withinScope })
    .from(sessions)
    .where(and(inBusiness, condition))
    .orderBy(sessions.startsAt, sessions.id)
    .prepare(name)

type Row = Awaited<ReturnType<ReturnType<typeof prepareRosters>['execute']>>[number]

// Copying these objects by spread costs more than the rest of the reply.
const toDetail = (row: Row, zone: string): SessionDetail =>
  Object.assign({}, toSummary(row, zone), {
    roster: row.roster.map((person) =>
      Object.assign(person, {
        toPayMinor: amountOwed(person),
        checkInAt: person.checkInAt && local(Date.parse(person.checkInAt), zone),
      }),
    ),
  })

@Injectable()
export class Rosters {
  private readonly one
  private readonly named
  private readonly inSpan
  private readonly ofBooking

  constructor(
    db: Database,
    private readonly clock: Clock,
  ) {
    const id = sql.placeholder('id')
    this.one = prepareRosters(db, 'roster', eq(sessions.id, id))
    this.named = prepareRosters(
      db,
      'rosters_named',
      and(sql`sessions.id = any(${sql.placeholder('ids')}::uuid[])`, withinScope),
    )
    this.inSpan = prepareRosters(db, 'rosters_in_span', and(overlappingSpan, withinScope))
    this.ofBooking = prepareRosters(
      db,
      'roster_of_booking',
      sql`sessions.id = (select session_id from bookings where bookings.id = ${id})`,
    )
  }

  async get(actor: Actor, id: string): Promise<SessionDetail> {
    const row = found(await this.one.execute({ ...scopeValues(actor), id }), 'session')
    if (!row.allowed) throw forbidden('You can open only the sessions you are assigned to.')
    return toDetail(row, actor.timeZone)
  }

  /** Without ids, today's and tomorrow's. */
  async list(actor: Actor, ids?: string[]): Promise<SessionDetail[]> {
    const span = todayAndTomorrow(this.clock.now(), actor.timeZone)
    const rows = await (ids
      ? this.named.execute({ ...scopeValues(actor), ids })
      : this.inSpan.execute({ ...scopeValues(actor), ...spanValues(span) }))
    return rows.map((row) => toDetail(row, actor.timeZone))
  }

  async lookUp(actor: Actor, id: string) {
    const row = found(await this.ofBooking.execute({ ...scopeValues(actor), id }), 'booking')
    if (!row.allowed) throw new ApiError(403, 'wrongSession', refusalWords.wrongSession.message)
    const session = toDetail(row, actor.timeZone)
    const person = found(
      session.roster.filter(({ bookingId }) => bookingId === id),
      'booking',
    )
    return { ...person, id, sessionId: session.id, session }
  }
}
