import { MINUTE, placesLeft, type SessionSummary } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import { staffName } from '../auth/auth.tables'
import { found } from '../core/errors'
import { remembering } from '../core/remembering'
import { local } from '../core/zones'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { blockedBy } from './blocked-by'
import { activityName, activityPrice, locationName } from './session-fields'
import { sessions } from './sessions.tables'

/** Everything a summary is made from, as one line in the order that `Facts` names it. */
const facts = sql<string>`json_build_array(
  sessions.id, sessions.version, sessions.activity_id, ${activityName}, ${activityPrice},
  sessions.location_id, ${locationName}, sessions.starts_at, sessions.ends_at, sessions.capacity,
  sessions.minimum, sessions.booked, sessions.arrived, sessions.waiting, sessions.status,
  sessions.series_id, ${blockedBy},
  array(
    select array[users.id::text, ${staffName}]
    from session_staff s join users on users.id = s.user_id where s.session_id = sessions.id
  )
)::text`

type Facts = [
  id: string,
  version: number,
  activityId: string,
  activityName: string,
  priceMinor: number,
  locationId: string,
  locationName: string,
  startsAt: string,
  endsAt: string,
  capacity: number,
  minimum: number,
  booked: number,
  arrived: number,
  waiting: number,
  status: SessionSummary['status'],
  seriesId: string | null,
  blockedBy: SessionSummary['blockedBy'],
  staff: [id: string, name: string][],
]

export const summaryFields = { businessId: sessions.businessId, facts }

/** The one query behind every list of sessions. Add a `where`, and map rows with `toSummary`. */
export const selectSummaries = (db: Database) => db.orm.select(summaryFields).from(sessions)

/** A list in order of start as one text, which is far cheaper to receive than rows. */
export const summaryLines = (condition: SQL | undefined) => sql<string | null>`(
  select string_agg(${facts}, chr(10) order by sessions.starts_at, sessions.id)
  from sessions where ${condition}
)`

type SummaryRow = Awaited<ReturnType<typeof selectSummaries>>[number]

function summarise({ businessId, facts }: SummaryRow, zone: string): SessionSummary {
  // prettier-ignore
  const [
    id, version, activityId, activityName, priceMinor, locationId, locationName, startsAt, endsAt,
    capacity, minimum, booked, arrived, waiting, status, seriesId, blockedBy, staff,
  ] = JSON.parse(facts) as Facts
  const [start, end] = [Date.parse(startsAt), Date.parse(endsAt)]
  staff.sort((a, b) => a[1].localeCompare(b[1]))
  // prettier-ignore
  return Object.freeze({
    id, businessId, version, activityId, activityName, priceMinor, locationId, locationName,
    capacity, minimum, booked, arrived, waiting, status, seriesId, blockedBy,
    start: local(start, zone),
    end: local(end, zone),
    durationMin: (end - start) / MINUTE,
    placesLeft: placesLeft({ capacity, booked }),
    staffIds: staff.map(([userId]) => userId),
    staffNames: staff.map(([, name]) => name),
  })
}

// Most sessions are the same from one read to the next. The key is all that a summary is made
// from, freshly read, so a remembered one can't be stale.
const remembered = remembering<SessionSummary>(5000)

export const toSummary = (row: SummaryRow, zone: string) =>
  remembered(zone + row.facts, () => summarise(row, zone))

export const toSummaries = (lines: string | null, { businessId, timeZone }: Tenant) =>
  lines?.split('\n').map((facts) => toSummary({ businessId, facts }, timeZone)) ?? []

@Injectable()
export class SessionSummaries {
  constructor(private readonly db: Database) {}

  /** In order of start. */
  async where(
    { businessId, timeZone }: Tenant,
    condition: SQL | undefined,
  ): Promise<SessionSummary[]> {
    const rows = await selectSummaries(this.db)
      .where(and(eq(sessions.businessId, businessId), condition))
      .orderBy(sessions.startsAt, sessions.id)
    return rows.map((row) => toSummary(row, timeZone))
  }

  async get(tenant: Tenant, id: string): Promise<SessionSummary> {
    return found(await this.where(tenant, eq(sessions.id, id)), 'session')
  }
}
