import { amountOwed, type Visit } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, asc, desc, eq, gt, inArray, lte, sql, type SQL } from 'drizzle-orm'
import { bookings } from '../bookings/bookings.tables'
import { Clock } from '../core/clock'
import { local } from '../core/zones'
import { Database } from '../database/database'
import { pageOf } from '../database/paging'
import type { Tenant } from '../http/handle'
import { activityName, locationName } from '../sessions/session-fields'
import { sessions } from '../sessions/sessions.tables'

const PAGE = 10
const MOST_UPCOMING = 500

const theirs = (businessId: string, customerId: string) =>
  and(eq(bookings.businessId, businessId), eq(bookings.customerId, customerId))

/** A customer's bookings, as their history shows them. */
@Injectable()
export class Visits {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  upcoming(tenant: Tenant, customerId: string): Promise<Visit[]> {
    const live = and(
      theirs(tenant.businessId, customerId),
      gt(sessions.endsAt, this.clock.date()),
      inArray(bookings.status, ['booked', 'checkedIn']),
    )
    return this.where(tenant, live, asc, MOST_UPCOMING)
  }

  async past(tenant: Tenant, customerId: string, cursor?: string) {
    const earlier = sql`(sessions.starts_at, bookings.id) < (
      select s.starts_at, b.id from bookings b join sessions s on s.id = b.session_id
      where b.business_id = ${tenant.businessId} and b.id = ${cursor}
    )`
    const ended = and(
      theirs(tenant.businessId, customerId),
      lte(sessions.endsAt, this.clock.date()),
      cursor ? earlier : undefined,
    )
    return pageOf(await this.where(tenant, ended, desc, PAGE + 1), PAGE, (row) => row.bookingId)
  }

  count({ businessId }: Tenant, customerId: string): Promise<number> {
    return this.db.orm.$count(
      bookings,
      and(theirs(businessId, customerId), eq(bookings.status, 'checkedIn')),
    )
  }

  private async where(
    { timeZone }: Tenant,
    condition: SQL | undefined,
    order: typeof asc,
    most: number,
  ): Promise<Visit[]> {
    const rows = await this.db.orm
      .select({
        bookingId: bookings.id,
        sessionId: bookings.sessionId,
        status: bookings.status,
        paidWith: bookings.paidWith,
        priceMinor: bookings.priceMinor,
        paidAt: bookings.paidAt,
        activityName,
        locationName,
        startsAt: sessions.startsAt,
      })
      .from(bookings)
      .innerJoin(sessions, eq(sessions.id, bookings.sessionId))
      .where(condition)
      .orderBy(order(sessions.startsAt), order(bookings.id))
      .limit(most)
    return rows.map((row) => ({
      ...row,
      start: local(row.startsAt, timeZone),
      toPayMinor: amountOwed(row),
    }))
  }
}
