import { decideCheckIn, shortBy, type SessionSummary } from '@business-day/shared'
import type { Tone } from '@/theme'

export const hasEnded = (session: SessionSummary, now: number) => now >= Date.parse(session.end)

export const doorIsOpen = (session: SessionSummary, now: number) =>
  decideCheckIn(session, { sessionId: session.id, status: 'booked' }, now).outcome === 'checkedIn'

/** The one thing most worth knowing about a session, for its pill. */
export function standingOf(session: SessionSummary, now: number): { label: string; tone: Tone } {
  if (session.status === 'cancelled') return { label: 'Cancelled', tone: 'bad' }
  if (hasEnded(session, now)) return { label: 'Ended', tone: 'quiet' }
  if (session.blockedBy === 'closure') return { label: 'Closed', tone: 'bad' }
  if (session.blockedBy === 'timeOff') return { label: 'Staff off', tone: 'warning' }
  const short = shortBy(session, now)
  if (short > 0) return { label: `${short} short`, tone: 'warning' }
  if (session.placesLeft === 0) return { label: 'Full', tone: 'quiet' }
  return { label: `${session.placesLeft} left`, tone: 'good' }
}

/** `Studio 1 · Priya, Tom` */
export function placeAndStaff({ locationName, staffNames }: SessionSummary): string {
  const firstNames = staffNames.map((name) => name.split(' ')[0]).join(', ')
  return `${locationName} · ${firstNames || 'No staff'}`
}
