import { MINUTE, placesLeft, type SessionSummary } from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import { activities } from '../activities/activities.tables'
import { staffName } from '../auth/auth.tables'
import { found } from '../core/errors'
import { local } from '../core/zones'
import { Database } from '../database/database'
import type { Tenant } from '../http/handle'
import { locations } from '../locations/locations.tables'
import { blockedBy } from './blocked-by'
import { sessions } from './sessions.tables'

export const summaryFields = {
  id: sessions.id,
  businessId: sessions.businessId,
  version: sessions.version,
  activityId: sessions.activityId,
  activityName: activities.name,
  priceMinor: activities.priceMinor,
  locationId: sessions.locationId,
  locationName: locations.name,
  startsAt: sessions.startsAt,
  endsAt: sessions.endsAt,
  capacity: sessions.capacity,
  minimum: sessions.minimum,
  booked: sessions.booked,
  arrived: sessions.arrived,
  waiting: sessions.waiting,
  status: sessions.status,
  seriesId: sessions.seriesId,
  blockedBy,
  staff: sql<[id: string, name: string][] | null>`(
    select json_agg(json_build_array(users.id, ${staffName}) order by ${staffName})
    from session_staff s join users on users.id = s.user_id where s.session_id = sessions.id
  )`,
}

/** The one query behind every list of sessions. Add a `where`, and map rows with `toSummary`. */
export const selectSummaries = (db: Database) =>
  db.orm
    .select(summaryFields)
    .from(sessions)
    .innerJoin(activities, eq(activities.id, sessions.activityId))
    .innerJoin(locations, eq(locations.id, sessions.locationId))

type SummaryRow = Awaited<ReturnType<typeof selectSummaries>>[number]

export const toSummary = (
  { startsAt, endsAt, staff, ...row }: SummaryRow,
  zone: string,
): SessionSummary => ({
  ...row,
  start: local(startsAt, zone),
  end: local(endsAt, zone),
  durationMin: (+endsAt - +startsAt) / MINUTE,
  placesLeft: placesLeft(row),
  staffIds: staff?.map(([id]) => id) ?? [],
  staffNames: staff?.map(([, name]) => name) ?? [],
})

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
