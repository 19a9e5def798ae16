import { addDays, scopeOf, type Week } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, gte, lt, or, sql } from 'drizzle-orm'
import { UsersService } from '../auth/users.service'
import { Clock } from '../core/clock'
import { daySpan, localDate } from '../core/zones'
import { Database } from '../database/database'
import { assignedTo } from '../sessions/session-filters'
import { selectSummaries, toSummary } from '../sessions/session-summaries'
import { sessions } from '../sessions/sessions.tables'

const DAYS = 7

@Injectable()
export class WeekService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
  ) {}

  /** Each business gives seven of its own days, and shows what the user's role there may see. */
  async week(userId: string): Promise<Week> {
    const { memberships } = await this.users.me(userId)
    const businesses = memberships.map(({ business, role }) => ({
      ...business,
      role,
      today: localDate(this.clock.now(), business.timeZone),
    }))
    if (businesses.length === 0) return { dates: [], businesses, sessions: [] }

    const wanted = businesses.map(({ id, role, today, timeZone }) => {
      const { from, to } = daySpan(today, timeZone, DAYS)
      return and(
        eq(sessions.businessId, id),
        gte(sessions.startsAt, from),
        lt(sessions.startsAt, to),
        scopeOf(role, 'viewSessions') === 'all' ? undefined : assignedTo(sql`${userId}`),
      )
    })
    const rows = await selectSummaries(this.db)
      .where(or(...wanted))
      .orderBy(sessions.startsAt, sessions.id)

    const byId = new Map(businesses.map((business) => [business.id, business]))
    const dates = businesses.flatMap(({ today }) =>
      Array.from({ length: DAYS }, (_, day) => addDays(today, day)),
    )
    return {
      dates: [...new Set(dates)].sort(),
      businesses,
      sessions: rows.flatMap((row) => {
        const business = byId.get(row.businessId)
        if (!business) return []
        const { name: businessName, brandColor, timeZone } = business
        return { ...toSummary(row, timeZone), businessName, brandColor, timeZone }
      }),
    }
  }
}
