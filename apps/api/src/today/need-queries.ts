import type { SessionSummary } from '@business-day/shared'
import { or, sql, type SQL } from 'drizzle-orm'
import { isOpenRefusal } from '../check-ins/check-ins.tables'
import { conflictsOf } from '../cover/conflicts'
import { epochMs, rowsOf } from '../database/prepare-row'
import { blockedBy } from '../sessions/blocked-by'
import { activityName } from '../sessions/session-fields'
import { inBusiness, withinScope } from '../sessions/session-filters'

export const ITEMS_SHOWN = 10

const businessId = sql.placeholder('businessId')
const now = sql`${sql.placeholder('now')}::timestamptz`
const userId = sql`${sql.placeholder('userId')}::uuid`
const may = (name: string) => sql`${sql.placeholder(name)}::boolean`
const firstFew = sql.raw(`limit ${ITEMS_SHOWN}`)

export interface NeedySession extends Pick<
  SessionSummary,
  'id' | 'status' | 'capacity' | 'minimum' | 'booked' | 'waiting'
> {
  activityName: string
  startsAt: number
}

const sessionsWhere = (condition: SQL) =>
  rowsOf<NeedySession>(sql`
    select id, status, capacity, minimum, booked, waiting, ${epochMs('starts_at')} as "startsAt",
      ${activityName} as "activityName"
    from sessions where ${inBusiness} and status = 'scheduled' and ${condition}
    order by starts_at, id`)

/** One of the first few, carrying how many there are in all. */
export interface Counted {
  id: string
  subject: string | null
  total: number
}

/** Each is skipped by the database when the role may not act on it. */
export const needQueries = {
  refusedCheckIn: rowsOf<Counted>(sql`
    select e.id, e.total, (
      select c.name from bookings b join customers c on c.id = b.customer_id
      where b.business_id = ${businessId} and b.id = e.booking_id
    ) as subject
    from (
      select id, booking_id, count(*) over () as total from check_in_events
      where ${may('mayBook')} and business_id = ${businessId} and ${isOpenRefusal}
      order by at desc, id ${firstFew}
    ) e`),
  cover: sessionsWhere(sql`ends_at > ${now}
    and id in (select session_id from cover_requests where business_id = ${businessId} and status = 'open')
    and (${may('maySchedule')} or not ${or(...Object.values(conflictsOf(userId)))})`),
  short: sessionsWhere(sql`starts_at > ${now} and starts_at <= ${sql.placeholder('noticeEnds')}
    and booked < minimum and ${withinScope}`),
  waiting: sessionsWhere(sql`${may('mayBook')} and waiting > 0 and ends_at > ${now}
    and booked < capacity and ${blockedBy} is null`),
  form: rowsOf<Counted & { title: string }>(sql`
    select f.customer_id as id, f.total,
      (select name from customers where id = f.customer_id) as subject,
      (select title from form_templates where id = f.template_id) as title
    from (
      select customer_id, template_id, count(*) over () as total from form_requests
      where ${may('mayBook')} and business_id = ${businessId} and status = 'sent'
      order by sent_at, id ${firstFew}
    ) f`),
  issue: rowsOf<Counted>(sql`
    select id, title as subject, count(*) over () as total from issues
    where business_id = ${businessId} and status in ('open', 'inProgress')
      and (${may('mayFixAnyIssue')} or reported_by = ${userId})
    order by status = 'open' desc, created_at, id ${firstFew}`),
}
