import {
  atOffset,
  dateOf,
  offsetOf,
  type BusinessDay,
  type NeedKind,
  type SessionSummary,
  type Today,
  type Week,
} from '@business-day/shared'
import type { Entry } from './entry'
import { overlay } from './overlay'
import { savedIn, type Reads } from './state'

/** After midnight with no signal, the saved tomorrow is today, and the day after is unknown. */
export type ShownToday = Omit<Today, 'tomorrow'> & { tomorrow?: BusinessDay }

/** A list's session, with the counts of its roster where the queue or a later read changed them. */
function withCounts<Session extends SessionSummary>(
  session: Session,
  reads: Reads,
  queue: Entry[],
) {
  const saved = savedIn(reads, 'roster', session.id)?.data
  if (!saved) return session
  const shown = overlay(saved, queue)
  if (shown === saved && saved.version <= session.version) return session
  const { capacity, booked, arrived, placesLeft, waiting } = shown
  return { ...session, capacity, booked, arrived, placesLeft, waiting }
}

export type WhichDay = 'today' | 'tomorrow' | 'later'

export function whichDay({ last, tomorrow }: Today, now: number): WhichDay {
  if (now <= Date.parse(last)) return 'today'
  return now <= Date.parse(tomorrow.last) ? 'tomorrow' : 'later'
}

const outlastTheDay: NeedKind[] = ['refusedCheckIn', 'form', 'issue']

export function showToday(
  saved: Today,
  day: WhichDay,
  reads: Reads,
  queue: Entry[],
): ShownToday | undefined {
  if (day === 'later') return undefined
  const needsYou = saved.needsYou.filter(({ kind }) => outlastTheDay.includes(kind))
  const shown = day === 'today' ? saved : { ...saved.tomorrow, needsYou, setup: saved.setup }
  return { ...shown, sessions: shown.sessions.map((one) => withCounts(one, reads, queue)) }
}

/** The earliest date that is still today at one of the week's businesses. */
export function firstDateOf({ sessions }: Week, now: number): string {
  const offsets = new Set(sessions.map(({ start }) => offsetOf(start)))
  return offsets.size === 0 ? '' : dateOf(atOffset(now, Math.min(...offsets)))
}

export function showWeek(saved: Week, firstDate: string, reads: Reads, queue: Entry[]) {
  const dates = saved.dates.filter((date) => date >= firstDate)
  if (dates.length === 0) return undefined
  return { ...saved, dates, sessions: saved.sessions.map((one) => withCounts(one, reads, queue)) }
}

/** Today's and tomorrow's sessions, each once. */
export const sessionsOf = ({ sessions, tomorrow }: Today) => [
  ...new Map([...sessions, ...tomorrow.sessions].map((one) => [one.id, one])).values(),
]

/** When the server last confirmed a roster: by sending it, or by listing its version in Today. */
export function confirmedAt(reads: Reads, businessId: string, sessionId?: string) {
  const today = savedIn(reads, 'today', businessId)
  const roster = sessionId === undefined ? undefined : savedIn(reads, 'roster', sessionId)
  if (!roster || !today) return (roster ?? today)?.savedAt
  const listed = sessionsOf(today.data).find(({ id }) => id === roster.id)
  return Math.max(roster.savedAt, listed?.version === roster.data.version ? today.savedAt : 0)
}

/** `confirmedAt` as the business's wall time. */
export function updatedAt(reads: Reads, businessId: string, sessionId?: string) {
  const time = confirmedAt(reads, businessId, sessionId)
  const local =
    savedIn(reads, 'today', businessId)?.data.last ??
    savedIn(reads, 'roster', sessionId ?? '')?.data.start
  return time === undefined || !local ? undefined : atOffset(time, offsetOf(local))
}
