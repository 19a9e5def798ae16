import { whyIneligible, type CoverRequest } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, gt, inArray, not, or, sql, type SQL } from 'drizzle-orm'
import { staffName, users } from '../auth/auth.tables'
import { Clock } from '../core/clock'
import { forbidden, found, refused } from '../core/errors'
import { Events } from '../core/events'
import { local } from '../core/zones'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Actor } from '../http/handle'
import { activityName, locationName } from '../sessions/session-fields'
import { assignedTo } from '../sessions/session-filters'
import { checkReferences } from '../schedule/references'
import { lockTimetable } from '../schedule/timetable-lock'
import { SessionLocks } from '../sessions/session-locks'
import { SessionSummaries } from '../sessions/session-summaries'
import { sessions, sessionStaff } from '../sessions/sessions.tables'
import { conflictsOf, isOff } from './conflicts'
import { coverRequests } from './cover.tables'

const isOpen = eq(coverRequests.status, 'open')
const fromUser = sql`cover_requests.from_user_id`

@Injectable()
export class CoverService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly locks: SessionLocks,
    private readonly summaries: SessionSummaries,
  ) {}

  list(actor: Actor): Promise<CoverRequest[]> {
    return this.where(actor, and(isOpen, gt(sessions.endsAt, this.clock.date())))
  }

  /** Asking again gives the request that is already open. */
  async ask(actor: Actor, sessionId: string, userId = actor.userId): Promise<CoverRequest> {
    await lockTimetable(this.db, actor.businessId)
    const session = await this.summaries.get(actor, sessionId)
    const isAssigned = session.staffIds.includes(userId)
    if (actor.scope === 'own' && (userId !== actor.userId || !isAssigned))
      throw forbidden('You can ask for cover only on your own sessions.')
    if (!isAssigned) throw refused('notAssigned', 'That person isn’t on this session.')
    if (session.status === 'cancelled')
      throw refused('sessionCancelled', 'This session was cancelled.')
    this.refuseEnded(session)

    await this.open(actor, userId, [sessionId])
    const asked = and(
      isOpen,
      eq(coverRequests.sessionId, sessionId),
      eq(coverRequests.fromUserId, userId),
    )
    return found(await this.where(actor, asked), 'cover request')
  }

  async withdraw(actor: Actor, id: string): Promise<CoverRequest> {
    const request = await this.hold(actor, id)
    if (actor.scope === 'own' && request.fromUserId !== actor.userId)
      throw forbidden('You can withdraw only your own requests.')
    this.refuseClosed(request)
    return this.close(actor, id, { status: 'withdrawn' })
  }

  async accept(actor: Actor, id: string): Promise<CoverRequest> {
    const { businessId, userId: toUserId } = actor
    const request = await this.hold(actor, id)
    const { sessionId, fromUserId, whyNot } = request
    this.refuseClosed(request)
    this.refuseEnded(request)
    if (whyNot) throw refused('notEligible', whyNot)
    // They may have been removed while this call waited its turn.
    await checkReferences(this.db, businessId, { staffIds: [toUserId] })

    await this.locks.lock(businessId, [sessionId])
    await this.db.orm
      .update(sessionStaff)
      .set({ userId: toUserId })
      .where(
        and(
          eq(sessionStaff.businessId, businessId),
          eq(sessionStaff.sessionId, sessionId),
          eq(sessionStaff.userId, fromUserId),
        ),
      )
    await this.locks.changed(businessId, [sessionId])
    await this.events.emit('coverAccepted', { businessId, sessionId, fromUserId, toUserId })
    return this.close(actor, id, { status: 'accepted', toUserId })
  }

  /** Opens a request on each session that has none from this person. Lock the timetable first. */
  async open(actor: Actor, fromUserId: string, sessionIds: string[], forTimeOff = false) {
    if (sessionIds.length === 0) return
    const { businessId } = actor
    const request = { businessId, fromUserId, forTimeOff, createdAt: this.clock.date() }
    const opened = await this.db.orm
      .insert(coverRequests)
      .values(sessionIds.map((sessionId) => ({ ...request, sessionId })))
      .onConflictDoNothing()
      .returning({ id: coverRequests.id })
    const coverRequestIds = opened.map(({ id }) => id)
    await this.events.emit('coverAsked', { businessId, coverRequestIds, byUserId: actor.userId })
  }

  /** Withdraws requests whose session was cancelled or reassigned, or whose time off has gone. */
  async closeNeedless(businessId: string, sessionIds: string[]): Promise<void> {
    await this.db.orm
      .update(coverRequests)
      .set({ status: 'withdrawn' })
      .from(sessions)
      .where(
        and(
          isOpen,
          eq(coverRequests.businessId, businessId),
          inArray(coverRequests.sessionId, sessionIds),
          eq(sessions.id, coverRequests.sessionId),
          or(
            eq(sessions.status, 'cancelled'),
            not(assignedTo(fromUser)),
            and(eq(coverRequests.forTimeOff, true), not(isOff(fromUser))),
          ),
        ),
      )
  }

  private async hold(actor: Actor, id: string): Promise<CoverRequest> {
    await lockTimetable(this.db, actor.businessId)
    return this.get(actor, id)
  }

  private async close(
    actor: Actor,
    id: string,
    outcome: Partial<typeof coverRequests.$inferInsert>,
  ) {
    await this.db.orm
      .update(coverRequests)
      .set(outcome)
      .where(owned(coverRequests, actor.businessId, id))
    return this.get(actor, id)
  }

  private refuseClosed({ status }: CoverRequest): void {
    if (status === 'accepted') throw refused('alreadyCovered', 'This session is already covered.')
    if (status === 'withdrawn') throw refused('withdrawn', 'This request was withdrawn.')
  }

  private refuseEnded({ end }: { end: string }): void {
    if (Date.parse(end) <= this.clock.now()) throw refused('ended', 'This session has ended.')
  }

  private async get(actor: Actor, id: string): Promise<CoverRequest> {
    return found(await this.where(actor, eq(coverRequests.id, id)), 'cover request')
  }

  private async where(actor: Actor, condition: SQL | undefined): Promise<CoverRequest[]> {
    const rows = await this.db.orm
      .select({
        request: coverRequests,
        activityName,
        locationName,
        fromName: staffName,
        startsAt: sessions.startsAt,
        endsAt: sessions.endsAt,
        conflicts: conflictsOf(actor.userId),
      })
      .from(coverRequests)
      .innerJoin(sessions, eq(sessions.id, coverRequests.sessionId))
      .innerJoin(users, eq(users.id, coverRequests.fromUserId))
      .where(and(eq(coverRequests.businessId, actor.businessId), condition))
      .orderBy(sessions.startsAt, coverRequests.id)
    return rows.map(({ request, startsAt, endsAt, conflicts, ...names }) => ({
      ...request,
      ...names,
      start: local(startsAt, actor.timeZone),
      end: local(endsAt, actor.timeZone),
      whyNot: whyIneligible(conflicts) ?? null,
    }))
  }
}
