import { can, DAY, formatDayAndClock, formatMoney, type Notification } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm'
import { activities } from '../activities/activities.tables'
import { staffName, users } from '../auth/auth.tables'
import { businesses } from '../businesses/businesses.tables'
import { Clock } from '../core/clock'
import { Housekeeping } from '../core/housekeeping'
import { local } from '../core/zones'
import { customers } from '../customers/customers.tables'
import { Database } from '../database/database'
import { paymentRequests } from '../payments/payments.tables'
import { sessions } from '../sessions/sessions.tables'
import { memberships } from '../staff/staff.tables'
import { notifications } from './notifications.tables'

const KEPT_MS = 7 * DAY
const MOST_LISTED = 20

const selectNotifications = (db: Database) =>
  db.orm
    .select({
      notice: notifications,
      role: memberships.role,
      timeZone: businesses.timeZone,
      currency: businesses.currency,
      activityName: activities.name,
      startsAt: sessions.startsAt,
      colleague: staffName,
      customer: customers.name,
      amountMinor: paymentRequests.amountMinor,
    })
    .from(notifications)
    .innerJoin(businesses, eq(businesses.id, notifications.businessId))
    .innerJoin(
      memberships,
      and(
        eq(memberships.businessId, notifications.businessId),
        eq(memberships.userId, notifications.userId),
        eq(memberships.status, 'active'),
      ),
    )
    .leftJoin(sessions, eq(sessions.id, notifications.sessionId))
    .leftJoin(activities, eq(activities.id, sessions.activityId))
    .leftJoin(users, eq(users.id, notifications.colleagueId))
    .leftJoin(paymentRequests, eq(paymentRequests.id, notifications.paymentRequestId))
    .leftJoin(customers, eq(customers.id, paymentRequests.customerId))

type Row = Awaited<ReturnType<typeof selectNotifications>>[number]

function wordsFor({ notice, colleague, startsAt, ...row }: Row) {
  const session =
    startsAt && `${row.activityName} on ${formatDayAndClock(local(startsAt, row.timeZone))}`
  switch (notice.kind) {
    case 'assigned':
      return { message: `You’re now on ${session}`, path: `/sessions/${notice.sessionId}` }
    case 'coverAsked':
      return { message: `${colleague} needs cover for ${session}`, path: '/cover' }
    case 'coverAccepted':
      return { message: `${colleague} is covering ${session}`, path: '/schedule' }
    case 'paid':
      return {
        message: `${row.customer} paid ${formatMoney(row.amountMinor ?? 0, row.currency)}`,
        path: `/payments/${notice.paymentRequestId}`,
      }
  }
}

/** Every open app reads this whenever anything changes, so the query is prepared. */
@Injectable()
export class NotificationsService {
  private readonly latest

  constructor(
    db: Database,
    private readonly clock: Clock,
    housekeeping: Housekeeping,
  ) {
    this.latest = selectNotifications(db)
      .where(
        and(
          eq(notifications.userId, sql.placeholder('userId')),
          gt(notifications.createdAt, sql.placeholder('since')),
        ),
      )
      .orderBy(desc(notifications.createdAt), notifications.id)
      .limit(MOST_LISTED)
      .prepare('latest_notifications')
    housekeeping.add(() =>
      db.orm.delete(notifications).where(lte(notifications.createdAt, clock.date(-KEPT_MS))),
    )
  }

  async list(userId: string): Promise<Notification[]> {
    const rows = await this.latest.execute({ userId, since: this.clock.date(-KEPT_MS) })
    return rows
      .filter(({ notice, role }) => notice.kind !== 'paid' || can(role, 'book'))
      .map((row) => ({ ...row.notice, ...wordsFor(row) }))
  }
}
