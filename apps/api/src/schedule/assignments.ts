import { Injectable } from '@nestjs/common'
import { and, eq, inArray } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { Events } from '../core/events'
import { CoverService } from '../cover/cover.service'
import { Database } from '../database/database'
import type { Actor } from '../http/handle'
import { SessionLocks } from '../sessions/session-locks'
import { sessions, sessionStaff } from '../sessions/sessions.tables'
import { assignedTo, endingAfter } from '../sessions/session-filters'
import type { Plan } from './plan-review'
import { lockTimetable } from './timetable-lock'

/** Who runs which session. */
@Injectable()
export class Assignments {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly locks: SessionLocks,
    private readonly cover: CoverService,
  ) {
    events.on('staffRemoved', ({ businessId, userId }) => this.dropFuture(businessId, userId))
  }

  /** Makes each session's staff what its plan says, and tells those who are new to one. */
  async save({ businessId, userId: byUserId }: Actor, plans: Plan[]): Promise<void> {
    const ids = plans.map(({ id }) => id)
    await this.db.orm.delete(sessionStaff).where(this.onSessions(businessId, ids))
    const rows = plans.flatMap(({ id, staffIds }) =>
      staffIds.map((userId) => ({ businessId, sessionId: id, userId })),
    )
    if (rows.length > 0) await this.db.orm.insert(sessionStaff).values(rows)

    const told = new Set<string>()
    for (const { id: sessionId, staffIds, was } of plans) {
      const userIds = staffIds.filter((id) => !was?.staffIds.includes(id) && !told.has(id))
      if (userIds.length === 0) continue
      for (const userId of userIds) told.add(userId)
      await this.events.emit('staffAssigned', { businessId, sessionId, userIds, byUserId })
    }
  }

  private async dropFuture(businessId: string, userId: string): Promise<void> {
    await lockTimetable(this.db, businessId)
    const rows = await this.db.orm
      .select({ id: sessions.id })
      .from(sessions)
      .where(
        and(
          eq(sessions.businessId, businessId),
          endingAfter(this.clock.date()),
          assignedTo(userId),
        ),
      )
    const ids = rows.map(({ id }) => id)
    await this.locks.lock(businessId, ids)
    await this.db.orm
      .delete(sessionStaff)
      .where(and(this.onSessions(businessId, ids), eq(sessionStaff.userId, userId)))
    await this.cover.closeNeedless(businessId, ids)
    await this.locks.changed(businessId, ids)
  }

  private onSessions(businessId: string, ids: string[]) {
    return and(eq(sessionStaff.businessId, businessId), inArray(sessionStaff.sessionId, ids))
  }
}
