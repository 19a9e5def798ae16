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
import { summaryLines, toSummaries } from '../sessions/session-summaries'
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
  private readonly read

  constructor(
    db: Database,
    private readonly clock: Clock,
  ) {
    this.read = prepareRow(db, 'today', {
      ...needQueries,
      setup,
      sessions: summaryLines(and(inBusiness, overlappingSpan, withinScope)),
    })
  }

  async today(actor: Actor): Promise<Today> {
    const now = this.clock.now()
    const zone = actor.timeZone
    const date = localDate(now, zone)
    const row = await this.read({
      ...scopeValues(actor),
      ...spanValues(todayAndTomorrow(now, zone)),
      ...needValues(actor, now),
    })
    const summaries = toSummaries(row.sessions, actor)
    return {
      ...dayOf(date, zone, summaries),
      tomorrow: dayOf(addDays(date, 1), zone, summaries),
      needsYou: toNeeds(row, zone, now),
      setup: row.setup,
    }
  }
}
