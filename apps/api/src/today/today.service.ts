import { addDays, type BusinessDay, type SessionSummary, type Today } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, sql } from 'drizzle-orm'
import { Clock } from '../core/clock'
import { daySpan, local, localDate } from '../core/zones'
import { Database } from '../database/database'
import { prepareRow } from '../database/prepare-row'
import type { Actor } from '../http/handle'
import {
  inBusiness,
  overlappingSpan,
  scopeValues,
  spanValues,
  todayAndTomorrow,
  withinScope,
} from '../sessions/session-filters'
import { selectSummaries, toSummary } from '../sessions/session-summaries'
import { sessions } from '../sessions/sessions.tables'
import { needQueries } from './need-queries'
import { needValues, toNeeds } from './needs'

const ours = sql`business_id = ${sql.placeholder('businessId')}`

const setup = sql<Today['setup']>`json_build_object(
  'hasActivity', exists (select from activities where ${ours}),
  'hasSession', exists (select from sessions where ${ours}),
  'hasCustomer', exists (select from customers where ${ours} and deleted_at is null),
  'hasStaff', exists (select from memberships where ${ours} and status = 'active' offset 1)
)`

function dayOf(date: string, zone: string, summaries: SessionSummary[]): BusinessDay {
  const { from, to } = daySpan(date, zone)
  const nextDate = addDays(date, 1)
  return {
    date,
    first: local(from, zone),
    last: local(+to - 1, zone),
    // Both are local text, so a session that ends at midnight belongs only to the day before.
    sessions: summaries.filter(({ start, end }) => start < nextDate && end > `${date}T00:00:01`),
  }
}

@Injectable()
export class TodayService {
  private readonly sessionsInSpan
  private readonly needsAndSetup

  constructor(
    db: Database,
    private readonly clock: Clock,
  ) {
    this.sessionsInSpan = selectSummaries(db)
      .where(and(inBusiness, overlappingSpan, withinScope))
      .orderBy(sessions.startsAt, sessions.id)
      .prepare('today_sessions')
    this.needsAndSetup = prepareRow(db, 'today_needs', { ...needQueries, setup })
  }

  async today(actor: Actor): Promise<Today> {
    const now = this.clock.now()
    const zone = actor.timeZone
    const date = localDate(now, zone)
    const scope = scopeValues(actor)
    const [rows, needs] = await Promise.all([
      this.sessionsInSpan.execute({ ...scope, ...spanValues(todayAndTomorrow(now, zone)) }),
      this.needsAndSetup({ ...scope, ...needValues(actor, now) }),
    ])
    const summaries = rows.map((row) => toSummary(row, zone))
    return {
      ...dayOf(date, zone, summaries),
      tomorrow: dayOf(addDays(date, 1), zone, summaries),
      needsYou: toNeeds(needs, zone, now),
      setup: needs.setup,
    }
  }
}
