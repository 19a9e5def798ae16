import { MINUTE, type sessionInput, type SessionSummary } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import type { z } from 'zod'
import { found } from '../core/errors'
import { instantIn } from '../core/zones'
import { Database } from '../database/database'
import type { Actor } from '../http/handle'
import { SessionSummaries } from '../sessions/session-summaries'
import { sessions, sessionStaff } from '../sessions/sessions.tables'

@Injectable()
export class ScheduleService {
  constructor(
    private readonly db: Database,
    private readonly summaries: SessionSummaries,
  ) {}

  async create(actor: Actor, input: z.output<typeof sessionInput>): Promise<SessionSummary> {
    const { businessId } = actor
    const startsAt = instantIn(input.start, actor.timeZone)
    const endsAt = new Date(+startsAt + input.durationMin * MINUTE)
    const { id } = found(
      await this.db.orm
        .insert(sessions)
        .values({ ...input, businessId, startsAt, endsAt })
        .returning(),
      'session',
    )
    for (const userId of new Set(input.staffIds))
      await this.db.orm.insert(sessionStaff).values({ businessId, sessionId: id, userId })
    return this.summaries.get(actor, id)
  }
}
