import {
  addDays,
  clockOf,
  dateOf,
  fields,
  formatDay,
  formatMoney,
  whyUnbookable,
  type SessionSummary,
} from '@business-day/shared'
import { Injectable } from '@nestjs/common'
import { and, eq, gt, gte, lt } from 'drizzle-orm'
import { activities } from '../activities/activities.tables'
import { Clock } from '../core/clock'
import { ApiError, found } from '../core/errors'
import { daySpan, localDate } from '../core/zones'
import { owned } from '../database/columns'
import { Database } from '../database/database'
import { Brands, timetablePath, type Brand } from '../links/brands'
import { placeOf, timeOf } from '../links/wording'
import { SessionSummaries } from '../sessions/session-summaries'
import { sessions } from '../sessions/sessions.tables'
import { deadLink, type PageResponse } from './page-errors'
import { timetableView, type Offer, type TimetableRow } from './views/public'

const WEEK = 7

const sessionPath = (brand: Brand, { id }: SessionSummary) => `${timetablePath(brand)}/${id}`

/** What anyone with the booking link may see. None of it is about a customer. */
@Injectable()
export class Timetable {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly brands: Brands,
    private readonly sessions: SessionSummaries,
  ) {}

  /** A link that is off looks the same as one that never was. */
  async open(slug: string, response: PageResponse): Promise<Brand> {
    const brand = await this.brands.takingBookingsAt(slug)
    if (!brand)
      throw new ApiError(
        404,
        'linkOff',
        'There is no online booking at this address just now. Please contact the business to book.',
      )
    const back = { label: 'Back to the timetable', href: timetablePath(brand) }
    Object.assign(response.locals, { brand, back })
    return brand
  }

  async week(brand: Brand, wanted?: string): Promise<string> {
    const today = localDate(this.clock.now(), brand.timeZone)
    const first = wanted && wanted > today ? wanted : today
    const { from, to } = daySpan(first, brand.timeZone, WEEK)
    const listed = await this.sessions.where(
      brand,
      and(
        gte(sessions.startsAt, from),
        lt(sessions.startsAt, to),
        gt(sessions.endsAt, this.clock.date()),
        eq(sessions.status, 'scheduled'),
      ),
    )
    const jump = (label: string, days: number) => ({
      label,
      href: `${timetablePath(brand)}?from=${addDays(first, days)}`,
    })
    return timetableView(brand, 'Timetable', {
      span: `${formatDay(first)} to ${formatDay(addDays(first, WEEK - 1))}. Times are local to us (${brand.timeZone.replaceAll('_', ' ')}).`,
      days: [...new Set(listed.map(({ start }) => dateOf(start)))].map((date) => ({
        title: date === today ? `Today, ${formatDay(date)}` : formatDay(date),
        rows: listed
          .filter(({ start }) => dateOf(start) === date)
          .map((session) => this.row(brand, session)),
      })),
      weeks: [...(first > today ? [jump('Week before', -WEEK)] : []), jump('Next week', WEEK)],
    })
  }

  async offer(brand: Brand, sessionId: string) {
    const id = fields.id.safeParse(sessionId).data
    if (!id) throw deadLink()
    const session = await this.sessions.get(brand, id)
    const rows = await this.db.orm
      .select({ description: activities.description, pictureUrl: activities.pictureUrl })
      .from(activities)
      .where(owned(activities, brand.businessId, session.activityId))
    const offer: Offer = {
      ...found(rows, 'activity'),
      path: sessionPath(brand, session),
      timetable: timetablePath(brand),
      time: timeOf(session),
      place: placeOf(session),
      terms: this.terms(brand, session),
    }
    return { session, offer, refusal: whyUnbookable(session, this.clock.now()) }
  }

  private row(brand: Brand, session: SessionSummary): TimetableRow {
    return {
      clock: clockOf(session.start),
      name: session.activityName,
      detail: `${session.durationMin} min · ${session.locationName}\n${this.terms(brand, session)}`,
      href: whyUnbookable(session, this.clock.now()) ? undefined : sessionPath(brand, session),
    }
  }

  /** `£14.00 · 3 left` */
  private terms({ currency }: Brand, session: SessionSummary): string {
    const refusal = whyUnbookable(session, this.clock.now())
    const price = session.priceMinor ? formatMoney(session.priceMinor, currency) : 'Free'
    if (!refusal) return `${price} · ${session.placesLeft} left`
    return `${price} · ${refusal.code === 'full' ? 'Full' : 'Not available'}`
  }
}
