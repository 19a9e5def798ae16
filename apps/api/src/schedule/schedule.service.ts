import { randomUUID } from 'node:crypto'
import { addDays, daysBetween, type SessionSummary } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, gt, gte, inArray, lt, or } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { found, invalid, refused } from '../core/errors'
import { Events } from '../core/events'
import { daySpan, localDate } from '../core/zones'
import { CoverService } from '../cover/cover.service'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import type { Actor } from '../http/handle'
import { SessionLocks } from '../sessions/session-locks'
import { SessionSummaries } from '../sessions/session-summaries'
import { sessions } from '../sessions/sessions.tables'
import { assignedTo } from '../sessions/session-filters'
import { Assignments } from './assignments'
import { PlanReview, type Plan } from './plan-review'
import { planChange, planNew, type Changes, type NewSession } from './plans'
import { checkReferences } from './references'
import { lockTimetable } from './timetable-lock'

const MOST_DAYS_LISTED = 62

const columnsOf = ({ id, was, staffIds, ...columns }: Plan) => columns

const isRescheduled = ({ was, startsAt, endsAt, locationId }: Plan) =>
  was &&
  (Date.parse(was.start) !== +startsAt ||
    Date.parse(was.end) !== +endsAt ||
    was.locationId !== locationId)

@Injectable()
export class ScheduleService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly locks: SessionLocks,
    private readonly summaries: SessionSummaries,
    private readonly review: PlanReview,
    private readonly assignments: Assignments,
    private readonly cover: CoverService,
  ) {}

  list(
    actor: Actor,
    query: { from?: string; to?: string; staffId?: string },
  ): Promise<SessionSummary[]> {
    const first = query.from ?? localDate(this.clock.now(), actor.timeZone)
    const days = daysBetween(first, query.to ?? addDays(first, 6)) + 1
    if (days < 1 || days > MOST_DAYS_LISTED)
      throw invalid('to', `Choose a date from ${first} to ${addDays(first, MOST_DAYS_LISTED - 1)}.`)
    const { from, to } = daySpan(first, actor.timeZone, days)
    return this.summaries.where(
      actor,
      and(
        gte(sessions.startsAt, from),
        lt(sessions.startsAt, to),
        query.staffId ? assignedTo(query.staffId) : undefined,
        actor.scope === 'own' ? assignedTo(actor.userId) : undefined,
      ),
    )
  }

  async create(actor: Actor, input: NewSession): Promise<SessionSummary> {
    const { businessId } = actor
    const weeks = planNew(input, actor.timeZone)
    await lockTimetable(this.db, businessId)
    await checkReferences(this.db, businessId, input)
    const plans = await this.review.settle(actor, weeks, input.warn)

    const seriesId = plans.length > 1 ? randomUUID() : null
    await this.db.orm
      .insert(sessions)
      .values(plans.map((plan) => ({ ...columnsOf(plan), id: plan.id, businessId, seriesId })))
    await this.assignments.save(actor, plans)
    return this.summaries.get(actor, found(plans, 'session').id)
  }

  async update(actor: Actor, id: string, changes: Changes): Promise<SessionSummary> {
    const { businessId } = actor
    const { session, affected } = await this.hold(actor, id, changes.following)
    if (session.status === 'cancelled')
      throw refused('sessionCancelled', 'This session was cancelled, so it can’t be changed.')
    // What the session has already may stay, even if it has been archived since.
    await checkReferences(this.db, businessId, {
      activityId: changes.activityId === session.activityId ? undefined : changes.activityId,
      locationId: changes.locationId === session.locationId ? undefined : changes.locationId,
      staffIds: changes.staffIds?.filter(
        (userId) => changes.following || !session.staffIds.includes(userId),
      ),
    })
    const plans = await this.review.settle(
      actor,
      affected.map((was) => planChange(was, session, changes, actor.timeZone)),
      changes.warn,
    )

    for (const plan of plans)
      await this.db.orm
        .update(sessions)
        .set(columnsOf(plan))
        .where(owned(sessions, businessId, plan.id))
    await this.assignments.save(actor, plans)
    await this.release(businessId, affected)
    for (const plan of plans.filter(isRescheduled))
      await this.events.emit('sessionRescheduled', { businessId, sessionId: plan.id })
    return this.summaries.get(actor, id)
  }

  async cancel(actor: Actor, id: string, following?: boolean): Promise<SessionSummary> {
    const { businessId } = actor
    const { affected } = await this.hold(actor, id, following)
    if (affected.some(({ end, booked }) => booked > 0 && Date.parse(end) <= this.clock.now()))
      throw refused('ended', 'This session has ended, so it can’t be cancelled.')

    for (const { id: sessionId } of affected) {
      await this.db.orm
        .update(sessions)
        .set({ status: 'cancelled' })
        .where(owned(sessions, businessId, sessionId))
      await this.events.emit('sessionCancelled', { businessId, sessionId })
    }
    await this.release(businessId, affected)
    return this.summaries.get(actor, id)
  }

  /** Locks a session and, if asked, the later weeks of its repeat that are still to come. */
  private async hold(actor: Actor, id: string, following?: boolean) {
    await lockTimetable(this.db, actor.businessId)
    const { seriesId, start } = await this.summaries.get(actor, id)
    const later =
      following && seriesId
        ? and(
            eq(sessions.seriesId, seriesId),
            gt(sessions.startsAt, new Date(start)),
            gt(sessions.startsAt, this.clock.date()),
          )
        : undefined
    const rows = await this.db.orm
      .select({ id: sessions.id })
      .from(sessions)
      .where(and(eq(sessions.businessId, actor.businessId), or(eq(sessions.id, id), later)))
    const ids = rows.map((row) => row.id)
    await this.locks.lock(actor.businessId, ids)
    const held = await this.summaries.where(actor, inArray(sessions.id, ids))
    return {
      session: found(held, 'session'),
      affected: held.filter(({ status }) => status === 'scheduled'),
    }
  }

  private async release(businessId: string, changed: SessionSummary[]): Promise<void> {
    const ids = changed.map(({ id }) => id)
    await this.cover.closeNeedless(businessId, ids)
    await this.locks.changed(businessId, ids)
  }
}
