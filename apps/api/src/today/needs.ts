import {
  can,
  clockOf,
  dateOf,
  formatDayAndClock,
  needKinds,
  placesLeft,
  plural,
  scopeOf,
  SHORT_NOTICE,
  shortBy,
  type Need,
  type NeedKind,
} from '@business-day/shared'
import { local, localDate } from '../core/zones'
import type { RowOf } from '../database/prepare-row'
import type { Actor } from '../http/handle'
import { ITEMS_SHOWN, type Counted, type needQueries, type NeedySession } from './need-queries'

const headings: Record<NeedKind, (count: number) => string> = {
  refusedCheckIn: (count) => `${count} check-ins couldn’t sync`,
  cover: (count) => `${count} sessions need cover`,
  short: (count) => `${count} sessions are short of people`,
  waiting: (count) => `${count} sessions have a place for someone waiting`,
  form: (count) => `${count} forms waiting`,
  issue: (count) => `${count} open issues`,
}

/** Fills in the placeholders that are `needQueries`' own. */
export const needValues = ({ role, userId }: Actor, now: number) => ({
  userId,
  now: new Date(now).toISOString(),
  noticeEnds: new Date(now + SHORT_NOTICE).toISOString(),
  mayBook: can(role, 'book'),
  maySchedule: can(role, 'schedule'),
  mayFixAnyIssue: scopeOf(role, 'updateIssues') === 'all',
})

export function toNeeds(rows: RowOf<typeof needQueries>, zone: string, now: number): Need[] {
  const today = localDate(now, zone)
  const ofSessions = (
    sessions: NeedySession[],
    trouble: (session: NeedySession & { start: string }) => string,
  ) => ({
    count: sessions.length,
    items: sessions.slice(0, ITEMS_SHOWN).map((session) => {
      const start = local(session.startsAt, zone)
      const when = dateOf(start) === today ? clockOf(start) : formatDayAndClock(start)
      return {
        id: session.id,
        text: `${session.activityName}, ${when}, ${trouble({ ...session, start })}`,
      }
    }),
  })
  const ofCounted = <Row extends Counted>(counted: Row[], text: (row: Row) => string) => ({
    count: counted[0]?.total ?? 0,
    items: counted.map((row) => ({ id: row.id, text: text(row) })),
  })

  const groups: Record<NeedKind, Pick<Need, 'count' | 'items'>> = {
    refusedCheckIn: ofCounted(rows.refusedCheckIn, ({ subject }) =>
      subject ? `${subject}’s check-in couldn’t sync` : 'A check-in couldn’t sync',
    ),
    cover: ofSessions(rows.cover, () => 'needs cover'),
    short: ofSessions(rows.short, (session) => `is ${shortBy(session, now)} short`),
    waiting: ofSessions(
      rows.waiting,
      (session) => `has ${plural(placesLeft(session), 'place')} and ${session.waiting} waiting`,
    ),
    form: ofCounted(rows.form, ({ subject, title }) => `${subject} hasn’t signed ${title}`),
    issue: ofCounted(rows.issue, ({ subject }) => subject ?? ''),
  }
  return needKinds.flatMap((kind) => {
    const { count, items } = groups[kind]
    const [first] = items
    if (!first) return []
    return {
      kind,
      count,
      items,
      id: first.id,
      text: count > 1 ? headings[kind](count) : first.text,
    }
  })
}
