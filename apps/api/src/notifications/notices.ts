import { can, whyIneligible } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, inArray, ne, sql } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { Events } from '../core/events'
import { conflictsOf } from '../cover/conflicts'
import { coverRequests } from '../cover/cover.tables'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import { paymentRequests } from '../payments/payments.tables'
import { sessions } from '../sessions/sessions.tables'
import { memberships } from '../staff/staff.tables'
import { notifications } from './notifications.tables'

type Notice = Omit<typeof notifications.$inferInsert, 'businessId' | 'createdAt'>

/** Long time off opens hundreds of requests. Whoever can take none of the first few isn't told. */
const MOST_REQUESTS_WEIGHED = 20

/** Decides who is told of what. Nobody is told of their own action. */
@Injectable()
export class Notices {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    events: Events,
  ) {
    events.on('staffAssigned', ({ businessId, sessionId, userIds, byUserId }) =>
      this.send(
        businessId,
        userIds
          .filter((userId) => userId !== byUserId)
          .map((userId) => ({ kind: 'assigned', userId, sessionId })),
      ),
    )
    events.on('coverAccepted', ({ businessId, sessionId, fromUserId, toUserId }) =>
      this.send(businessId, [
        { kind: 'coverAccepted', userId: fromUserId, sessionId, colleagueId: toUserId },
      ]),
    )
    events.on('coverAsked', ({ businessId, coverRequestIds, byUserId }) =>
      this.coverAsked(businessId, coverRequestIds.slice(0, MOST_REQUESTS_WEIGHED), byUserId),
    )
    events.on('paymentSettled', ({ businessId, paymentRequestId }) =>
      this.paymentSettled(businessId, paymentRequestId),
    )
  }

  /** One each: to managers, and to everyone else about the first session they could take. */
  private async coverAsked(businessId: string, ids: string[], byUserId: string): Promise<void> {
    const offers = await this.db.orm
      .select({
        userId: memberships.userId,
        role: memberships.role,
        sessionId: sessions.id,
        colleagueId: coverRequests.fromUserId,
        conflicts: conflictsOf(sql`memberships.user_id`),
      })
      .from(coverRequests)
      .innerJoin(sessions, eq(sessions.id, coverRequests.sessionId))
      .innerJoin(memberships, eq(memberships.businessId, coverRequests.businessId))
      .where(
        and(
          eq(coverRequests.businessId, businessId),
          inArray(coverRequests.id, ids),
          eq(memberships.status, 'active'),
          ne(memberships.userId, byUserId),
          ne(memberships.userId, coverRequests.fromUserId),
        ),
      )
      .orderBy(sessions.startsAt)
    const first = new Map<string, Notice>()
    for (const { role, conflicts, ...offer } of offers) {
      if (!first.has(offer.userId) && (can(role, 'schedule') || !whyIneligible(conflicts)))
        first.set(offer.userId, { kind: 'coverAsked', ...offer })
    }
    await this.send(businessId, [...first.values()])
  }

  private async paymentSettled(businessId: string, paymentRequestId: string): Promise<void> {
    const [request] = await this.db.orm
      .select({ status: paymentRequests.status, userId: paymentRequests.createdBy })
      .from(paymentRequests)
      .where(owned(paymentRequests, businessId, paymentRequestId))
    if (request?.status === 'paid' && request.userId)
      await this.send(businessId, [{ kind: 'paid', userId: request.userId, paymentRequestId }])
  }

  private async send(businessId: string, notices: Notice[]): Promise<void> {
    if (notices.length === 0) return
    const createdAt = this.clock.date()
    await this.db.orm
      .insert(notifications)
      .values(notices.map((notice) => ({ ...notice, businessId, createdAt })))
  }
}
